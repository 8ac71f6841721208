import { MIN_PASSWORD_LENGTH, requestPasswordReset, setPassword } from '@aco/domain/protocol/passwords';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { findTokenUser, OFFICE_PASSWORD_PATH, redeemPasswordToken, startPasswordReset } from '../../auth/passwords';
import type { Context } from '../../context';
import type { Server } from '../../http/server-type';
import { Button, Section } from '../kit/blocks';
import { Form, InputField } from '../kit/form';
import { Page } from '../kit/page';
import { useTexts } from '../page-state';
import { getTexts, redirectWithNotice, sendPage } from '../send-page';
import { startOfficeSession } from '../session';
import { signInTexts } from './texts';

function ForgotPasswordPage({ mailEnabled }: { mailEnabled: boolean }) {
  const texts = useTexts(signInTexts);
  const parent = { href: '/office/sign-in', label: texts.signIn };
  return (
    <Page title={texts.forgotPassword} intro={mailEnabled ? texts.resetIntro : texts.noMail} parent={parent}>
      {mailEnabled && (
        <Section>
          <Form action="/office/forgot-password">
            <InputField label={texts.email} name="email" type="email" autocomplete="username" required />
            <Button variant="primary">{texts.sendLink}</Button>
          </Form>
        </Section>
      )}
    </Page>
  );
}

function SetPasswordPage({ token, email }: { token: string; email: string }) {
  const texts = useTexts(signInTexts);
  return (
    <Page title={texts.choosePassword}>
      <Section>
        <Form action={OFFICE_PASSWORD_PATH}>
          <input type="hidden" name="token" value={token} />
          <InputField label={texts.email} autocomplete="username" value={email} readOnly />
          <InputField
            label={texts.newPassword}
            hint={texts.passwordRule}
            name="password"
            type="password"
            autocomplete="new-password"
            minLength={MIN_PASSWORD_LENGTH}
            required
          />
          <Button variant="primary">{texts.savePassword}</Button>
        </Form>
      </Section>
    </Page>
  );
}

const refuseLink = (reply: FastifyReply) =>
  redirectWithNotice(reply, '/office/forgot-password', getTexts(reply.request, signInTexts).invalidLink, 'bad');

export function registerPasswordPages(server: Server, context: Context): void {
  server.get('/forgot-password', (_request, reply) =>
    sendPage(reply, <ForgotPasswordPage mailEnabled={context.mailer !== null} />),
  );

  server.post('/forgot-password', { schema: { body: requestPasswordReset.body } }, async (request, reply) => {
    await startPasswordReset(context, request.body.email);
    return redirectWithNotice(reply, '/office/sign-in', getTexts(request, signInTexts).linkSent);
  });

  const linkQuery = z.object({ token: z.string().catch('') });
  server.get('/set-password', { schema: { querystring: linkQuery } }, async ({ query }, reply) => {
    const user = await findTokenUser(context.db, query.token, context.now());
    return user ? sendPage(reply, <SetPasswordPage token={query.token} email={user.email} />) : refuseLink(reply);
  });

  server.post('/set-password', { schema: { body: setPassword.body } }, async (request, reply) => {
    const user = await redeemPasswordToken(context, request.body.token, request.body.password);
    if (!user) return refuseLink(reply);
    if (user.role !== 'admin') return reply.redirect('/', 303);
    await startOfficeSession(context, reply, user);
    return redirectWithNotice(reply, '/office', getTexts(request, signInTexts).passwordSaved);
  });
}
