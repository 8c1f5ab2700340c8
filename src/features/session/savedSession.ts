import type { Account } from '@twinporch/domain';

import { readJson, writeJson } from '../../shared/device/json.ts';
import type { KeyValueStore } from '../../shared/device/services.ts';

const SESSION_KEY = 'session';

/** What launch needs beside the token, which is in the keychain. */
export type SavedSession = { account: Account; familyId: string | null };

export const readSavedSession = (cache: KeyValueStore): Promise<SavedSession | null> =>
  readJson(cache, SESSION_KEY);

export const saveSession = (cache: KeyValueStore, session: SavedSession): Promise<void> =>
  writeJson(cache, { [SESSION_KEY]: session });
