import { distinct, REMINDER_CHANNELS } from '@twinporch/domain';
import type { Dose, QueuedReminder, ReminderChannel } from '@twinporch/domain';
import { sql } from 'kysely';

import type { Writer } from '../database/store.ts';

/** Something to tell one person. */
type News = QueuedReminder | { userId: string; doubleDoseId: string };

/** A job. It holds ids and times alone: each attempt works out anew what there is to say. */
export type Delivery = News & { familyId: string; channel: ReminderChannel };

type InFamily = Pick<Writer, 'db' | 'familyId'>;

/** Adds a job for each person and channel, which runs once the transaction commits. */
export const queueDeliveries = async ({ db, familyId }: InFamily, news: News[]): Promise<void> => {
  const deliveries = news.flatMap(item => REMINDER_CHANNELS.map(channel => ({ ...item, channel })));
  await sql`select app.queue_deliveries(${familyId}, ${JSON.stringify(deliveries)})`.execute(db);
};

/** Tells the parents and the givers that a dose clashes with others and that nobody was warned. */
export const queueDoubleDoseNotice = async (
  writer: InFamily,
  dose: Pick<Dose, 'id' | 'givenBy'>,
  clashes: Pick<Dose, 'givenBy'>[],
): Promise<void> => {
  const parents = await writer.db
    .selectFrom('memberships')
    .select('userId')
    .where('familyId', '=', writer.familyId)
    .where('role', '<>', 'caregiver')
    .execute();
  const giverIds = [dose, ...clashes].map(({ givenBy }) => givenBy);
  const userIds = distinct([...parents.map(({ userId }) => userId), ...giverIds]);

  await queueDeliveries(
    writer,
    userIds.map(userId => ({ userId, doubleDoseId: dose.id })),
  );
};
