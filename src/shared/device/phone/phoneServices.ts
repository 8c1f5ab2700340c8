import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { AppState, Linking, Platform, Share } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import { unavailableBilling } from '../billing.ts';
import { linkTo } from '../serverLink.ts';
import type { Services } from '../services.ts';
import { systemClock } from '../systemClock.ts';
import { watchConnection } from './connection.ts';
import { DialogPicker } from './DialogPicker.ts';
import { keychainLockPrompt } from './keychainLockPrompt.ts';
import { watchLocale } from './locale.ts';
import { SheetPicker } from './SheetPicker.tsx';
import { createSystemPush } from './systemPush.ts';
import { createTokenKeychain } from './tokenKeychain.ts';

const appState: Services['appState'] = {
  current: () => AppState.currentState,
  onChange: listener => {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

const links: Services['links'] = {
  initialUrl: () => Linking.getInitialURL(),
  onOpen: listener => {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

/** The real device. Call it once, from the entry point: some services listen from then on. */
export const createPhoneServices = (serverUrl: string): Services => {
  const settings = createAsyncStorage('settings');
  return {
    appState,
    billing: unavailableBilling,
    clock: systemClock,
    copyText: text => Clipboard.setString(text),
    hideLaunchScreen: () => BootSplash.hide({ fade: true }),
    keychain: createTokenKeychain(settings),
    links,
    locale: watchLocale(),
    lockPrompt: keychainLockPrompt,
    MomentPicker: Platform.OS === 'android' ? DialogPicker : SheetPicker,
    network: { ...linkTo(serverUrl), onConnectedChange: watchConnection() },
    openSystemSettings: () => Linking.openSettings(),
    push: createSystemPush(settings),
    // Not awaited: on iOS, some ways of closing the sheet never settle the promise.
    shareText: async message => void Share.share({ message }),
    storage: { cache: createAsyncStorage('cache'), queue: createAsyncStorage('queue'), settings },
  };
};
