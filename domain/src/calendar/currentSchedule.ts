import { daysFrom, plusDays, weekdayOf, type PlainDate } from '../time/dates.ts';
import { timeAt } from '../time/zones.ts';
import { calendarDays } from './days.ts';
import { isCustodyBlock, type FamilyEvent } from './event.ts';
import { parentOfNight } from './nights.ts';
import { SCHEDULE_NIGHTS, type CustodySchedule } from './schedule.ts';

export const mondayOf = (date: PlainDate): PlainDate => plusDays(date, 1 - weekdayOf(date));

/**
 * A schedule that would carry on the regular blocks from `startDate`, for the first child who has
 * a full rotation and the siblings who share it. Null when nobody has one.
 */
export const currentSchedule = (
  events: readonly FamilyEvent[],
  childIds: string[],
  startDate: PlainDate,
  zone: string,
): CustodySchedule | null => {
  // The next round is read, since the rotation may have begun in the middle of this one.
  const first = plusDays(mondayOf(startDate), SCHEDULE_NIGHTS);
  const last = plusDays(first, SCHEDULE_NIGHTS - 1);
  const rotation = events
    .filter(event => isCustodyBlock(event) && event.rrule)
    .map(series => ({ ...series, exceptions: [] }));
  const days = calendarDays(rotation, childIds, { first, last }, zone);

  const nightsOf = (childId: string): string[] =>
    days.flatMap(day => parentOfNight(day, childId) ?? []);
  const childId = childIds.find(id => nightsOf(id).length === SCHEDULE_NIGHTS);
  const stay = days.at(-1)?.stays.find(candidate => candidate.childId === childId);
  if (!stay) return null;

  const nights = nightsOf(stay.childId);
  return {
    nights,
    startDate,
    transferTime: timeAt(stay.block.start, zone),
    childIds: childIds.filter(id => nightsOf(id).join() === nights.join()),
    location: stay.block.event.location,
  };
};

/**
 * The schedule's nights once it starts on another date. If it carries on the family's rotation,
 * its weeks change places as needed, so that a later start gives nobody the other's weekends.
 */
export const nightsFromNewStart = (
  events: readonly FamilyEvent[],
  { nights, childIds, startDate }: Pick<CustodySchedule, 'nights' | 'childIds' | 'startDate'>,
  newStart: PlainDate,
  zone: string,
): string[] => {
  const current = currentSchedule(events, childIds, startDate, zone);
  const carriesOn = current?.nights.join() === nights.join();
  const isOtherWeek = daysFrom(mondayOf(startDate), mondayOf(newStart)) % SCHEDULE_NIGHTS !== 0;
  return carriesOn && isOtherWeek ? [...nights.slice(7), ...nights.slice(0, 7)] : nights;
};
