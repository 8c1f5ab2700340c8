import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type ReceivedEmail = { to: string; subject: string; text: string; html: string };

/** A real SMTP server on loopback that keeps what it receives. */
export type Inbox = {
  url: string;
  emails: ReceivedEmail[];
  /** While down, it answers every message with a temporary failure. */
  setDown: (down: boolean) => void;
  close: () => Promise<void>;
};

export const openInbox = async (onEmail?: (email: ReceivedEmail) => void): Promise<Inbox> => {
  const emails: ReceivedEmail[] = [];
  let isDown = false;

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onMailFrom: (_address, _session, answer) =>
      answer(isDown ? Object.assign(new Error('Try again later'), { responseCode: 451 }) : null),
    onData: (stream, session, answer) => {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of session.envelope.rcptTo) {
          const email = { to: address, subject, text, html: html || '' };
          emails.push(email);
          onEmail?.(email);
        }
        answer();
      }, answer);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    emails,
    setDown: down => {
      isDown = down;
    },
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
};
