import { z } from 'zod';
import { company, roles } from '../records/company';
import * as f from '../records/fields';
import type { Endpoint } from './endpoint';

export const user = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  role: z.enum(roles),
  /** Set for an agent, and for a manager who also sells. */
  agentCode: z.string(),
  /** Set for a customer user. */
  customerCode: z.string(),
});
export type User = z.infer<typeof user>;

/** What a device knows besides records. Every completed pull renews it. */
export const profile = z.object({
  user,
  company: z.object(f.shapeOf(company)),
  /** Changes when the server's database is restored from a backup. */
  epoch: z.string(),
  /** False for a company with no stock feed, which sees no stock anywhere. */
  hasStock: z.boolean(),
});
export type Profile = z.infer<typeof profile>;

export const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokens>;

const byRefreshToken = z.object({ refreshToken: f.name.schema });

export const login = {
  path: '/auth/login',
  summary: 'Sign in',
  body: z.object({ email: f.name.schema, password: f.name.schema, deviceName: f.name.schema.default('') }),
  reply: tokens.extend({
    user,
    /** Starts the numbers of this sign-in's orders. No other sign-in of the company has it. */
    orderSeries: z.string(),
  }),
} satisfies Endpoint;

export const refresh = {
  path: '/auth/refresh',
  summary: 'Get new tokens. The old refresh token lives until its successor is used.',
  body: byRefreshToken,
  reply: tokens,
} satisfies Endpoint;

export const logout = {
  path: '/auth/logout',
  summary: 'End the session',
  body: byRefreshToken,
  reply: z.object({}),
} satisfies Endpoint;
