import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { createSmtpMailer } from '@aco/server/adapters/smtp-mailer';
import { SMTPServer } from 'smtp-server';

const decodeQuotedPrintable = (encoded: string) =>
  encoded
    .replaceAll('=\r\n', '')
    .replace(/(=[0-9A-F]{2})+/g, (run) => Buffer.from(run.replaceAll('=', ''), 'hex').toString());

/** Starts an SMTP server on loopback, and returns the real mailer connected to it. */
export async function startSmtpInbox() {
  const messages: { recipient: string; content: string }[] = [];
  const refusedRecipients = new Set<string>();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => done(refusedRecipients.has(address) ? new Error('Mailbox busy') : null),
    async onData(stream, { envelope }, done) {
      messages.push({ recipient: envelope.rcptTo[0].address, content: decodeQuotedPrintable(await text(stream)) });
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.server.address() as AddressInfo;

  return {
    mailer: createSmtpMailer(`smtp://127.0.0.1:${port}`, 'no-reply@orders.example'),
    refusedRecipients,
    /** The headers and body of each message to `email`, oldest first. */
    listMessages: (email: string) =>
      messages.filter(({ recipient }) => recipient === email).map(({ content }) => content),
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
