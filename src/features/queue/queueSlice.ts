import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sortedBy, type Dose } from '@twinporch/domain';

import type { TaskStatusWrite } from '../api/tasks.ts';
import { signedOut } from '../session/sessionSlice.ts';

/** A queued dose has its `clientId` for an id, until the server gives it one. */
export type QueuedWrite = { kind: 'dose'; dose: Dose } | ({ kind: 'taskStatus' } & TaskStatusWrite);

export type QueueEntry = QueuedWrite & {
  clientId: string;
  userId: string;
  familyId: string;
  /** Entries are sent in this order. */
  position: number;
  /** A delivered entry stays until a catch-up has brought its record, so that it never blinks out. */
  progress: 'waiting' | 'delivered' | 'refused';
  /** Why the server refused it. */
  reason?: string;
};

const initialState: QueueEntry[] = [];

const others = (entries: QueueEntry[], { clientId }: QueueEntry): QueueEntry[] =>
  entries.filter(entry => entry.clientId !== clientId);

/** The signed-in user's entries, in all their families. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    queueRestored: (_, { payload }: PayloadAction<QueueEntry[]>) =>
      sortedBy(payload, entry => entry.position),
    entrySaved: (entries, { payload }: PayloadAction<QueueEntry>) =>
      sortedBy([...others(entries, payload), payload], entry => entry.position),
    entryRemoved: (entries, { payload }: PayloadAction<QueueEntry>) => others(entries, payload),
  },
  extraReducers: builder => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { entryRemoved, entrySaved, queueRestored } = queueSlice.actions;
