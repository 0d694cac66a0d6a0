/** An SMTP server on loopback that keeps what it is sent. */
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailbox {
  url: string;
  /** Latest first. */
  mails: Mail[];
  /** The latest sign-in code sent to an address. */
  codeFor(address: string): string;
  close(): Promise<void>;
}

export async function openMailbox(onMail?: (mail: Mail) => void, port = 0): Promise<Mailbox> {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const mail = { to: envelope.rcptTo.map(({ address }) => address).join(), subject, text };
        mails.unshift(mail);
        onMail?.(mail);
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => console.warn(`Mailbox: ${error.message}`));
  await new Promise<void>((resolve) => smtp.listen(port, '127.0.0.1', resolve));

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    codeFor(address) {
      const code = /\d+/.exec(mails.find(({ to }) => to === address)?.subject ?? '')?.[0];
      if (!code) throw new Error(`No code was mailed to ${address}`);
      return code;
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
