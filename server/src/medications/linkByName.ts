import { randomUUID } from 'node:crypto';

import { distinct, isSameName, type Medication } from '@twinporch/domain';

import type { Writer } from '../database/store.ts';

const MAX_FORMER_NAMES = 20;

type Link = { medicineId: string; formerNames?: string[] };

type Stored = Pick<Medication, 'id' | 'name'> & Link;

const namesOf = ({ formerNames = [], name }: Stored): string[] => [...formerNames, name];

/**
 * Gives one `medicineId` to a medication and the child's others that have or had its name. A
 * rename breaks no link, because a dose keeps the name under which it was logged.
 */
export const linkByName = async (
  { db }: Writer,
  { id, name }: Medication,
  ofChild: Stored[],
): Promise<Link> => {
  const isThisName = (other: string): boolean => isSameName(other, name);
  const related = ofChild.filter(stored => stored.id === id || namesOf(stored).some(isThisName));
  const [medicineId = randomUUID(), ...joining] = distinct(
    related.map(stored => stored.medicineId),
  );
  if (joining.length > 0) {
    await db
      .updateTable('medications')
      .set({ medicineId })
      .where('medicineId', 'in', joining)
      .execute();
  }

  const ownNames = ofChild.filter(stored => stored.id === id).flatMap(namesOf);
  const formerNames = ownNames.filter(own => !isThisName(own)).slice(-MAX_FORMER_NAMES);
  return { medicineId, formerNames };
};
