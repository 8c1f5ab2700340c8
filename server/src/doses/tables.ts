import type { Dose } from '@twinporch/domain';

import type { Sealed } from '../database/vault.ts';

type Secret = 'medicationName' | 'amount' | 'unit' | 'note' | 'giverName' | 'household';

export type DoseTables = {
  doses: Omit<Dose, Secret> & { revision: number; sealed: Sealed<Pick<Dose, Secret>> };
};
