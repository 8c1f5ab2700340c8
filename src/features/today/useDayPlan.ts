import { occurrencesIn, spanOfDays, tasksForDay } from '@twinporch/domain';
import type { Occurrence, Slot, Task } from '@twinporch/domain';
import { useMemo } from 'react';

import { selectEvents } from '../calendar/selectors.ts';
import { useTodaySlots } from '../doses/useTodaySlots.ts';
import { selectMe, selectZone } from '../records/selectors.ts';
import { useSelect } from '../store/hooks.ts';
import { selectTasks } from '../tasks/selectors.ts';
import { useToday } from '../time/useNow.ts';

export type DayPlan = { slots: Slot[]; occurrences: Occurrence[]; tasks: Task[] };

/** Today's doses and events, and the user's own tasks. Custody has a card of its own. */
export const useDayPlan = (): DayPlan => {
  const today = useToday();
  const zone = useSelect(selectZone);
  const { userId } = useSelect(selectMe);
  const events = useSelect(selectEvents);
  const allTasks = useSelect(selectTasks);

  const day = useMemo(() => spanOfDays(today, today, zone), [today, zone]);
  const occurrences = useMemo(
    () => occurrencesIn(events, day, zone).filter(({ event }) => event.type !== 'custody'),
    [events, day, zone],
  );
  const tasks = useMemo(() => tasksForDay(allTasks, userId, day), [allTasks, userId, day]);
  return { slots: useTodaySlots(), occurrences, tasks };
};
