import { readJson, writeJson } from '../../shared/device/json.ts';
import type { Thunk } from '../store/store.ts';
import { permissionRead } from './pushSlice.ts';

const ASKED_KEY = 'askedForPush';

export const readPushPermission =
  (): Thunk =>
  async (dispatch, _, { push }) => {
    dispatch(permissionRead(await push.permission()));
  };

/** The app remembers having asked, because Android does not say whether it has. */
export const askForPushOnce =
  (): Thunk =>
  async (dispatch, _, { push, storage }) => {
    const hasAsked = await readJson<boolean>(storage.settings, ASKED_KEY);
    if (hasAsked && (await push.permission()) !== 'unasked') return;

    await writeJson(storage.settings, { [ASKED_KEY]: true });
    await push.register();
    await dispatch(readPushPermission());
  };
