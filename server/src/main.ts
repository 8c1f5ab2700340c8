import { noStoreBilling } from './billing/receiptChecker.ts';
import { systemClock } from './clock.ts';
import { createLivePush } from './live/push.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { readSettings } from './settings.ts';
import { remindUntilStopped, startServer } from './start.ts';

try {
  const settings = readSettings(process.env);
  const server = await startServer(settings, {
    clock: systemClock,
    createPush: createLivePush,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    receiptChecker: noStoreBilling,
  });
  await remindUntilStopped(server);
} catch (error) {
  console.error(`Twinporch cannot start: ${error instanceof Error ? error.message : error}`);
  process.exit(1);
}
