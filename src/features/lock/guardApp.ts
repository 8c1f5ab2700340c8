import type { Thunk } from '../store/store.ts';
import { isBackFromPrompt, locksOnReturn } from './absence.ts';
import { askOwner } from './askOwner.ts';
import { readLockSettings } from './lockSettings.ts';
import {
  biometryChecked,
  cameBack,
  lockRestored,
  lockSettingsChanged,
  lostFocus,
  selectLockSettings,
  wentToBackground,
} from './lockSlice.ts';

const checkBiometry =
  (): Thunk =>
  async (dispatch, _, { lockPrompt }) => {
    dispatch(biometryChecked(await lockPrompt.biometry()));
  };

const welcomeBack =
  (): Thunk<void> =>
  (dispatch, getState, { clock }) => {
    const { absence, asking } = getState().lock;
    const { lockEnabled, lockDelayMin } = selectLockSettings(getState());
    const now = clock.now();
    const locks = absence !== null && lockEnabled && locksOnReturn(absence, lockDelayMin, now);
    dispatch(cameBack({ locks }));
    if (!absence) return;

    dispatch(checkBiometry());
    // Asking again on the way back from a cancelled prompt would keep Sign out forever out of reach.
    const hasJustAsked = asking || isBackFromPrompt(absence, now);
    if (getState().lock.locked && !hasJustAsked) dispatch(askOwner('unlock'));
  };

/** A cold start locks whatever the delay, and so do settings that cannot be read. */
export const restoreLock =
  (): Thunk =>
  async (dispatch, getState, { appState, clock, storage }) => {
    dispatch(checkBiometry());
    const byUser = await readLockSettings(storage.settings).catch(() => null);
    if (byUser) dispatch(lockSettingsChanged(byUser));

    const isSignedIn = getState().session.token !== null;
    const locked = byUser ? selectLockSettings(getState()).lockEnabled : isSignedIn;
    dispatch(lockRestored({ locked }));
    if (!locked) return;

    // The system shows no prompt for an app that is not yet in front, so that one asks on arrival.
    if (appState.current() === 'active') dispatch(askOwner('unlock'));
    else dispatch(wentToBackground(clock.now()));
  };

/** Covers the app when it leaves the front, and locks it when it has been away too long. */
export const watchAbsences =
  (): Thunk<() => void> =>
  (dispatch, _, { appState, clock }) =>
    appState.onChange(status => {
      if (status === 'active') dispatch(welcomeBack());
      else if (status === 'background') dispatch(wentToBackground(clock.now()));
      else dispatch(lostFocus());
    });
