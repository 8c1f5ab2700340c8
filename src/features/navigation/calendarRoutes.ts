import type { EditScope, PlainDate } from '@twinporch/domain';

/** `date` is the day on which the occurrence starts, or the day to show or to add an event on. */
export type CalendarRoutes = {
  Calendar: { date: PlainDate } | undefined;
  EventDetail: { eventId: string; date: PlainDate };
  EventEditor: {
    eventId?: string;
    date?: PlainDate;
    scope?: EditScope;
    /** Leaves the block as it is, and starts a swap over it. */
    asSwap?: boolean;
    /** The child that a new event starts with. */
    childId?: string;
    /** Saving returns to Today, not to the calendar. */
    fromToday?: boolean;
  };
  CustodySchedule: undefined;
};
