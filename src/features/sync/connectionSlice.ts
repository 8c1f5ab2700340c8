import { createSlice } from '@reduxjs/toolkit';

import { signedOut } from '../session/sessionSlice.ts';

const initialState = { failuresInARow: 0 };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    serverReached: () => initialState,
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

export const { serverMissed, serverReached } = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;
