import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account, FamilySummary } from '@twinporch/domain';

type SessionState = {
  /** False until launch has read the keychain and the cache. */
  restored: boolean;
  token: string | null;
  account: Account | null;
  /** The family on screen. */
  familyId: string | null;
  /** The token of an invite that waits for an answer. It outlasts signing in and out. */
  inviteToken: string | null;
};

const NO_FAMILIES: FamilySummary[] = [];

const initialState: SessionState = {
  restored: false,
  token: null,
  account: null,
  familyId: null,
  inviteToken: null,
};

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
    inviteHeld: (state, { payload }: PayloadAction<string | null>) => {
      state.inviteToken = payload;
    },
    signedOut: ({ inviteToken }) => ({ ...initialState, restored: true, inviteToken }),
  },
  selectors: {
    selectMyFamilies: state => state.account?.families ?? NO_FAMILIES,
  },
});

export const { accountRefreshed, familyChosen, inviteHeld, launchFinished, signedIn, signedOut } =
  sessionSlice.actions;
export const { selectMyFamilies } = sessionSlice.selectors;
