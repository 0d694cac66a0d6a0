/** Sends mail through the SMTP server named in the settings. */
import { createTransport } from 'nodemailer';
import type { Mailer } from '../services';
import type { Settings } from '../settings';

export function createSmtpMailer({ SMTP_URL, MAIL_FROM }: Settings): Mailer {
  // Someone is waiting for the answer. nodemailer takes options from the address, where the operator's win.
  const url = new URL(SMTP_URL);
  for (const limit of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(limit)) url.searchParams.set(limit, '10000');
  }
  const transport = createTransport(url.href);
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from: MAIL_FROM, to: { name: '', address: to }, subject, text });
    },
  };
}
