import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { familyChosen, signedOut } from '../session/sessionSlice.ts';

type ConnectionState = {
  failuresInARow: number;
  /** False from a launch, a return or a change of family until a sync begun since has finished. */
  isCaughtUp: boolean;
  /** What to add to this phone's clock to get the server's. */
  clockLag: number;
  /** What has been asked for since the last round of sync began. */
  nextRound: { withAccount: boolean } | null;
};

const initialState: ConnectionState = {
  failuresInARow: 0,
  isCaughtUp: false,
  clockLag: 0,
  nextRound: null,
};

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
      if (!state.nextRound) state.isCaughtUp = true;
    },
    serverMissed: state => {
      state.failuresInARow += 1;
    },
    fellBehind: state => {
      state.isCaughtUp = false;
    },
    clockLagLearned: (state, { payload }: PayloadAction<number>) => {
      state.clockLag = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(familyChosen, state => ({ ...state, isCaughtUp: false }));
    builder.addCase(signedOut, () => initialState);
  },
  selectors: {
    selectClockLag: state => state.clockLag,
    selectIsCaughtUp: state => state.isCaughtUp,
    selectIsOffline: state => state.failuresInARow > 0,
  },
});

export const {
  clockLagLearned,
  fellBehind,
  roundRequested,
  roundStarted,
  serverMissed,
  serverReached,
} = connectionSlice.actions;
export const { selectClockLag, selectIsCaughtUp, selectIsOffline } = connectionSlice.selectors;
