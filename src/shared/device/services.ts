import type { Instant } from '@twinporch/domain';
import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { AppStateStatus } from 'react-native';

import type { BillingService } from './billing.ts';
import type { LockPrompt } from './lockPrompt.ts';
import type { PushService } from './push.ts';

/** Calls the listener until the returned function is called. */
export type Subscribe<Value = void> = (listener: (value: Value) => void) => () => void;

export type Clock = {
  now: () => Instant;
  /** Ticks at least whenever the minute changes. */
  onTick: Subscribe;
};

/** The part of AsyncStorage that the app uses. Each call is all or nothing. */
export type KeyValueStore = {
  getItem: (key: string) => Promise<string | null>;
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  getAllKeys: () => Promise<string[]>;
  setMany: (entries: Record<string, string>) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
  clear: () => Promise<void>;
};

export type Keychain = {
  readToken: () => Promise<string | null>;
  keepToken: (token: string) => Promise<void>;
  forgetToken: () => Promise<void>;
};

export type Network = {
  http: AxiosInstance;
  openSocket: () => WebSocket;
  /** Whether the phone has any network, which does not mean that the server answers. */
  onConnectedChange: Subscribe<boolean>;
};

export type PhoneLocale = {
  timeZone: string;
  uses24HourClock: boolean;
  /** 1 for Monday to 7 for Sunday. */
  firstWeekday: number;
};

/** Open for as long as it is rendered. A date is `YYYY-MM-DD` and a time is `HH:mm`. */
export type MomentPickerProps = {
  mode: 'date' | 'time';
  title: string;
  doneLabel: string;
  value: string;
  onPick: (value: string) => void;
  onDismiss: () => void;
  /** Offered where the field may be left empty. */
  clear?: { label: string; onPress: () => void };
};

/** All that the app needs from the device. The entry point hands it to `<App>`. */
export type Services = {
  appState: { current: () => AppStateStatus; onChange: Subscribe<AppStateStatus> };
  billing: BillingService;
  clock: Clock;
  copyText: (text: string) => void;
  hideLaunchScreen: () => void;
  keychain: Keychain;
  links: { initialUrl: () => Promise<string | null>; onOpen: Subscribe<string> };
  locale: () => PhoneLocale;
  lockPrompt: LockPrompt;
  MomentPicker: ComponentType<MomentPickerProps>;
  network: Network;
  openSystemSettings: () => void;
  push: PushService;
  shareText: (text: string) => Promise<void>;
  storage: { cache: KeyValueStore; queue: KeyValueStore; settings: KeyValueStore };
};
