import { toIso, type Dose, type Medication } from '@twinporch/domain';

import { postDose } from '../api/doses.ts';
import { newEntry, removeEntry, showEntry } from '../queue/entries.ts';
import { writeEntry } from '../queue/queueStorage.ts';
import { finalRefusalIn } from '../queue/sendQueue.ts';
import { selectMe } from '../records/selectors.ts';
import type { Thunk } from '../store/store.ts';
import { correctedNow } from '../sync/clockLag.ts';
import { serverMissed } from '../sync/connectionSlice.ts';
import { syncNow } from '../sync/syncNow.ts';

type DoseEntry = Pick<Dose, 'clientId' | 'givenAt' | 'amount' | 'note' | 'confirmedDoseIds'>;

type LogOutcome = { kind: 'saved' | 'queued' | 'unsaved' } | { kind: 'tooClose'; doses: Dose[] };

const draftDose =
  (medication: Medication, entry: DoseEntry): Thunk<Dose> =>
  (dispatch, getState) => {
    const me = selectMe(getState());
    return {
      ...entry,
      id: entry.clientId,
      familyId: medication.familyId,
      childId: medication.childId,
      medicationId: medication.id,
      medicationName: medication.name,
      unit: medication.doseUnit,
      givenBy: me.userId,
      giverName: me.displayName,
      household: me.household,
      createdAt: toIso(dispatch(correctedNow())),
      doubleDoseIds: [],
      errorBy: null,
      errorAt: null,
    };
  };

/**
 * Writes the dose to the queue's disk and tries the server once. The entry stays out of the store
 * until that try ends, so the queue's sender cannot slip it past the server's check meanwhile.
 * Rejects when the server refuses it for another reason than a dose too close.
 */
export const logDose =
  (medication: Medication, typed: DoseEntry): Thunk<Promise<LogOutcome>> =>
  async (dispatch, getState, { network, storage }) => {
    const dose = dispatch(draftDose(medication, typed));
    const entry = newEntry(getState(), dose.clientId, { kind: 'dose', dose });
    // A full disk must not keep the dose from the server.
    const isOnDisk = await writeEntry(storage.queue, entry).then(
      () => true,
      () => false,
    );

    try {
      const saved = await postDose(network.http, dose);
      dispatch(showEntry({ ...entry, kind: 'dose', dose: saved, progress: 'delivered' }));
      return { kind: 'saved' };
    } catch (error) {
      const refusal = finalRefusalIn<{ doses?: Dose[] }>(error);
      if (refusal) {
        if (isOnDisk) await dispatch(removeEntry(entry));
        if (refusal.doses) return { kind: 'tooClose', doses: refusal.doses };
        throw error;
      }
      if (!isOnDisk) return { kind: 'unsaved' };
      dispatch(showEntry(entry));
      if (getState().session.token) dispatch(serverMissed());
      return { kind: 'queued' };
    } finally {
      dispatch(syncNow());
    }
  };
