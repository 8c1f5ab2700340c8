import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '@twinporch/domain';

type SessionState = {
  /** False until launch has read the keychain and the cache. */
  restored: boolean;
  token: string | null;
  account: Account | null;
  /** The family on screen. */
  familyId: string | null;
};

const initialState: SessionState = { restored: false, token: null, account: null, familyId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    launchFinished: state => {
      state.restored = true;
    },
    signedIn: (
      state,
      { payload }: PayloadAction<{ token: string; account: Account; familyId: string | null }>,
    ) => ({
      ...state,
      ...payload,
    }),
    accountRefreshed: (state, { payload }: PayloadAction<Account>) => {
      state.account = payload;
    },
    familyChosen: (state, { payload }: PayloadAction<string | null>) => {
      state.familyId = payload;
    },
    signedOut: () => ({ ...initialState, restored: true }),
  },
});

export const { accountRefreshed, familyChosen, launchFinished, signedIn, signedOut } =
  sessionSlice.actions;
