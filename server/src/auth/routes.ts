import { login, logout, refresh } from '@aco/domain/protocol/auth';
import type { Context } from '../context';
import { HttpRefusal } from '../http/refusals';
import { servePublicEndpoint } from '../http/serve-endpoint';
import type { Server } from '../http/server-type';
import { endSession, refreshSession, startSession } from './sessions';
import { verifyCredentials } from './verify-credentials';

export const tooManyAttempts = new HttpRefusal(
  429,
  'too-many-attempts',
  'Too many failed sign-ins; retry in 15 minutes',
);
const wrongCredentials = new HttpRefusal(401, 'wrong-credentials', 'Wrong email or password');
const officeOnly = new HttpRefusal(401, 'office-only', 'A user with role admin signs in at /office');
const sessionEnded = new HttpRefusal(401, 'session-ended', 'refreshToken is invalid or expired');

export function registerAuthRoutes(server: Server, context: Context): void {
  servePublicEndpoint(server, login, async ({ email, password, deviceName }, request) => {
    const result = await verifyCredentials(context, { email, password, ipAddress: request.ip });
    if (!result.ok) return result.error === 'too-many-attempts' ? tooManyAttempts : wrongCredentials;
    return result.user.role === 'admin' ? officeOnly : startSession(context, result.user, deviceName);
  });

  servePublicEndpoint(
    server,
    refresh,
    async (body) => (await refreshSession(context, body.refreshToken)) ?? sessionEnded,
  );

  servePublicEndpoint(server, logout, async (body) => {
    await endSession(context, body.refreshToken);
    return {};
  });
}
