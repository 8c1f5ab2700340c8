import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useServices } from '../../shared/device/ServicesContext.ts';
import { forgetDevice, registerDevice } from '../api/notifications.ts';
import { useSelect, useStoreDispatch } from '../store/hooks.ts';
import type { Thunk } from '../store/store.ts';
import { selectIsOffline } from '../sync/connectionSlice.ts';
import { readPushPermission } from './permission.ts';
import { notificationTapped } from './pushSlice.ts';

const updateRegistration =
  (isAllowed: boolean): Thunk =>
  async (_dispatch, _getState, { network, push }) => {
    const pushToken = isAllowed ? await push.register() : null;
    const platform = Platform.OS === 'android' ? 'android' : 'ios';
    const request = pushToken
      ? registerDevice(network.http, { pushToken, platform })
      : forgetDevice(network.http);
    // The next reconnect or launch tries again, and email arrives meanwhile.
    await request.catch(() => {});
  };

/** Keeps the phone's registration in step with the system's permission, and notes taps. */
export const usePush = (): void => {
  const dispatch = useStoreDispatch();
  const { appState, push } = useServices();
  const token = useSelect(state => state.session.token);
  const permission = useSelect(state => state.push.permission);
  const isOffline = useSelect(selectIsOffline);

  useEffect(
    () => push.onReceive(({ target }) => dispatch(notificationTapped(target))),
    [dispatch, push],
  );

  useEffect(() => {
    dispatch(readPushPermission());
    // The person may be coming back from the system's settings.
    return appState.onChange(status => {
      if (status === 'active') dispatch(readPushPermission());
    });
  }, [appState, dispatch]);

  useEffect(() => {
    if (!token || isOffline || permission === 'unasked') return;
    dispatch(updateRegistration(permission === 'granted'));
  }, [dispatch, isOffline, permission, token]);
};
