import { createTransport } from 'nodemailer';
import type { Mailer } from '../mail/mailer';

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport(smtpUrl);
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
