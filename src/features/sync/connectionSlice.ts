import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from '../session/sessionSlice.ts';

type ConnectionState = {
  failuresInARow: number;
  /** What has been asked for since the last round of sync began. */
  nextRound: { withAccount: boolean } | null;
};

const initialState: ConnectionState = { failuresInARow: 0, nextRound: null };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    roundRequested: (state, { payload }: PayloadAction<{ withAccount: boolean }>) => {
      if (!state.nextRound?.withAccount) state.nextRound = payload;
    },
    roundStarted: state => {
      state.nextRound = null;
    },
    serverReached: state => {
      state.failuresInARow = 0;
    },
    serverMissed: state => {
      state.failuresInARow += 1;
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, () => initialState);
  },
  selectors: {
    selectIsOffline: state => state.failuresInARow > 0,
  },
});

export const { roundRequested, roundStarted, serverMissed, serverReached } =
  connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;
