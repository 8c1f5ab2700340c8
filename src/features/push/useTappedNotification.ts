import { StackActions, useIsFocused } from '@react-navigation/native';
import type { PushTarget } from '@twinporch/domain';
import { t } from 'i18next';
import { useEffect } from 'react';

import { showToast } from '../../shared/ui/Toasts.tsx';
import type { Routes } from '../navigation/routes.ts';
import { useRouter } from '../navigation/useRouter.ts';
import { selectFamilyId } from '../records/selectors.ts';
import { chooseFamily } from '../session/chooseFamily.ts';
import { useSelect, useStoreDispatch } from '../store/hooks.ts';
import type { StoreState, Thunk } from '../store/store.ts';
import { syncNow } from '../sync/syncNow.ts';
import { tapHandled } from './pushSlice.ts';
import { selectIsInUse } from './selectors.ts';

/** Keeps the tab's first screen underneath, and goes back to a screen that is already open. */
const IN_ITS_STACK = { initial: false, pop: true };

const routeTo = (target: PushTarget): Routes['Tabs'] => {
  switch (target.opens) {
    case 'event': {
      const params = { eventId: target.eventId, date: target.date };
      return { screen: 'CalendarTab', params: { ...IN_ITS_STACK, screen: 'EventDetail', params } };
    }
    case 'task': {
      const params = { taskId: target.taskId };
      return { screen: 'TasksTab', params: { ...IN_ITS_STACK, screen: 'TaskDetail', params } };
    }
    case 'medications': {
      const params = { childId: target.childId };
      return { screen: 'MedicationsTab', params: { pop: true, screen: 'Medications', params } };
    }
    case 'doseHistory': {
      const params = { childId: target.childId };
      return {
        screen: 'MedicationsTab',
        params: { ...IN_ITS_STACK, screen: 'DoseHistory', params },
      };
    }
  }
};

const isOnPhone = (target: PushTarget, { records }: StoreState): boolean => {
  if (target.opens === 'event') return target.eventId in records.events;
  return target.opens !== 'task' || target.taskId in records.tasks;
};

const fetchIfMissing =
  (target: PushTarget): Thunk =>
  async (dispatch, getState) => {
    if (!isOnPhone(target, getState())) await dispatch(syncNow());
  };

/** The tap stays in the store, for that family's screens to find. */
const goToFamilyOf =
  ({ familyId }: PushTarget): Thunk =>
  async (dispatch, getState) => {
    const families = getState().session.account?.families ?? [];
    if (families.some(({ id }) => id === familyId)) return dispatch(chooseFamily(familyId));
    dispatch(tapHandled());
    showToast(t('otherFamily', { ns: 'notifications' }), 'error');
  };

/** Opens the screen that a tapped notification is about. For the screen that holds the tabs. */
export const useTappedNotification = (): void => {
  const dispatch = useStoreDispatch();
  const router = useRouter();
  const isUnderEditor = !useIsFocused();
  const familyId = useSelect(selectFamilyId);
  const tapped = useSelect(state => (selectIsInUse(state) ? state.push.tapped : null));

  useEffect(() => {
    if (!tapped) return;
    // An editor with unsaved changes asks first, and the tap waits until it has closed.
    if (isUnderEditor) return router.dispatch(StackActions.popToTop());
    if (tapped.familyId !== familyId) return void dispatch(goToFamilyOf(tapped));

    let isWanted = true;
    dispatch(fetchIfMissing(tapped)).then(() => {
      if (!isWanted) return;
      dispatch(tapHandled());
      router.navigate('Tabs', routeTo(tapped));
    });
    return () => {
      isWanted = false;
    };
  }, [dispatch, familyId, isUnderEditor, router, tapped]);
};
