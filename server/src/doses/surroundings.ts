import { toInstant, toIso, warningWindow } from '@twinporch/domain';
import type { Dose, IsoInstant, Medication, NewDose } from '@twinporch/domain';
import { sql } from 'kysely';

import type { Writer } from '../database/store.ts';
import { toRecord } from '../database/toRecord.ts';
import type { Sealed } from '../database/vault.ts';
import { notFound } from '../http/refusal.ts';
import { toMedication } from '../medications/queries.ts';
import type { MedicationTables } from '../medications/tables.ts';
import type { ProfileSecrets } from '../members/tables.ts';

/** All that a new dose is checked against and stamped with. */
export type Surroundings = {
  medication: Medication;
  /** The medication and the child's others that have or had its name. `domain` picks from them. */
  medications: Medication[];
  giver: ProfileSecrets;
  /** Their doses that may be too close, and the one with this `clientId` if there is one. */
  doses: Dose[];
};

type Row = MedicationTables['medications'] & {
  profileId: string;
  profile: Sealed<ProfileSecrets>;
  isKnown: boolean;
  previousDoseAt: IsoInstant | null;
  nextDoseAt: IsoInstant | null;
};

const dosesWithin = async (
  { db, vault, familyId }: Writer,
  { clientId, givenAt }: NewDose,
  medications: Medication[],
  reach: number,
): Promise<Dose[]> => {
  const doses = db.selectFrom('doses').selectAll();
  const rows = await doses
    .where(
      'medicationId',
      'in',
      medications.map(({ id }) => id),
    )
    .where('givenAt', '>=', toIso(toInstant(givenAt) - reach))
    .where('givenAt', '<=', toIso(toInstant(givenAt) + reach))
    .union(doses.where('familyId', '=', familyId).where('clientId', '=', clientId))
    .execute();
  return rows.map(row => toRecord(vault, row));
};

/** A usual dose is new and has no other near it, and then this takes a single query. */
export const readSurroundings = async (writer: Writer, entry: NewDose): Promise<Surroundings> => {
  const { db, vault } = writer;
  const { medicationId, clientId, givenAt } = entry;
  const { rows } = await sql<Row>`
    select * from app.dose_surroundings(${medicationId}, ${clientId}, ${givenAt})
  `.execute(db);

  const [first] = rows;
  const medications = rows.map(row => toMedication(vault, row));
  const medication = medications.find(({ id }) => id === medicationId);
  if (!first || !medication) throw notFound();

  const reach = Math.max(...medications.map(warningWindow));
  const hasNeighbour = rows
    .flatMap(row => [row.previousDoseAt, row.nextDoseAt])
    .some(doseAt => doseAt && Math.abs(toInstant(doseAt) - toInstant(givenAt)) <= reach);

  return {
    medication,
    medications,
    giver: vault.open({ id: first.profileId, sealed: first.profile }),
    doses:
      first.isKnown || hasNeighbour ? await dosesWithin(writer, entry, medications, reach) : [],
  };
};
