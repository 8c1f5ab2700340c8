import { createSelector } from '@reduxjs/toolkit';
import { afterStatusChange, type Task } from '@twinporch/domain';

import { selectFamilyQueue } from '../queue/entries.ts';
import type { QueueEntry } from '../queue/queueSlice.ts';
import type { StoreState } from '../store/store.ts';
import { selectIsOffline } from '../sync/connectionSlice.ts';

type StatusEntry = Extract<QueueEntry, { kind: 'taskStatus' }>;

const selectStatusEntries = createSelector(selectFamilyQueue, (queue): StatusEntry[] =>
  queue.filter(entry => entry.kind === 'taskStatus'),
);

/** The tasks as they will be once this phone's queue has arrived. */
export const selectTasksById = createSelector(
  [(state: StoreState) => state.records.tasks, selectStatusEntries],
  (synced, entries): Record<string, Task> => {
    const tasks = { ...synced };
    for (const entry of entries) {
      const task = tasks[entry.taskId];
      if (task && entry.progress !== 'refused') {
        tasks[task.id] = afterStatusChange(task, entry, entry.userId);
      }
    }
    return tasks;
  },
);

export const selectTasks = createSelector(selectTasksById, (tasks): Task[] => Object.values(tasks));

export const selectRefusedStatusEntries = createSelector(
  selectStatusEntries,
  (entries): StatusEntry[] => entries.filter(entry => entry.progress === 'refused'),
);

/** Online, a change is on its way too briefly to be worth a word. */
export const selectIsWaitingToSync = (state: StoreState, taskId: string): boolean =>
  selectIsOffline(state) &&
  selectStatusEntries(state).some(entry => entry.taskId === taskId && entry.progress === 'waiting');
