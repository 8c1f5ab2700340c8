import { useEffect } from 'react';

import { useSelect, useStoreDispatch } from '../store/hooks.ts';
import { askForPushOnce } from './permission.ts';
import { selectHasSomethingToRemindOf, selectIsInUse } from './selectors.ts';

/** Asks for the permission once its use is plain: when the family has something to remind of. */
export const usePushPrompt = (): void => {
  const dispatch = useStoreDispatch();
  const isTime = useSelect(state => selectIsInUse(state) && selectHasSomethingToRemindOf(state));

  useEffect(() => {
    if (isTime) dispatch(askForPushOnce());
  }, [dispatch, isTime]);
};
