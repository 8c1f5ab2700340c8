import type { PlainDate } from '../time/dates.ts';
import type { IsoInstant } from '../time/instants.ts';

export const EVENT_TYPES = ['custody', 'school', 'appointment', 'activity', 'other'] as const;

export type EventType = (typeof EVENT_TYPES)[number];

/** For a repeating event, `start` and `end` are those of the first occurrence. */
export type FamilyEvent = {
  id: string;
  familyId: string;
  type: EventType;
  title: string;
  childIds: string[];
  start: IsoInstant;
  end: IsoInstant;
  allDay: boolean;
  rrule: string | null;
  /** The last day on which an occurrence may start. */
  until: PlainDate | null;
  /** Days on which no occurrence starts. */
  exceptions: PlainDate[];
  custodyParentId: string | null;
  isSwap: boolean;
  location: string;
  notes: string;
  reminderOffsetsMin: number[];
  updatedBy: string;
  updatedAt: IsoInstant;
};

/** The fields that say when an event happens. */
export type Timing = Pick<
  FamilyEvent,
  'start' | 'end' | 'allDay' | 'rrule' | 'until' | 'exceptions'
>;

/** What people choose of an event. The server adds the rest. */
export type EventFields = Omit<FamilyEvent, 'id' | 'familyId' | 'updatedBy' | 'updatedAt'>;

/** An event as it is about to be saved. A new one has no id yet. */
export type Draft = EventFields & { id: string | null };

/** What one request does to the calendar, all or nothing. */
export type CalendarChange = {
  /** Events that are new or may have moved, and so can overlap another. */
  placed: Draft[];
  /** What remains of events that only lose time or children. */
  remains: Draft[];
  /** The stored events that these take the place of. One whose id no draft keeps is deleted. */
  replaced: FamilyEvent[];
};

export const isCustodyBlock = ({ type }: Pick<FamilyEvent, 'type'>): boolean => type === 'custody';

/** A block of the schedule itself, which a swap can lie over. */
export const isRegularBlock = (event: EventFields): boolean =>
  isCustodyBlock(event) && !event.isSwap;

export const custodyTitle = (parentName: string): string => `With ${parentName}`;
