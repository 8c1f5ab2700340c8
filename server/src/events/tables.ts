import type { FamilyEvent, IsoInstant } from '@twinporch/domain';
import type { GeneratedAlways } from 'kysely';

import type { Sealed } from '../database/vault.ts';

type Secret = 'title' | 'location' | 'notes';

export type EventTables = {
  events: Omit<FamilyEvent, Secret | 'childIds' | 'start' | 'end'> & {
    startsAt: IsoInstant;
    endsAt: IsoInstant;
    /** For searching alone: it can be infinite, which no `IsoInstant` says. */
    overBy: GeneratedAlways<IsoInstant>;
    revision: number;
    sealed: Sealed<Pick<FamilyEvent, Secret>>;
  };
  eventChildren: { familyId: string; eventId: string; childId: string };
};
