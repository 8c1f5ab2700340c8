import '../features/translations/setUp.ts';

import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { restoreLock, watchAbsences } from '../features/lock/guardApp.ts';
import { usePush } from '../features/push/usePush.ts';
import { authoriseRequests } from '../features/session/authorise.ts';
import { launch } from '../features/session/signInAndOut.ts';
import { useSelect, useStoreDispatch } from '../features/store/hooks.ts';
import { createStore } from '../features/store/store.ts';
import { useSync } from '../features/sync/useSync.ts';
import type { Services } from '../shared/device/services.ts';
import { ServicesContext, useServices } from '../shared/device/ServicesContext.ts';
import { Toasts } from '../shared/ui/Toasts.tsx';
import { LockGate } from './LockGate.tsx';
import { RootNavigator } from './RootNavigator.tsx';

const Launcher = () => {
  const dispatch = useStoreDispatch();
  const { hideLaunchScreen } = useServices();
  const restored = useSelect(state => state.session.restored && state.lock.restored);

  useEffect(() => dispatch(authoriseRequests()), [dispatch]);
  useEffect(() => dispatch(watchAbsences()), [dispatch]);
  useEffect(() => {
    dispatch(launch())
      .finally(() => dispatch(restoreLock()))
      .finally(hideLaunchScreen);
  }, [dispatch, hideLaunchScreen]);
  useSync();
  usePush();

  if (!restored) return null;
  return (
    <LockGate>
      <RootNavigator />
      <Toasts />
    </LockGate>
  );
};

export const App = ({ services }: { services: Services }) => {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar barStyle="dark-content" />
              <Launcher />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
};
