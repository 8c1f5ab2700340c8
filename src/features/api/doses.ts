import type { Dose, HistoryCursor, HistoryPage, NewDose } from '@twinporch/domain';

import { bodyOf, type Http } from './http.ts';

/** Someone is waiting with the medicine in hand, and the queue takes over after this. */
const FIRST_TRY_TIMEOUT_MS = 5_000;

/** A child's history, or one medication's part of it. */
export type HistoryScope = { childId: string; medicationId?: string };

const asNewDose = (dose: Dose, queued: boolean): NewDose => ({
  clientId: dose.clientId,
  medicationId: dose.medicationId,
  medicationName: dose.medicationName,
  givenAt: dose.givenAt,
  amount: dose.amount,
  unit: dose.unit,
  note: dose.note,
  confirmedDoseIds: dose.confirmedDoseIds,
  queued,
});

export const postDose = (http: Http, dose: Dose): Promise<Dose> =>
  bodyOf(http.post('/doses', asNewDose(dose, false), { timeout: FIRST_TRY_TIMEOUT_MS }));

export const postQueuedDose = (http: Http, dose: Dose): Promise<Dose> =>
  bodyOf(http.post('/doses', asNewDose(dose, true)));

export const markDoseInError = (http: Http, id: string): Promise<Dose> =>
  bodyOf(http.post(`/doses/${id}/error`, {}));

export const fetchHistoryPage = (
  http: Http,
  { childId, medicationId }: HistoryScope,
  before: HistoryCursor,
): Promise<HistoryPage> => {
  const params = { medicationId, beforeAt: before.givenAt, beforeId: before.id };
  return bodyOf(http.get(`/children/${childId}/doses`, { params }));
};
