import {
  dateAt,
  DAY,
  daysFrom,
  firstDayOf,
  HOUR,
  MINUTE,
  timeAt,
  toDayNumber,
} from '@twinporch/domain';
import type { Instant, PlainDate, PlainMonth, WallTime } from '@twinporch/domain';
import { t } from 'i18next';
import { DateTime } from 'luxon';

const NEARBY_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** Dates and times as people read them, in the family's zone and the phone's clock style. */
export type TimeFormat = {
  /** "5:00 PM" or "17:00". */
  wallTime: (time: WallTime) => string;
  time: (instant: Instant) => string;
  /** "Fri, Jan 8". This and the next add the year when it is not this one. */
  date: (date: PlainDate) => string;
  /** "Friday, Jan 8". */
  longDate: (date: PlainDate) => string;
  /** "Yesterday", "Today" or "Tomorrow", and null for any other day. */
  nearbyDay: (date: PlainDate) => string | null;
  /** "Tomorrow, 5:00 PM" or "Mon, Jan 11, 5:00 PM". */
  dayAndTime: (instant: Instant) => string;
  /** For the middle of a sentence: "8:05 AM" today, else "yesterday, 9:40 PM" or with the date. */
  moment: (instant: Instant) => string;
};

/** Takes one of luxon's format strings. */
export const formatDate = (date: PlainDate, pattern: string): string =>
  DateTime.fromMillis(toDayNumber(date) * DAY, { zone: 'utc', locale: 'en-US' }).toFormat(pattern);

/** "January 2027". */
export const formatMonth = (month: PlainMonth): string =>
  formatDate(firstDayOf(month), 'LLLL yyyy');

/** "New York" for America/New_York. */
export const zoneName = (zone: string): string => zone.replace(/^.*\//, '').replaceAll('_', ' ');

/** "55 minutes", "3 h 5 min", "4 hours" or "1 day 8 h", rounded down. */
export const formatDuration = (ms: number): string => {
  const days = Math.floor(ms / DAY);
  const hours = Math.floor((ms % DAY) / HOUR);
  const minutes = Math.floor((ms % HOUR) / MINUTE);
  if (days > 0) return t(hours > 0 ? 'time.daysAndHours' : 'time.days', { count: days, hours });
  if (hours === 0) return t('time.minutes', { count: minutes });
  return minutes > 0
    ? t('time.hoursAndMinutes', { hours, minutes })
    : t('time.hours', { count: hours });
};

/** "just now" or "55 minutes ago". */
export const formatAgo = (instant: Instant, now: Instant): string =>
  now - instant < MINUTE
    ? t('time.justNow')
    : t('time.ago', { duration: formatDuration(now - instant) });

const onTwelveHourClock = (time: WallTime): string => {
  const hour = Number(time.slice(0, 2));
  return t(hour < 12 ? 'time.am' : 'time.pm', { time: `${hour % 12 || 12}${time.slice(2)}` });
};

export const createTimeFormat = (
  zone: string,
  today: PlainDate,
  uses24HourClock: boolean,
): TimeFormat => {
  const withYear = (day: PlainDate, pattern: string): string =>
    formatDate(day, day.slice(0, 4) === today.slice(0, 4) ? pattern : `${pattern}, yyyy`);

  const wallTime = (value: WallTime): string =>
    uses24HourClock ? value : onTwelveHourClock(value);
  const time = (instant: Instant): string => wallTime(timeAt(instant, zone));
  const date = (day: PlainDate): string => withYear(day, 'ccc, LLL d');
  const nearbyDay = (day: PlainDate): string | null => {
    const name = NEARBY_DAYS[daysFrom(today, day) + 1];
    return name ? t(`time.${name}`) : null;
  };

  return {
    wallTime,
    time,
    date,
    nearbyDay,
    longDate: day => withYear(day, 'cccc, LLL d'),
    dayAndTime: instant => {
      const day = dateAt(instant, zone);
      return `${nearbyDay(day) ?? date(day)}, ${time(instant)}`;
    },
    moment: instant => {
      const day = dateAt(instant, zone);
      if (day === today) return time(instant);
      return `${nearbyDay(day)?.toLowerCase() ?? date(day)}, ${time(instant)}`;
    },
  };
};
