import type { IsoInstant, MemberColour, Person, Role } from '@twinporch/domain';
import type { Generated } from 'kysely';

import type { Sealed } from '../database/vault.ts';

export type ProfileSecrets = Pick<Person, 'displayName' | 'household'>;

export type MemberTables = {
  profiles: {
    id: string;
    familyId: string;
    userId: string;
    colour: MemberColour;
    /** Also raised when the person's membership or assigned children change. */
    revision: number;
    sealed: Sealed<ProfileSecrets>;
  };
  memberships: {
    familyId: string;
    userId: string;
    role: Role;
    joinedAt: IsoInstant;
    joinOrder: Generated<number>;
    /** When what the member may see last widened or narrowed. An older phone loads anew. */
    accessRevision: number;
  };
  caregiverChildren: { familyId: string; userId: string; childId: string };
};
