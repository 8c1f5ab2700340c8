import type { Medication } from '@twinporch/domain';

import type { Sealed } from '../database/vault.ts';

type Plain = 'id' | 'familyId' | 'childId' | 'active' | 'updatedAt';

export type MedicationTables = {
  medications: Pick<Medication, Plain> & {
    /** Shared by a child's medications that ever had one name, which is sealed and cannot be searched. */
    medicineId: string;
    revision: number;
    sealed: Sealed<Omit<Medication, Plain> & { formerNames?: string[] }>;
  };
};
