import type { Mailer } from '@aco/server/mail/mailer';

/** Prints each message to the terminal, where its links can be clicked. */
export const fakeMailer: Mailer = {
  sendMail({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text}\n`);
    return Promise.resolve();
  },
};
