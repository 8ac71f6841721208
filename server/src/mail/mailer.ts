export interface Mail {
  /** The display name of the sender. Its address is a server setting. */
  senderName: string;
  /** Empty for none. */
  replyTo: string;
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects if the mail server does not accept `mail`. */
  sendMail(mail: Mail): Promise<void>;
}
