import type { AppStateStatus } from 'react-native';

import type { SignedInAccount } from '../../src/features/api/auth.ts';
import { saveSession } from '../../src/features/session/savedSession.ts';
import type { Clock, PhoneLocale, Services } from '../../src/shared/device/services.ts';
import { createFakeBilling, type FakeBilling } from './billing.ts';
import { createFakeLockPrompt, type FakeLockPrompt } from './lockPrompt.ts';
import { createFakeNetwork, type FakeNetwork } from './network.ts';
import { createFakePush, type FakePush } from './push.ts';
import { createSignal } from './signal.ts';
import { createFakeKeychain, createFakeStore } from './storage.ts';
import { TypedMomentPicker } from './TypedMomentPicker.tsx';

type DeviceOptions = {
  serverUrl: string;
  clock: Clock;
  locale: PhoneLocale;
  disk?: Record<string, string>;
  initialUrl?: string | null;
};

/** Every device service as a stand-in, with the means to play the person and the system. */
export type FakeDevice = Services & {
  billing: FakeBilling;
  lockPrompt: FakeLockPrompt;
  network: FakeNetwork;
  push: FakePush;
  /** What the app handed to the system. */
  handedOver: { copied: string[]; shared: string[]; settingsOpened: number };
  openLink: (url: string) => void;
  setAppState: (status: AppStateStatus) => void;
};

export const createFakeDevice = ({
  serverUrl,
  clock,
  locale,
  disk = {},
  initialUrl = null,
}: DeviceOptions): FakeDevice => {
  const handedOver: FakeDevice['handedOver'] = { copied: [], shared: [], settingsOpened: 0 };
  const links = createSignal<string>();
  const appStates = createSignal<AppStateStatus>();
  const openSystemSettings = (): void => void handedOver.settingsOpened++;
  let appState: AppStateStatus = 'active';

  return {
    appState: { current: () => appState, onChange: appStates.subscribe },
    billing: createFakeBilling(),
    clock,
    copyText: text => handedOver.copied.push(text),
    hideLaunchScreen: () => {},
    keychain: createFakeKeychain(disk),
    links: { initialUrl: async () => initialUrl, onOpen: links.subscribe },
    locale: () => locale,
    lockPrompt: createFakeLockPrompt(openSystemSettings),
    MomentPicker: TypedMomentPicker,
    network: createFakeNetwork(serverUrl),
    openSystemSettings,
    push: createFakePush(),
    shareText: async text => void handedOver.shared.push(text),
    storage: {
      cache: createFakeStore(disk, 'cache'),
      queue: createFakeStore(disk, 'queue'),
      settings: createFakeStore(disk, 'settings'),
    },
    handedOver,
    openLink: links.emit,
    setAppState: status => {
      appState = status;
      appStates.emit(status);
    },
  };
};

/** Leaves a device as a finished sign-in would, for the next launch to find. */
export const plantSession = async (
  device: Services,
  { token, ...account }: SignedInAccount,
): Promise<void> => {
  await device.storage.cache.clear();
  await device.keychain.keepToken(token);
  await saveSession(device.storage.cache, { account, familyId: account.families[0]?.id ?? null });
};
