import type { ChildFields } from '@twinporch/domain';

import type { Sealed } from '../database/vault.ts';

export type ChildTables = {
  children: { id: string; familyId: string; revision: number; sealed: Sealed<ChildFields> };
};
