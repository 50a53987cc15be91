import { randomUUID } from 'node:crypto';
import { now } from '../clock';
import type { FileStore } from './files';

export type Mail = { to: string; subject: string; text: string };

export type Mailer = { delivery: 'smtp' | 'outbox'; send: (mail: Mail) => Promise<void> };

// The app gives up after 15 s, and should hear of a dead mail server before then.
const TIMEOUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000, dnsTimeout: 5000 };

export const smtpMailer = (url: string, from: string): Mailer => ({
  delivery: 'smtp',
  send: async (mail) => {
    const { createTransport } = await import('nodemailer');
    await createTransport({ url, ...TIMEOUTS }).sendMail({ from, ...mail });
  },
});

/** One plain text file for each mail, unencoded so that the operator can copy a link straight out of it. */
export const outboxMailer = (outbox: FileStore): Mailer => ({
  delivery: 'outbox',
  send: ({ to, subject, text }) =>
    outbox.write(
      `${now().replaceAll(':', '')}-${randomUUID().slice(0, 8)}.txt`,
      Buffer.from(`To: ${to}\nSubject: ${subject}\n\n${text}\n`),
    ),
});
