import type { Task } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../shared/ui/Toasts.tsx';
import { useAction } from '../api/useAction.ts';
import { useStoreDispatch } from '../store/hooks.ts';
import { queueStatus } from './queueStatus.ts';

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
