import { createTransport } from 'nodemailer';

export type Email = { to: string; subject: string; text: string; html: string };

export type Mailer = { send: (email: Email) => Promise<void> };

export const createSmtpMailer = (url: string, from: string): Mailer => {
  const transport = createTransport(url, { from });
  return {
    send: async ({ to, ...content }) => {
      await transport.sendMail({ ...content, to: { name: '', address: to } });
    },
  };
};
