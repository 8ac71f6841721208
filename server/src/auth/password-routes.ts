import { changePassword, requestPasswordReset, setPassword } from '@aco/domain/protocol/passwords';
import { roles } from '@aco/domain/records/company';
import type { Context } from '../context';
import { HttpRefusal } from '../http/refusals';
import { serveEndpoint, servePublicEndpoint } from '../http/serve-endpoint';
import type { Server } from '../http/server-type';
import { redeemPasswordToken, replacePassword, startPasswordReset } from './passwords';
import { tooManyAttempts } from './routes';
import { verifyCredentials } from './verify-credentials';

const invalidToken = new HttpRefusal(403, 'invalid-token', 'token is unknown, used or expired');
// Not 401, which would make the app refresh its tokens and retry.
const wrongPassword = new HttpRefusal(403, 'wrong-password', 'currentPassword does not match');

export function registerPasswordRoutes(server: Server, context: Context): void {
  servePublicEndpoint(server, requestPasswordReset, async ({ email }) => {
    await startPasswordReset(context, email);
    return { mailEnabled: context.mailer !== null };
  });

  servePublicEndpoint(server, setPassword, async ({ token, password }) => {
    const user = await redeemPasswordToken(context, token, password);
    return user ? { email: user.email } : invalidToken;
  });

  serveEndpoint(server, context, changePassword, roles, async ({ user, sessionId }, body, request) => {
    const credentials = { email: user.email, password: body.currentPassword, ipAddress: request.ip };
    const result = await verifyCredentials(context, credentials);
    if (!result.ok) return result.error === 'too-many-attempts' ? tooManyAttempts : wrongPassword;
    await replacePassword(context.db, user.id, body.newPassword, sessionId);
    return {};
  });
}
