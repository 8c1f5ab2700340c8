import { nanoid } from '@reduxjs/toolkit';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keychain, KeyValueStore } from '../services.ts';

const SERVICE = 'app.twinporch.session';
const STAMP_KEY = 'tokenStamp';
const PATIENCE_MS = 3_000;

/** The keychain serves one call at a time, so a lock prompt that hangs holds up all the rest. */
const waitBrieflyFor = (call: Promise<unknown>): Promise<void> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, PATIENCE_MS);
    call.then(() => resolve(), reject).finally(() => clearTimeout(timer));
  });

/**
 * A token counts only while `settings` holds the stamp that it was kept with. So one whose removal
 * was held up, or that outlived a reinstall, never signs anyone in.
 */
export const createTokenKeychain = (settings: KeyValueStore): Keychain => ({
  readToken: async () => {
    const item = await getGenericPassword({ service: SERVICE });
    return item && item.username === (await settings.getItem(STAMP_KEY)) ? item.password : null;
  },
  keepToken: async token => {
    const stamp = nanoid();
    await settings.setMany({ [STAMP_KEY]: stamp });
    await waitBrieflyFor(
      setGenericPassword(stamp, token, {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      }),
    );
  },
  forgetToken: async () => {
    await Promise.all([
      settings.removeMany([STAMP_KEY]),
      waitBrieflyFor(resetGenericPassword({ service: SERVICE })),
    ]);
  },
});
