import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface Received {
  to: string | undefined;
  subject: string | undefined;
  code: string | undefined;
  link: string | undefined;
  token: string | undefined;
}

export interface Mailbox {
  /** For `SMTP_URL`. */
  url: string;
  lastTo(email: string): Received | undefined;
  close(): Promise<void>;
}

/** A real SMTP server on loopback. */
export async function startMailbox(): Promise<Mailbox> {
  const mails: Received[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text = '' }) => {
        const [link, token] = text.match(/^http\S+#token=(\S+)$/m) ?? [];
        mails.push({
          to: envelope.rcptTo[0]?.address,
          subject,
          link,
          token,
          code: text.match(/^\d+$/m)?.[0],
        });
        done();
      }, done);
    },
  });
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    lastTo: (email) => mails.findLast(({ to }) => to === email),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
