import { custodyTitle, formOfOccurrence, HOUR, timeAt, timesLasting } from '@twinporch/domain';
import type { EventForm, Occurrence, PlainDate, WallTime } from '@twinporch/domain';

import type { Routes } from '../navigation/routes.ts';
import { selectParents, selectZone } from '../records/selectors.ts';
import { useSelect } from '../store/hooks.ts';
import { useClockValue, useToday } from '../time/useNow.ts';
import { selectShownChildIds } from './selectors.ts';

const ONCE = { rrule: null, until: null };

const blankForm = (date: PlainDate, time: WallTime, childIds: string[]): EventForm => ({
  type: 'activity',
  title: '',
  childIds,
  custodyParentId: null,
  isSwap: false,
  allDay: false,
  ...timesLasting(date, time, HOUR),
  ...ONCE,
  location: '',
  notes: '',
  reminderOffsetsMin: [60],
});

/** The next full hour, but no later than the day's last. */
const hourAfter = (time: WallTime): WallTime =>
  `${String(Math.min(Number(time.slice(0, 2)) + 1, 23)).padStart(2, '0')}:00`;

/** What the event editor shows when it opens. */
export const useStartingForm = (
  { date, scope, asSwap, childId }: Routes['EventEditor'],
  occurrence: Occurrence | null,
): EventForm => {
  const zone = useSelect(selectZone);
  const parents = useSelect(selectParents);
  const childIds = useSelect(state => selectShownChildIds(state, childId ?? null));
  const today = useToday();
  const nextHour = useClockValue(now => hourAfter(timeAt(now, zone)));

  if (!occurrence) {
    const day = date ?? today;
    return blankForm(
      day,
      day === today ? nextHour : '09:00',
      childIds.length === 1 ? childIds : [],
    );
  }
  const form = formOfOccurrence(occurrence, zone);
  if (!asSwap) return scope === 'this' ? { ...form, ...ONCE } : form;

  const other = parents.find(({ userId }) => userId !== form.custodyParentId);
  return {
    ...form,
    ...ONCE,
    isSwap: true,
    custodyParentId: other?.userId ?? null,
    title: other ? custodyTitle(other.displayName) : '',
    notes: '',
  };
};
