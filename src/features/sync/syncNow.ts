import { isAxiosError } from 'axios';

import { refusalIn } from '../api/failure.ts';
import { fetchChanges } from '../api/families.ts';
import { removeEntry, selectFamilyQueue } from '../queue/entries.ts';
import { requeueLostDoses } from '../queue/requeueLostDoses.ts';
import { sendQueue } from '../queue/sendQueue.ts';
import { keepChanges } from '../records/keepRecords.ts';
import { refreshAccount } from '../session/chooseFamily.ts';
import type { Thunk } from '../store/store.ts';
import { compareClocks } from './clockLag.ts';
import { roundRequested, roundStarted, serverMissed, serverReached } from './connectionSlice.ts';

const catchUp =
  (): Thunk =>
  async (dispatch, getState, { cacheLock, clock, network }) => {
    // The cache may still be opening, and its revision saves loading everything.
    await cacheLock.waitForUnlock();
    const before = getState();
    const { familyId, token } = before.session;
    if (!familyId) return;

    const since = before.records.overview?.revision ?? 0;
    const askedAt = clock.now();
    const changes = await fetchChanges(network.http, familyId, since);
    await dispatch(compareClocks(changes.readAt, askedAt));
    const isOnScreen = (): boolean =>
      getState().session.familyId === familyId && getState().session.token === token;
    if (changes.reset && isOnScreen()) {
      const hasRequeued = await dispatch(requeueLostDoses(changes));
      if (hasRequeued) dispatch(syncNow());
    }
    if (!isOnScreen()) return;

    await dispatch(keepChanges(changes, since));
    for (const entry of selectFamilyQueue(before)) {
      if (entry.progress === 'delivered') await dispatch(removeEntry(entry));
    }
  };

const catchUpOrLeave = (): Thunk => dispatch =>
  dispatch(catchUp()).catch((error: unknown) => {
    if (refusalIn(error)?.code !== 'not_a_member') throw error;
    return dispatch(refreshAccount());
  });

const runRound = (): Thunk => async (dispatch, getState) => {
  const { session, connection } = getState();
  if (!session.token || !connection.nextRound) return;
  dispatch(roundStarted());
  try {
    if (connection.nextRound.withAccount || connection.failuresInARow > 0) {
      await dispatch(refreshAccount());
    }
    // An entry that cannot be sent must not keep the other home's doses from this phone.
    await dispatch(sendQueue()).finally(() => dispatch(catchUpOrLeave()));
    dispatch(serverReached());
  } catch (error) {
    if (!isAxiosError(error)) console.error(error);
    if (getState().session.token === session.token) dispatch(serverMissed());
  }
};

/**
 * Sends the queue and fetches what changed. First load, live updates and reconnects all come this
 * way, and the calls made during one round share the next. It never rejects: a failure puts the
 * app offline, and `useSync` tries again.
 */
export const syncNow =
  ({ withAccount = false } = {}): Thunk =>
  (dispatch, _, { syncLock }) => {
    dispatch(roundRequested({ withAccount }));
    return syncLock.runExclusive(() => dispatch(runRound()));
  };
