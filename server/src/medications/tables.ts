import type { Medication } from '@twinporch/domain';

import type { Sealed } from '../database/vault.ts';

type Plain = 'id' | 'familyId' | 'childId' | 'active' | 'updatedAt';

export type MedicationTables = {
  medications: Pick<Medication, Plain> & {
    /** Shared by a child's medications of one name, so that they are found with the name sealed. */
    medicineId: string;
    revision: number;
    sealed: Sealed<Omit<Medication, Plain>>;
  };
};
