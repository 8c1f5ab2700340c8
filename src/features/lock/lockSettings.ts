import { readJson, writeJson } from '../../shared/device/json.ts';
import type { KeyValueStore } from '../../shared/device/services.ts';

const SETTINGS_KEY = 'lock';

export const LOCK_DELAYS_MIN = [0, 1, 5, 15];

export type LockSettings = { lockEnabled: boolean; lockDelayMin: number };

export const DEFAULT_LOCK_SETTINGS: LockSettings = { lockEnabled: false, lockDelayMin: 1 };

/** They outlast a sign-out: on a shared phone, each person finds the lock as they left it. */
export type LockSettingsByUser = Record<string, LockSettings>;

export const readLockSettings = async (store: KeyValueStore): Promise<LockSettingsByUser> =>
  (await readJson(store, SETTINGS_KEY)) ?? {};

export const saveLockSettings = (store: KeyValueStore, byUser: LockSettingsByUser): Promise<void> =>
  writeJson(store, { [SETTINGS_KEY]: byUser });
