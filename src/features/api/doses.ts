import type { Dose } from '@twinporch/domain';

import { bodyOf, type Http } from './http.ts';

export const postDose = (
  http: Http,
  dose: Dose,
  { queued }: { queued: boolean },
): Promise<Dose> => {
  const { clientId, medicationId, givenAt, amount, unit, note, confirmedDoseIds } = dose;
  return bodyOf(
    http.post('/doses', {
      clientId,
      medicationId,
      givenAt,
      amount,
      unit,
      note,
      confirmedDoseIds,
      queued,
    }),
  );
};
