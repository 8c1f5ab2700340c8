import { createSelector } from '@reduxjs/toolkit';

import { selectFamilyId, selectMe } from '../records/selectors.ts';
import type { StoreState, Thunk } from '../store/store.ts';
import { entryRemoved, entrySaved, type QueuedWrite, type QueueEntry } from './queueSlice.ts';
import { eraseEntry, readQueue, writeEntry } from './queueStorage.ts';

/** The entries of the family on screen, oldest first. */
export const selectFamilyQueue = createSelector(
  [(state: StoreState) => state.queue, (state: StoreState) => state.session.familyId],
  (queue, familyId): QueueEntry[] => queue.filter(entry => entry.familyId === familyId),
);

export const newEntry = (state: StoreState, clientId: string, write: QueuedWrite): QueueEntry => ({
  ...write,
  clientId,
  userId: selectMe(state).userId,
  familyId: selectFamilyId(state),
  position: (state.queue.at(-1)?.position ?? 0) + 1,
  progress: 'waiting',
});

/** Puts an entry that is on disk into the store, unless its user has signed out meanwhile. */
export const showEntry =
  (entry: QueueEntry): Thunk<void> =>
  (dispatch, getState) => {
    if (getState().session.account?.user.id === entry.userId) dispatch(entrySaved(entry));
  };

/** The disk comes first: the app shows nothing as saved that a restart would lose. */
export const saveEntry =
  (entry: QueueEntry): Thunk =>
  async (dispatch, _, { storage }) => {
    await writeEntry(storage.queue, entry);
    dispatch(showEntry(entry));
  };

export const removeEntry =
  (entry: QueueEntry): Thunk =>
  async (dispatch, _, { storage }) => {
    await eraseEntry(storage.queue, entry);
    dispatch(entryRemoved(entry));
  };

/** For a deleted account, whose entries can never be sent. */
export const clearQueue =
  (userId: string): Thunk =>
  async (dispatch, _, { storage }) => {
    for (const entry of await readQueue(storage.queue, userId)) await dispatch(removeEntry(entry));
  };
