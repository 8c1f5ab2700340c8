import { doseCounts, type Changes, type Dose } from '@twinporch/domain';

import type { Thunk } from '../store/store.ts';
import { newEntry, saveEntry } from './entries.ts';

/** A dose is deleted only with its medication, so nothing but a restore makes a reset lack one. */
const missingFrom = ({ doses, dosesFrom, medications }: Changes, known: Dose[]): Dose[] => {
  const storedClientIds = new Set(doses.map(dose => dose.clientId));
  const medicationIds = new Set(medications.map(medication => medication.id));
  return known.filter(
    ({ clientId, givenAt, medicationId }) =>
      givenAt >= dosesFrom && medicationIds.has(medicationId) && !storedClientIds.has(clientId),
  );
};

/**
 * Queues again the user's own doses that a restored server has lost, before its reset takes them
 * off the phone. Else a dose that was given would show as due. True if there were any.
 */
export const requeueLostDoses =
  (reset: Changes): Thunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const state = getState();
    const { records, session } = state;
    const ownDoses = Object.values(records.doses).filter(
      dose => dose.givenBy === session.account?.user.id && doseCounts(dose),
    );
    // A dose that is stored anew gets a new id, and keeps only its `clientId`.
    const clientIdOf = (id: string): string => records.doses[id]?.clientId ?? id;

    const lostDoses = missingFrom(reset, ownDoses);
    for (const lost of lostDoses) {
      const confirmedDoseIds = lost.confirmedDoseIds.map(clientIdOf);
      const dose = { ...lost, id: lost.clientId, confirmedDoseIds, doubleDoseIds: [] };
      await dispatch(saveEntry(newEntry(state, dose.clientId, { kind: 'dose', dose })));
    }
    return lostDoses.length > 0;
  };
