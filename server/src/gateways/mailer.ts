import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 20_000;

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects unless the mail server has accepted the email. */
  send(email: Email): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  // The default timeouts, of up to 10 minutes, would let an unresponsive mail server occupy every job slot.
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(email) {
      await transport.sendMail({ ...email, from: senderAddress });
    },
  };
}
