import { nanoid } from '@reduxjs/toolkit';
import { toIso, type Task, type TaskStatus } from '@twinporch/domain';

import { newEntry, saveEntry } from '../queue/entries.ts';
import type { Thunk } from '../store/store.ts';
import { correctedNow } from '../sync/clockLag.ts';
import { syncNow } from '../sync/syncNow.ts';

/** Resolves once the change is on disk. The server gets it when it can. */
export const queueStatus =
  (task: Task, status: TaskStatus): Thunk =>
  async (dispatch, getState) => {
    const entry = newEntry(getState(), nanoid(), {
      kind: 'taskStatus',
      taskId: task.id,
      title: task.title,
      status,
      changedAt: toIso(dispatch(correctedNow())),
      seenCompletedBy: task.completedBy,
    });
    await dispatch(saveEntry(entry));
    dispatch(syncNow());
  };
