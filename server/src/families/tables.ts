import type { Family } from '@twinporch/domain';

import type { Sealed } from '../database/vault.ts';

export type FamilyTables = {
  families: Omit<Family, 'name' | 'ownerId'> & {
    /** Made by the founder's phone. */
    clientId: string | null;
    revision: number;
    sealed: Sealed<Pick<Family, 'name'>>;
  };
};
