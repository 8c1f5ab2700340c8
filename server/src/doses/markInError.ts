import { mayMarkInError, toIso, type Dose } from '@twinporch/domain';

import type { Writer } from '../database/store.ts';
import { toRecord } from '../database/toRecord.ts';
import { forbidden, notFound } from '../http/refusal.ts';
import { announce } from '../live/broadcast.ts';

/** The first mark stands, so a request that is sent again changes nothing. */
export const markInError = async (writer: Writer, id: string): Promise<Dose> => {
  const { db, vault, userId, revision, now } = writer;
  const row = await db
    .selectFrom('doses')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const dose = toRecord(vault, row);
  if (!mayMarkInError(writer, dose)) {
    throw forbidden('Only a parent or the person who logged this dose can mark it.');
  }
  if (dose.errorAt) return dose;

  const mark = { errorBy: userId, errorAt: toIso(now) };
  await db
    .updateTable('doses')
    .set({ ...mark, revision })
    .where('id', '=', id)
    .execute();
  await announce(writer, 'dose.changed', { childIds: [dose.childId] });
  return { ...dose, ...mark };
};
