import { DAILY, dateAt, daysBetweenRepeats, distinct, MINUTE } from '@twinporch/domain';
import type { CalendarDay, Instant, Lane, PlainDate, Span } from '@twinporch/domain';
import { t } from 'i18next';

import { selectZone } from '../records/selectors.ts';
import { useNames } from '../records/useNames.ts';
import { useSelect } from '../store/hooks.ts';
import { formatDate, formatDuration } from '../time/timeFormat.ts';
import { useTimeFormat } from '../time/useTimeFormat.ts';
import { listOf } from '../translations/phrases.ts';

/** "Daily", "Weekly" or "Every 2 weeks". */
export const repeatText = (rrule: string): string => {
  if (rrule === DAILY) return t('calendar:repeat.daily');
  const weeks = daysBetweenRepeats(rrule) / 7;
  return weeks === 1 ? t('calendar:repeat.weekly') : t('calendar:repeat.everyWeeks', { weeks });
};

export const reminderText = (offsetMin: number): string =>
  offsetMin === 0
    ? t('calendar:reminders.atStart')
    : t('calendar:reminders.before', { duration: formatDuration(offsetMin * MINUTE) });

type Wording = {
  /** "Fri, Jan 8, 5:00 PM". */
  dateAndTime: (instant: Instant) => string;
  /** "with Sam", "with Sam, then with Alex" or "Mia with Sam; Leo with Alex". */
  custody: (day: CalendarDay) => string;
  /** "Friday, January 8, transfer at 5 PM, 2 events, with Sam, then with Alex". */
  spokenDay: (day: CalendarDay, today: PlainDate) => string;
  /** "Mia is with Alex from Fri, Jan 8, 5:00 PM to Mon, Jan 11, 5:00 PM." */
  stay: (childIds: string[], parentId: string | null, span: Span) => string;
};

export const useWording = (): Wording => {
  const names = useNames();
  const format = useTimeFormat();
  const zone = useSelect(selectZone);

  const dateAndTime: Wording['dateAndTime'] = instant =>
    `${format.date(dateAt(instant, zone))}, ${format.time(instant)}`;

  const parentsOf = ({ parentIds }: Lane): string =>
    parentIds
      .map(id =>
        id ? t('calendar:custody.with', { parent: names.person(id) }) : t('calendar:custody.gap'),
      )
      .join(t('calendar:custody.then'));

  const custody: Wording['custody'] = ({ lanes, stays, together }) => {
    if (lanes.length > 0 && stays.length === 0) return t('calendar:custody.notScheduled');
    return lanes
      .map(lane =>
        together ? parentsOf(lane) : `${names.children(lane.childIds)} ${parentsOf(lane)}`,
      )
      .join('; ');
  };

  return {
    dateAndTime,
    custody,
    spokenDay: (day, today) => {
      const times = distinct(day.transfers.map(({ at }) => format.time(at).replace(':00 ', ' ')));
      const count = day.occurrences.length;
      const parts = [
        formatDate(day.date, 'cccc, LLLL d'),
        times.length > 0 && t('calendar:day.transferAt', { times: listOf(times) }),
        count > 0 && t('calendar:day.events', { count }),
        custody(day),
        day.date === today && t('calendar:day.today'),
      ];
      return parts.filter(Boolean).join(', ');
    },
    stay: (childIds, parentId, { start, end }) =>
      t('calendar:custody.stay', {
        count: childIds.length,
        children: names.children(childIds),
        parent: names.person(parentId),
        start: dateAndTime(start),
        end: dateAndTime(end),
      }),
  };
};
