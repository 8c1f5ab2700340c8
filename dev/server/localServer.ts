import type { FastifyInstance } from 'fastify';

import type { Services } from '../../server/src/app.ts';
import { systemClock } from '../../server/src/clock.ts';
import { createLivePush } from '../../server/src/live/push.ts';
import { createSmtpMailer } from '../../server/src/mail/mailer.ts';
import { readSettings } from '../../server/src/settings.ts';
import { startServer } from '../../server/src/start.ts';
import { fakeReceiptChecker } from '../standIns/receipts.ts';

export const LOCAL_SETTINGS = {
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'https://twinporch.example',
  MAIL_FROM: 'Twinporch <hello@twinporch.example>',
  DATA_KEYS: Buffer.alloc(32, 'not a secret').toString('base64'),
  LOG_LEVEL: 'error',
};

type LocalSettings = { DATABASE_URL: string; SMTP_URL: string } & Partial<typeof LOCAL_SETTINGS>;

/** The real server on loopback, for development and tests. */
export const startLocalServer = (
  environment: LocalSettings,
  standIns: Partial<Services> = {},
): Promise<FastifyInstance> => {
  const settings = readSettings({ ...LOCAL_SETTINGS, ...environment });
  return startServer(settings, {
    clock: systemClock,
    createPush: createLivePush,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    receiptChecker: fakeReceiptChecker,
    ...standIns,
  });
};
