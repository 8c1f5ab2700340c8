import type { PlainDate } from '@twinporch/domain';

/** `date` is the day on which the occurrence starts, or the day to add an event on. */
export type CalendarRoutes = {
  Calendar: undefined;
  EventDetail: { eventId: string; date: PlainDate };
  EventEditor: { eventId?: string; date?: PlainDate };
  CustodySchedule: undefined;
};
