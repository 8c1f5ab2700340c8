import { createTransport } from 'nodemailer';

// Left alone, nodemailer waits up to ten minutes for a server that has gone silent.
const PATIENCE_MS = 10_000;
const TIMEOUTS = {
  dnsTimeout: PATIENCE_MS,
  connectionTimeout: PATIENCE_MS,
  greetingTimeout: PATIENCE_MS,
  socketTimeout: PATIENCE_MS,
};

export type Email = { to: string; subject: string; text: string; html: string };

export type Mailer = { send: (email: Email) => Promise<void> };

export const createSmtpMailer = (url: string, from: string): Mailer => {
  const transport = createTransport({ url, ...TIMEOUTS }, { from });
  return {
    send: async ({ to, ...content }) => {
      await transport.sendMail({ ...content, to: { name: '', address: to } });
    },
  };
};
