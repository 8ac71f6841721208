import * as f from '@aco/domain/records/fields';
import { z } from 'zod';
import { verifyCredentials, type CredentialsError } from '../../auth/verify-credentials';
import type { Context } from '../../context';
import type { Server } from '../../http/server-type';
import { languages } from '../../i18n/languages';
import { Button, Notice, Section } from '../kit/blocks';
import { Form, InputField } from '../kit/form';
import { Page } from '../kit/page';
import { useTexts } from '../page-state';
import { LANGUAGE_COOKIE, sendPage } from '../send-page';
import { cookieOptions, endOfficeSession, startOfficeSession } from '../session';
import { signInTexts } from './texts';

const YEAR_SECONDS = 365 * 24 * 60 * 60;

/** Only a path within the office, so that a crafted link cannot redirect to another site. */
const nextPath = z
  .string()
  .regex(/^\/office(\/[\w-]+)*(\?[!-~]*)?$/)
  .catch('/office');

function SignInPage({ next, email, error }: { next: string; email?: string; error?: CredentialsError | 'not-admin' }) {
  const texts = useTexts(signInTexts);
  return (
    <Page title={texts.signIn}>
      {error && (
        <Notice tone="bad">
          {texts.errors[error]} {error === 'not-admin' && <a href="/">{texts.openApp}</a>}
        </Notice>
      )}
      <Section>
        <Form action="/office/sign-in">
          <input type="hidden" name="next" value={next} />
          <InputField label={texts.email} name="email" type="email" autocomplete="username" value={email} required />
          <InputField label={texts.password} name="password" type="password" autocomplete="current-password" required />
          <Button variant="primary">{texts.signIn}</Button>
        </Form>
        <a href="/office/forgot-password">{texts.forgotPassword}</a>
      </Section>
    </Page>
  );
}

export function registerSignInPages(server: Server, context: Context): void {
  server.get('/sign-in', { schema: { querystring: z.object({ next: nextPath }) } }, (request, reply) =>
    sendPage(reply, <SignInPage next={request.query.next} />),
  );

  const signInForm = z.object({ email: f.name.schema, password: f.name.schema, next: nextPath });
  server.post('/sign-in', { schema: { body: signInForm } }, async (request, reply) => {
    const { email, password, next } = request.body;
    const result = await verifyCredentials(context, { email, password, ipAddress: request.ip });
    if (result.ok && result.user.role === 'admin') {
      await startOfficeSession(context, reply, result.user);
      return reply.redirect(next, 303);
    }
    const error = result.ok ? 'not-admin' : result.error;
    return sendPage(
      reply,
      <SignInPage next={next} email={email} error={error} />,
      error === 'too-many-attempts' ? 429 : 401,
    );
  });

  server.post('/sign-out', async (_request, reply) => {
    await endOfficeSession(context, reply);
    return reply.redirect('/office/sign-in', 303);
  });

  const languageForm = z.object({ language: z.enum(languages), next: nextPath });
  server.post('/language', { schema: { body: languageForm } }, ({ body }, reply) =>
    reply
      .setCookie(LANGUAGE_COOKIE, body.language, { ...cookieOptions, maxAge: YEAR_SECONDS })
      .redirect(body.next, 303),
  );
}
