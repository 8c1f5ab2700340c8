import { nanoid } from '@reduxjs/toolkit';
import { toIso, type Task, type TaskStatus } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../shared/ui/Toasts.tsx';
import { useAction } from '../api/useAction.ts';
import { newEntry, saveEntry } from '../queue/entries.ts';
import { useStoreDispatch } from '../store/hooks.ts';
import type { Thunk } from '../store/store.ts';
import { syncNow } from '../sync/syncNow.ts';

const queueStatus =
  (task: Task, status: TaskStatus): Thunk =>
  async (dispatch, getState, { clock }) => {
    const entry = newEntry(getState(), nanoid(), {
      kind: 'taskStatus',
      taskId: task.id,
      title: task.title,
      status,
      changedAt: toIso(clock.now()),
      seenCompletedBy: task.completedBy,
    });
    await dispatch(saveEntry(entry));
    dispatch(syncNow());
  };

/** Completes an open task or reopens a done one, with or without a network. */
export const useToggleTask = (task: Task): (() => Promise<void>) => {
  const { t } = useTranslation('tasks');
  const dispatch = useStoreDispatch();
  const status = task.status === 'open' ? 'done' : 'open';

  return useAction(() =>
    dispatch(queueStatus(task, status)).then(
      () => showToast(t(`changed.${status}`)),
      () => showToast(t('notStored'), 'error'),
    ),
  ).run;
};
