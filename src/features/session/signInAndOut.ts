import { closeSession, type SignedInAccount } from '../api/auth.ts';
import { readQueue } from '../queue/queueStorage.ts';
import { queueRestored } from '../queue/queueSlice.ts';
import { openCachedRecords } from '../records/keepRecords.ts';
import type { Thunk } from '../store/store.ts';
import { restoreClockLag } from '../sync/clockLag.ts';
import { readSavedSession, saveSession, type SavedSession } from './savedSession.ts';
import { launchFinished, signedIn, signedOut } from './sessionSlice.ts';

const enterSession =
  (token: string, session: SavedSession): Thunk =>
  async (dispatch, _, { storage }) => {
    await dispatch(restoreClockLag());
    dispatch(queueRestored(await readQueue(storage.queue, session.account.user.id)));
    dispatch(signedIn({ token, ...session }));
    await dispatch(openCachedRecords());
  };

/** Needs no network. A token without a saved session has outlived a reinstall, and is not used. */
export const launch =
  (): Thunk =>
  async (dispatch, _, { keychain, storage }) => {
    try {
      const session = await readSavedSession(storage.cache);
      const token = session && (await keychain.readToken());
      if (token) await dispatch(enterSession(token, session));
    } finally {
      dispatch(launchFinished());
    }
  };

export const beginSession =
  ({ token, ...account }: SignedInAccount): Thunk =>
  async (dispatch, _, { cacheLock, keychain, storage }) => {
    const session = { account, familyId: account.families[0]?.id ?? null };
    await cacheLock.runExclusive(async () => {
      await storage.cache.clear();
      await keychain.keepToken(token);
      await saveSession(storage.cache, session);
    });
    await dispatch(enterSession(token, session));
  };

/** Wipes the cache. The queue stays on disk, for when the same person signs in again. */
export const forgetSession =
  (): Thunk =>
  async (dispatch, _, { cacheLock, keychain, push, storage }) => {
    dispatch(signedOut());
    await cacheLock.runExclusive(() => storage.cache.clear());
    await keychain.forgetToken();
    await push.dismissAll();
  };

export const signOut =
  (): Thunk =>
  async (dispatch, getState, { network }) => {
    const { token } = getState().session;
    // Offline, the server's session is left to expire. Its token is gone from the phone either way.
    if (token) closeSession(network.http, token).catch(() => {});
    await dispatch(forgetSession());
  };
