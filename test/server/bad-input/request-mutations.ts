import fc from 'fast-check';
import type { EncodedRequest, RouteInput } from '../../support/routes/route-client';

/** None is a URL, so no route can be led to open a connection. */
const edgeValues = [
  ...[undefined, null, true, [], {}, ['a', 'b']],
  ...[0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, 5e-324],
  ...[
    '',
    ' ',
    '0',
    '-0',
    '-1',
    '0.001',
    '999',
    '-999',
    '999999999.999999',
    '1e9',
    'NaN',
    '9'.repeat(40),
    '99.9999+99.9999',
  ],
  ...['0000-01-01', '9999-12-31', '2027-02-30', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999999999Z'],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  ...['a\0b', '\ud800', '😀', 'a\r\nb: c', '"\'\\%_;--', '{a,b}', '__proto__', 'constructor', '=1+1', '<b>'],
  ...['..', '../../escaped.csv', '/escaped.csv', 'documents', 'items.csv/a.csv', 'a.zip', 'items.xlsx', 'a.xml'],
  ...['x'.repeat(100), '漢'.repeat(500), 'x'.repeat(4_001)],
];

function listValuePaths(value: unknown, path: string[] = []): string[][] {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return [path];
  const childPaths = Object.entries(value).flatMap(([key, child]) => listValuePaths(child, [...path, key]));
  // Only JSON can carry another type in place of an object or an array.
  return path[0] === 'json' ? [path, ...childPaths] : childPaths;
}

function replaceValue(container, [key, ...remainingPath]: string[], value: unknown) {
  const child = remainingPath.length > 0 ? replaceValue(container[key], remainingPath, value) : value;
  return Array.isArray(container) ? container.with(Number(key), child) : { ...container, [key]: child };
}

interface Mutation {
  /** Replaces one parameter, header, field, file name or file content. */
  field?: { path: string[]; value: unknown };
  /** Inserts `bytes` at a fraction of the encoded body's length, and optionally drops the rest. */
  body?: { fraction: number; bytes: Uint8Array; isTruncated: boolean };
  contentType?: string;
}

const contentTypes = [
  '',
  'text/plain',
  'application/json',
  'application/x-www-form-urlencoded',
  'multipart/form-data',
  'multipart/form-data; boundary=other',
];

export function createMutationArbitrary(input: RouteInput): fc.Arbitrary<Mutation> {
  const encodingMutation = fc.oneof(
    fc.record({ contentType: fc.constantFrom(...contentTypes) }),
    fc.record({
      body: fc.record({
        fraction: fc.nat(100).map((percentage) => percentage / 100),
        bytes: fc.uint8Array({ maxLength: 4 }),
        isTruncated: fc.boolean(),
      }),
    }),
  );
  const paths = listValuePaths(input);
  if (paths.length === 0) return encodingMutation;

  const value = fc.oneof({ arbitrary: fc.constantFrom(...edgeValues), weight: 9 }, fc.string({ unit: 'binary' }));
  const fieldMutation = fc.record({ field: fc.record({ path: fc.constantFrom(...paths), value }) });
  return fc.noBias(fc.oneof({ arbitrary: fieldMutation, weight: 4 }, encodingMutation));
}

export function applyMutation(
  input: RouteInput,
  { field, body, contentType }: Mutation,
  encode: (input: RouteInput) => EncodedRequest,
): EncodedRequest {
  const request = encode(field ? replaceValue(input, field.path, field.value) : input);
  if (!body) return { ...request, contentType: contentType ?? request.contentType };

  const payload = request.payload ?? Buffer.alloc(0);
  const offset = Math.floor(payload.length * body.fraction);
  const remainder = body.isTruncated ? [] : [payload.subarray(offset)];
  return { ...request, payload: Buffer.concat([payload.subarray(0, offset), body.bytes, ...remainder]) };
}
