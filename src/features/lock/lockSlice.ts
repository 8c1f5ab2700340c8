import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Instant } from '@twinporch/domain';

import type { Biometry, PromptAnswer } from '../../shared/device/lockPrompt.ts';
import { signedOut } from '../session/sessionSlice.ts';
import type { StoreState } from '../store/store.ts';
import type { Absence } from './absence.ts';
import { DEFAULT_LOCK_SETTINGS } from './lockSettings.ts';
import type { LockSettings, LockSettingsByUser } from './lockSettings.ts';

/** Why the last try did not unlock. A prompt is 'stuck' once another is asked for behind it. */
type Setback = Exclude<PromptAnswer, 'passed'> | 'stuck';

type LockState = {
  /** False until launch knows whether to lock. */
  restored: boolean;
  settingsByUser: LockSettingsByUser;
  biometry: Biometry | null;
  locked: boolean;
  /** In the background, or in the app switcher. */
  outOfFocus: boolean;
  absence: Absence | null;
  asking: boolean;
  setback: Setback | null;
};

const initialState: LockState = {
  restored: false,
  settingsByUser: {},
  biometry: null,
  locked: false,
  outOfFocus: false,
  absence: null,
  asking: false,
  setback: null,
};

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    lockRestored: (state, { payload }: PayloadAction<{ locked: boolean }>) => {
      state.restored = true;
      state.locked = payload.locked;
    },
    lockSettingsChanged: (state, { payload }: PayloadAction<LockSettingsByUser>) => {
      state.settingsByUser = payload;
    },
    biometryChecked: (state, { payload }: PayloadAction<Biometry | null>) => {
      state.biometry = payload;
    },
    lostFocus: state => {
      // On iOS the prompt itself takes the focus.
      if (!state.asking) state.outOfFocus = true;
    },
    wentToBackground: (state, { payload }: PayloadAction<Instant>) => {
      state.outOfFocus = true;
      state.absence ??= { since: payload };
    },
    cameBack: (state, { payload }: PayloadAction<{ locks: boolean }>) => {
      state.locked ||= payload.locks;
      state.outOfFocus = false;
      state.absence = null;
    },
    promptOpened: state => {
      state.asking = true;
      state.setback = null;
    },
    promptStuck: state => {
      state.setback = 'stuck';
    },
    promptAnswered: (state, { payload }: PayloadAction<{ answer: PromptAnswer; at: Instant }>) => {
      const { answer, at } = payload;
      const passed = answer === 'passed';
      state.asking = false;
      state.setback = state.locked && !passed ? answer : null;
      if (passed) state.locked = false;
      if (state.absence) state.absence.answer = { at, passed };
    },
  },
  // Whoever comes next proves who they are with a code.
  extraReducers: builder =>
    builder.addCase(signedOut, state => ({
      ...state,
      locked: false,
      asking: false,
      setback: null,
    })),
});

export const {
  biometryChecked,
  cameBack,
  lockRestored,
  lockSettingsChanged,
  lostFocus,
  promptAnswered,
  promptOpened,
  promptStuck,
  wentToBackground,
} = lockSlice.actions;

export const selectLockSettings = ({ lock, session }: StoreState): LockSettings =>
  (session.account && lock.settingsByUser[session.account.user.id]) ?? DEFAULT_LOCK_SETTINGS;

export const selectIsCovered = (state: StoreState): boolean =>
  state.lock.outOfFocus && selectLockSettings(state).lockEnabled;
