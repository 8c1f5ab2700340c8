import { createSelector } from '@reduxjs/toolkit';
import { sortedBy, type Dose, type DoseLog, type Medication } from '@twinporch/domain';

import { selectFamilyQueue } from '../queue/entries.ts';
import type { StoreState } from '../store/store.ts';

/** By name, stopped ones too. */
export const selectMedications = createSelector(
  (state: StoreState) => state.records.medications,
  (medications): Medication[] =>
    sortedBy(
      Object.values(medications),
      ({ name, createdAt }) => `${name.toLowerCase()} ${createdAt}`,
    ),
);

/** The server's doses and those in the queue, each once. A refused dose was given all the same. */
export const selectDoses = createSelector(
  [(state: StoreState) => state.records.doses, selectFamilyQueue],
  (records, queue): Dose[] => {
    const queued = queue.flatMap(entry => (entry.kind === 'dose' ? [entry.dose] : []));
    const doses = [...queued, ...Object.values(records)];
    return [...new Map(doses.map(dose => [dose.clientId, dose])).values()];
  },
);

export const selectDoseLog = createSelector(
  [selectMedications, selectDoses],
  (medications, doses): DoseLog => ({ medications, doses }),
);

/** In all the user's families, also those that they have since lost. */
export const selectRefusedDoses = createSelector(
  (state: StoreState) => state.queue,
  queue =>
    queue.flatMap(entry => (entry.kind === 'dose' && entry.progress === 'refused' ? [entry] : [])),
);

/** The server has not given the dose an id of its own yet. */
export const isOnlyOnThisPhone = (dose: Dose): boolean => dose.id === dose.clientId;
