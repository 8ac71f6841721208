import type { preValidationHookHandler } from 'fastify';
import { HttpRefusal, sendRefusal } from './refusals';

const MAX_ARRAY_LENGTH = 10_000;

/** zod validates every element before an array's length, so 4 MB of malformed elements would build millions of issues. */
export const refuseLongArrays: preValidationHookHandler = ({ body }, reply, done) => {
  const fields = typeof body === 'object' && body !== null && !Array.isArray(body) ? Object.entries(body) : [];
  const [name] = fields.find(([, value]) => Array.isArray(value) && value.length > MAX_ARRAY_LENGTH) ?? [];
  if (name === undefined) return done();
  sendRefusal(reply, new HttpRefusal(400, 'invalid-request', `${name}: Too many elements`));
};
