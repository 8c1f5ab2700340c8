import type { FamilyEvent, IsoInstant } from '@twinporch/domain';

import type { Sealed } from '../database/vault.ts';

type Secret = 'title' | 'location' | 'notes';

export type EventTables = {
  events: Omit<FamilyEvent, Secret | 'childIds' | 'start' | 'end'> & {
    startsAt: IsoInstant;
    endsAt: IsoInstant;
    revision: number;
    sealed: Sealed<Pick<FamilyEvent, Secret>>;
  };
  eventChildren: { familyId: string; eventId: string; childId: string };
};
