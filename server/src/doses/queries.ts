import { DAY, distinct, RECENT_DOSE_DAYS, toIso } from '@twinporch/domain';
import type { Dose, Instant, IsoInstant } from '@twinporch/domain';
import { sql } from 'kysely';

import { changedAfter, type Cursor } from '../changes/cursor.ts';
import type { Reader } from '../database/store.ts';
import { toRecord } from '../database/toRecord.ts';
import type { DoseTables } from './tables.ts';

type DoseRow = DoseTables['doses'];

/** A full load holds every dose given from this instant on. */
export const recentDosesFrom = (now: Instant): IsoInstant => toIso(now - RECENT_DOSE_DAYS * DAY);

const recentRows = ({ db, now }: Reader, familyId: string): Promise<DoseRow[]> =>
  db
    .selectFrom('doses')
    .selectAll()
    .where(
      sql<boolean>`child_id = any(array(select id from children where family_id = ${familyId}))`,
    )
    .where('givenAt', '>=', recentDosesFrom(now))
    .execute();

/** The latest dose that counts, of each of these medications or of all the family's. */
const latestRows = ({ db }: Reader, familyId: string, only?: string[]): Promise<DoseRow[]> => {
  const query = db
    .selectFrom('medications')
    .crossJoinLateral(({ selectFrom }) =>
      selectFrom('doses')
        .selectAll('doses')
        .whereRef('doses.medicationId', '=', 'medications.id')
        .where('errorAt', 'is', null)
        .orderBy('givenAt', 'desc')
        .limit(1)
        .as('latest'),
    )
    .selectAll('latest')
    .where('medications.familyId', '=', familyId);
  return (only ? query.where('medications.id', 'in', only) : query).execute();
};

const fullLoad = async (reader: Reader, familyId: string): Promise<DoseRow[]> => [
  ...(await recentRows(reader, familyId)),
  ...(await latestRows(reader, familyId)),
];

const changedRows = async (reader: Reader, cursor: Cursor): Promise<DoseRow[]> => {
  const rows = await reader.db
    .selectFrom('doses')
    .selectAll()
    .where(changedAfter(cursor))
    .execute();
  // A dose marked in error may have been the latest, and the phone may lack the one before it.
  const corrected = distinct(rows.filter(row => row.errorAt).map(row => row.medicationId));
  if (corrected.length === 0) return rows;
  return [...rows, ...(await latestRows(reader, cursor.familyId, corrected))];
};

export const dosesSince = async (reader: Reader, cursor: Cursor): Promise<Dose[]> => {
  const rows = await (cursor.since === 0
    ? fullLoad(reader, cursor.familyId)
    : changedRows(reader, cursor));
  const byId = new Map(rows.map(row => [row.id, row]));
  return [...byId.values()].map(row => toRecord(reader.vault, row));
};
