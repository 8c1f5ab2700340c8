import { t } from 'i18next';
import { useCallback } from 'react';

import { useServices } from '../../shared/device/ServicesContext.ts';
import { showToast } from '../../shared/ui/Toasts.tsx';
import { useStoreDispatch } from '../store/hooks.ts';
import { syncNow } from '../sync/syncNow.ts';
import { answerIn } from './failure.ts';
import type { Http } from './http.ts';

type Write = <Result>(request: (http: Http) => Promise<Result>) => Promise<Result>;

export const showFailure = (error: unknown): void =>
  showToast(answerIn(error)?.message ?? t('unreachable'), 'error');

/** Sends a change and catches up, so that the store shows it by the time the promise resolves. */
export const useWrite = (): Write => {
  const { http } = useServices().network;
  const dispatch = useStoreDispatch();

  return useCallback(
    async request => {
      try {
        const result = await request(http);
        await dispatch(syncNow());
        return result;
      } catch (error) {
        // A refusal often means that the phone is behind: a role changed, or the trial ended.
        dispatch(syncNow());
        throw error;
      }
    },
    [dispatch, http],
  );
};
