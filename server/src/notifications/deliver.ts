import type { PushTarget } from '@twinporch/domain';
import type { FastifyInstance } from 'fastify';

import { composeEmail } from '../mail/composeEmail.ts';
import type { Email } from '../mail/mailer.ts';
import type { Delivery } from './deliveries.ts';
import { readNotice, type Notice } from './readNotice.ts';

const ADVICE: Record<PushTarget['opens'], string> = {
  event: 'Open Calendar in Twinporch for the details.',
  task: 'Open Tasks in Twinporch to see it or check it off.',
  medications: 'Check Twinporch before you give it, in case someone has just logged this dose.',
  doseHistory:
    'Two doses were logged close together, and neither came with a warning about the other. ' +
    'Check Dose history in Twinporch. If both were given, call a doctor, a pharmacist or poison control.',
};

const noticeEmail = (to: string, { text, target, familyName }: Notice): Email => {
  const choice =
    target.opens === 'doseHistory'
      ? 'This notice is sent whatever your notification settings.'
      : 'Choose your reminders in the Family tab, under Notifications.';
  return composeEmail({
    to,
    subject: text,
    headline: text,
    body: ADVICE[target.opens],
    footnote: `Sent to you as a member of ${familyName}. ${choice}`,
  });
};

/** One attempt at one job. If it throws, the job is tried again. */
export const deliver = async (server: FastifyInstance, delivery: Delivery): Promise<void> => {
  const { userId, channel } = delivery;
  const notice = await server.store.read(userId, reader => readNotice(reader, delivery));
  if (!notice) return;
  if (channel === 'push')
    return server.push.send(userId, notice.category, notice.text, notice.target);

  // Outside the policies, which show a caregiver no address, not even their own.
  const user = await server.database
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirst();
  if (user) await server.services.mailer.send(noticeEmail(user.email, notice));
};
