import { inviteTokenIn } from '@twinporch/domain';

import { readJson, writeJson } from '../../shared/device/json.ts';
import { enterFamily } from '../session/chooseFamily.ts';
import { inviteHeld } from '../session/sessionSlice.ts';
import type { Thunk } from '../store/store.ts';

const INVITE_KEY = 'invite';

/** The token waits on disk, because the app may be ended while the person fetches a sign-in code. */
export const holdInvite =
  (token: string): Thunk =>
  async (dispatch, _, { storage }) => {
    dispatch(inviteHeld(token));
    await writeJson(storage.settings, { [INVITE_KEY]: token });
  };

export const dropInvite =
  (): Thunk =>
  async (dispatch, _, { storage }) => {
    dispatch(inviteHeld(null));
    await storage.settings.removeMany([INVITE_KEY]);
  };

export const followInviteInto =
  (familyId: string): Thunk =>
  async dispatch => {
    await dispatch(enterFamily(familyId));
    await dispatch(dropInvite());
  };

const holdInviteFromLaunch =
  (): Thunk =>
  async (dispatch, _, { links, storage }) => {
    const opened = inviteTokenIn((await links.initialUrl()) ?? '');
    const token = opened ?? (await readJson<string>(storage.settings, INVITE_KEY));
    if (token) await dispatch(holdInvite(token));
  };

export const listenForInvites =
  (): Thunk<() => void> =>
  (dispatch, _, { links }) => {
    dispatch(holdInviteFromLaunch());
    return links.onOpen(url => {
      const token = inviteTokenIn(url);
      if (token) dispatch(holdInvite(token));
    });
  };
