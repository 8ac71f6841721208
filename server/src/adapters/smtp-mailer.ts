import { createTransport } from 'nodemailer';
import type { Mailer } from '../mail/mailer';

// An admin waits for an invitation to be sent, and nodemailer's defaults run to minutes.
const timeoutsMs = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({ url: smtpUrl, ...timeoutsMs });
  return {
    async sendMail({ senderName, replyTo, to, subject, text }) {
      await transport.sendMail({
        from: { name: senderName, address: senderAddress },
        to: { name: '', address: to },
        replyTo: replyTo ? { name: senderName, address: replyTo } : undefined,
        subject,
        text,
      });
    },
  };
}
