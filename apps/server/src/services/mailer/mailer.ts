import type { MailMode } from '@ruya/core';
import { createTransport } from 'nodemailer';
import { OperatorError } from '../../operator-error';
import { isLoopbackOnly, type Settings } from '../../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  mode: MailMode;
  send(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

function smtpMailer(url: string, address: string): Mailer {
  const transport = createTransport(
    {
      url,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: { name: 'Rüya Defteri', address } },
  );
  return {
    mode: 'smtp',
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}

const terminalMailer: Mailer = {
  mode: 'terminal',
  async send({ to, subject, text }) {
    console.log(`\nTo: ${to}\nSubject: ${subject}\n\n${text}\n`);
  },
};

const noMailer: Mailer = { mode: 'off', send: () => Promise.reject(new Error('Mail is off')) };

/** A mail opens an account, so it is printed only where the reader of the terminal is the one user. */
export function createMailer(settings: Settings): Mailer {
  const { SMTP_URL, MAIL_FROM, PUBLIC_URL } = settings;
  if (!SMTP_URL) return isLoopbackOnly(settings) ? terminalMailer : noMailer;
  if (!PUBLIC_URL && !isLoopbackOnly(settings))
    throw new OperatorError('SMTP_URL needs PUBLIC_URL, for the links in mail.');
  return smtpMailer(
    SMTP_URL,
    MAIL_FROM ?? `defter@${PUBLIC_URL ? new URL(PUBLIC_URL).hostname : 'localhost'}`,
  );
}
