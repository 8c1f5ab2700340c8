import type { Thunk } from '../store/store.ts';
import { askOwner } from './askOwner.ts';
import { saveLockSettings, type LockSettings } from './lockSettings.ts';
import { lockSettingsChanged, selectLockSettings } from './lockSlice.ts';

const changeSettings =
  (change: Partial<LockSettings>): Thunk =>
  async (dispatch, getState, { storage }) => {
    const state = getState();
    if (!state.session.account) return;
    const byUser = {
      ...state.lock.settingsByUser,
      [state.session.account.user.id]: { ...selectLockSettings(state), ...change },
    };
    await saveLockSettings(storage.settings, byUser);
    dispatch(lockSettingsChanged(byUser));
  };

export const setLockDelay = (lockDelayMin: number): Thunk => changeSettings({ lockDelayMin });

/** Asks for the prompt first, and says whether the lock was switched. */
export const switchLock =
  (lockEnabled: boolean): Thunk<Promise<boolean>> =>
  async dispatch => {
    const answer = await dispatch(askOwner(lockEnabled ? 'turnOn' : 'turnOff'));
    // A lock that can no longer prompt would ask for a new sign-in on every return.
    const allowed = answer === 'passed' || (answer === 'noPasscode' && !lockEnabled);
    if (allowed) await dispatch(changeSettings({ lockEnabled }));
    return allowed;
  };
