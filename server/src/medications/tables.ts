import type { Medication } from '@twinporch/domain';

import type { Sealed } from '../database/vault.ts';

type Plain = 'id' | 'familyId' | 'childId' | 'active' | 'updatedAt';

export type MedicationTables = {
  medications: Pick<Medication, Plain> & {
    revision: number;
    sealed: Sealed<Omit<Medication, Plain>>;
  };
};
