import * as f from '@aco/domain/records/fields';
import { eq } from 'drizzle-orm';
import { recordAudit } from '../../audit/record-audit';
import { sessions, users, type StoredUser } from '../../auth/tables';
import type { Context } from '../../context';
import type { Server } from '../../http/server-type';
import { sendNotFound } from '../error-page';
import { idParams } from '../id-params';
import { Actions, Button, ButtonLink, Notice } from '../kit/blocks';
import { Form } from '../kit/form';
import { Page } from '../kit/page';
import { usePageState, useTexts } from '../page-state';
import { getTexts, redirectWithNotice, sendPage } from '../send-page';
import { getAdmin, type Admin } from '../session';
import { getAccountPath } from './account-page';
import { findUser, listDevices, type Device } from './account-queries';
import { describeUser } from './save-account';
import { accountTexts } from './texts';

const deviceParams = idParams.extend({ deviceId: f.id.schema });

function ConfirmationPage({
  action,
  user,
  devices,
}: {
  action: 'disable' | 'revoke';
  user: StoredUser;
  devices: Device[];
}) {
  const texts = useTexts(accountTexts);
  const subjectName = action === 'disable' ? user.name : devices[0]?.deviceName || texts.unnamedDevice;
  const pendingCount = devices.reduce((total, device) => total + device.pendingCount, 0);
  const accountPath = getAccountPath(user.id);
  return (
    <Page
      title={texts[`${action}Title`](subjectName)}
      intro={texts[`${action}Intro`]}
      parent={{ href: accountPath, label: user.name }}
    >
      {devices.length > 0 && (
        <Notice tone={pendingCount > 0 ? 'warn' : 'info'}>
          {texts.pendingWarning(pendingCount)} {texts.offlineWarning}
        </Notice>
      )}
      <Form action={usePageState().url.pathname}>
        <Actions>
          <Button variant="danger">{texts[action]}</Button>
          <ButtonLink href={accountPath}>{texts.cancel}</ButtonLink>
        </Actions>
      </Form>
    </Page>
  );
}

/** Disabling and enabling accounts, and revoking devices. */
export function registerAccessPages(server: Server, context: Context): void {
  const { db } = context;

  /** Admins cannot disable themselves, so the company keeps at least one. */
  const findOtherUser = async (admin: Admin, id: string) =>
    id === admin.user.id ? undefined : findUser(db, admin.company.id, id);

  async function findDevice(admin: Admin, params: { id: string; deviceId: string }) {
    const user = await findUser(db, admin.company.id, params.id);
    const device = user && (await listDevices(context, user)).find(({ id }) => id === params.deviceId);
    return device && { user, device };
  }

  server.get('/accounts/:id/disable', { schema: { params: idParams } }, async (request, reply) => {
    const user = await findOtherUser(getAdmin(request), request.params.id);
    if (!user) return sendNotFound(reply);
    return sendPage(
      reply,
      <ConfirmationPage action="disable" user={user} devices={await listDevices(context, user)} />,
    );
  });

  for (const [action, state] of [
    ['disable', 'disabled'],
    ['enable', 'enabled'],
  ] as const) {
    server.post(`/accounts/:id/${action}`, { schema: { params: idParams } }, async (request, reply) => {
      const user = await findOtherUser(getAdmin(request), request.params.id);
      if (!user) return sendNotFound(reply);
      await db
        .update(users)
        .set({ disabled: state === 'disabled' })
        .where(eq(users.id, user.id));
      await recordAudit(db, getAdmin(request), { action: `user-${state}`, ...describeUser(user) });
      return redirectWithNotice(reply, getAccountPath(user.id), getTexts(request, accountTexts)[state]);
    });
  }

  server.get('/accounts/:id/devices/:deviceId/revoke', { schema: { params: deviceParams } }, async (request, reply) => {
    const match = await findDevice(getAdmin(request), request.params);
    if (!match) return sendNotFound(reply);
    return sendPage(reply, <ConfirmationPage action="revoke" user={match.user} devices={[match.device]} />);
  });

  server.post(
    '/accounts/:id/devices/:deviceId/revoke',
    { schema: { params: deviceParams } },
    async (request, reply) => {
      const match = await findDevice(getAdmin(request), request.params);
      if (!match) return sendNotFound(reply);
      const { user, device } = match;
      await db.delete(sessions).where(eq(sessions.id, device.id));
      await recordAudit(db, getAdmin(request), {
        action: 'device-revoked',
        ...describeUser(user),
        details: device.deviceName,
      });
      return redirectWithNotice(reply, getAccountPath(user.id), getTexts(request, accountTexts).revoked);
    },
  );
}
