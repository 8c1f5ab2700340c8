import type { Medication, MedicationFields } from '@twinporch/domain';

import { bodyOf, type Http } from './http.ts';

export const createMedication = (
  http: Http,
  fields: MedicationFields & Pick<Medication, 'familyId' | 'childId'>,
): Promise<Medication> => bodyOf(http.post('/medications', fields));

export const updateMedication = (
  http: Http,
  id: string,
  fields: MedicationFields,
): Promise<Medication> => bodyOf(http.put(`/medications/${id}`, fields));

export const setMedicationActive = (http: Http, id: string, active: boolean): Promise<Medication> =>
  bodyOf(http.put(`/medications/${id}/active`, { active }));
