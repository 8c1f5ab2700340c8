import { firstDayOf, groupTasks, monthOf, plusDays, toInstant } from '@twinporch/domain';
import type { TaskGroups } from '@twinporch/domain';
import { useMemo, useState } from 'react';

import { selectMe } from '../records/selectors.ts';
import { useOlderShelf, useShelves } from '../records/useShelves.ts';
import { useSelect } from '../store/hooks.ts';
import { useToday } from '../time/useNow.ts';
import { selectTasks } from './selectors.ts';

const RECENTLY_DONE_DAYS = 28;

type ShownTasks = {
  groups: TaskGroups;
  isLoading: boolean;
  /** Brings in the next older month of done tasks. Null when there is none. */
  showEarlier: (() => void) | null;
};

/** The tasks about one child, or all tasks for null. Done starts with the last month or two. */
export const useTaskGroups = (childId: string | null): ShownTasks => {
  const today = useToday();
  const [doneFrom, setDoneFrom] = useState(monthOf(plusDays(today, -RECENTLY_DONE_DAYS)));
  const isLoading = !useShelves('tasks', doneFrom);
  const olderMonth = useOlderShelf('tasks', doneFrom);
  const tasks = useSelect(selectTasks);
  const { userId } = useSelect(selectMe);

  const groups = useMemo(() => {
    const chosen = childId ? tasks.filter(task => task.childId === childId) : tasks;
    return groupTasks(chosen, userId, toInstant(firstDayOf(doneFrom)));
  }, [tasks, childId, userId, doneFrom]);

  return { groups, isLoading, showEarlier: olderMonth ? () => setDoneFrom(olderMonth) : null };
};
