import { distinct, REMINDER_CHANNELS, type Dose } from '@twinporch/domain';
import { sql } from 'kysely';

import type { Writer } from '../database/store.ts';

type DoubleDose = { doseId: string; clashIds: string[] };

/** Something to tell one person. */
type News = { userId: string; doubleDose: DoubleDose };

type GivenDose = Pick<Dose, 'id' | 'givenBy'>;

/** Adds a job for each person and channel, which runs once the transaction commits. */
const queueDeliveries = async (
  { db, familyId }: Pick<Writer, 'db' | 'familyId'>,
  news: News[],
): Promise<void> => {
  const deliveries = news.flatMap(item => REMINDER_CHANNELS.map(channel => ({ ...item, channel })));
  await sql`select app.queue_deliveries(${familyId}, ${JSON.stringify(deliveries)})`.execute(db);
};

/** Tells the parents and the givers of a dose that clashes with others without anyone's say-so. */
export const queueDoubleDoseNotice = async (
  writer: Writer,
  dose: GivenDose,
  clashes: GivenDose[],
): Promise<void> => {
  const parents = await writer.db
    .selectFrom('memberships')
    .select('userId')
    .where('familyId', '=', writer.familyId)
    .where('role', '<>', 'caregiver')
    .execute();
  const giverIds = [dose, ...clashes].map(({ givenBy }) => givenBy);
  const userIds = distinct([...parents.map(({ userId }) => userId), ...giverIds]);
  const doubleDose = { doseId: dose.id, clashIds: clashes.map(({ id }) => id) };

  await queueDeliveries(
    writer,
    userIds.map(userId => ({ userId, doubleDose })),
  );
};
