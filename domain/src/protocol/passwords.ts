import { z } from 'zod';
import { limits } from '../limits';
import * as f from '../records/fields';
import type { Endpoint } from './endpoint';

export const MIN_PASSWORD_LENGTH = 8;

export const newPassword = f
  .storableText(limits.nameLength)
  .min(MIN_PASSWORD_LENGTH, `Expected at least ${MIN_PASSWORD_LENGTH} characters`);

/** The app paths that invitation and reset links open, each followed by `?token=…`. */
export const passwordLinkPaths = { invitation: '/invitation', reset: '/reset-password' } as const;

export const requestPasswordReset = {
  path: '/auth/request-reset',
  summary: 'Send a reset link by mail. The reply does not reveal whether the account exists.',
  body: z.object({ email: f.name.schema }),
  reply: z.object({
    /** False if the server has no SMTP server, so the user must ask the office for a link. */
    mailEnabled: z.boolean(),
  }),
} satisfies Endpoint;

/** Refused with `invalid-token` if the token is unknown, used or expired. */
export const setPassword = {
  path: '/auth/set-password',
  summary: 'Accept an invitation or complete a reset. Ends all sessions of the user, who then signs in.',
  body: z.object({ token: f.name.schema, password: newPassword }),
  reply: z.object({ email: z.string() }),
} satisfies Endpoint;

/** Refused with `wrong-password` if `currentPassword` does not match. */
export const changePassword = {
  path: '/auth/change-password',
  summary: 'Change the password. Ends all other sessions of the user.',
  body: z.object({ currentPassword: f.name.schema, newPassword }),
  reply: z.object({}),
} satisfies Endpoint;
