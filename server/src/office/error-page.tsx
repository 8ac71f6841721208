import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ButtonLink } from './kit/blocks';
import { Page } from './kit/page';
import { kitTexts } from './kit/texts';
import { useTexts } from './page-state';
import { sendPage } from './send-page';

function ErrorPage({ kind }: { kind: 'notFound' | 'expired' | 'invalid' | 'failed' }) {
  const texts = useTexts(kitTexts);
  return (
    <Page title={texts[`${kind}Title`]} intro={texts[`${kind}Text`]}>
      <ButtonLink href="/office">{texts.overview}</ButtonLink>
    </Page>
  );
}

export const sendNotFound = (reply: FastifyReply): FastifyReply => sendPage(reply, <ErrorPage kind="notFound" />, 404);

export function handleOfficeError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { statusCode = 500 } = error;
  if (error.validationContext === 'params') return sendNotFound(reply);
  if (statusCode === 403) return sendPage(reply, <ErrorPage kind="expired" />, statusCode);
  if (statusCode < 500) return sendPage(reply, <ErrorPage kind="invalid" />, statusCode);
  request.log.error({ err: error }, 'Request failed');
  return sendPage(reply, <ErrorPage kind="failed" />, 500);
}
