import { lookAtReminders, MINUTE, toIso } from '@twinporch/domain';
import type { FastifyInstance } from 'fastify';

import { readReminders } from './agenda.ts';
import { queueDeliveries } from './deliveries.ts';

// Leaves most of the pool's connections to requests.
const FAMILIES_AT_ONCE = 3;
const WAIT_AFTER_FAILURE = MINUTE;

/** Queuing a family's reminders and remembering them commit together, so none is lost or doubled. */
const lookAtFamily = (server: FastifyInstance, familyId: string): Promise<void> =>
  server.database.transaction().execute(async db => {
    const now = server.services.clock.now();
    const due = await db
      .selectFrom('reminderLooks')
      .innerJoin('families', 'families.id', 'reminderLooks.familyId')
      .select(['queued', 'timezone'])
      .where('familyId', '=', familyId)
      .where('nextLookAt', '<=', toIso(now))
      .forUpdate('reminderLooks')
      .skipLocked()
      .executeTakeFirst();
    // Another process has the family, or a write has, which leaves it due for the next sweep.
    if (!due) return;

    const source = { db, vault: server.vault, now, familyId, timezone: due.timezone };
    const look = lookAtReminders(await readReminders(source), due.queued, now);
    if (look.toQueue.length > 0) await queueDeliveries(source, look.toQueue);
    await db
      .updateTable('reminderLooks')
      .set({ nextLookAt: toIso(look.nextLookAt), queued: JSON.stringify(look.toRemember) })
      .where('familyId', '=', familyId)
      .execute();
  });

const putOffLook = async (server: FastifyInstance, familyId: string): Promise<void> => {
  await server.database
    .updateTable('reminderLooks')
    .set({ nextLookAt: toIso(server.services.clock.now() + WAIT_AFTER_FAILURE) })
    .where('familyId', '=', familyId)
    .execute();
};

/** Queues the due reminders of every family whose look is due. Any number of processes may sweep. */
export const sweep = async (server: FastifyInstance, signal?: AbortSignal): Promise<void> => {
  const due = await server.database
    .selectFrom('reminderLooks')
    .select('familyId')
    .where('nextLookAt', '<=', toIso(server.services.clock.now()))
    .orderBy('nextLookAt')
    .execute();

  // The lanes share one iterator, so each family goes to whichever is free.
  const waiting = due.values();
  const runLane = async (): Promise<void> => {
    for (const { familyId } of waiting) {
      if (signal?.aborted) return;
      await lookAtFamily(server, familyId).catch(error => {
        server.log.error({ err: error, familyId }, 'The reminders of a family could not be queued');
        return putOffLook(server, familyId);
      });
    }
  };
  await Promise.all(Array.from({ length: FAMILIES_AT_ONCE }, runLane));
};
