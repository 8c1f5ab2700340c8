import { clockLagOf, toInstant, type Instant, type IsoInstant } from '@twinporch/domain';

import type { Thunk } from '../store/store.ts';
import { clockLagLearned, selectClockLag } from './connectionSlice.ts';

const LAG_KEY = 'clockLag';

/** The time by the server's clock. Doses from phones that disagree on it could not be compared. */
export const correctedNow =
  (): Thunk<Instant> =>
  (_, getState, { clock }) =>
    clock.now() + selectClockLag(getState());

export const compareClocks =
  (serverTime: IsoInstant, askedAt: Instant): Thunk =>
  async (dispatch, getState, { clock, storage }) => {
    const lag = clockLagOf(toInstant(serverTime), askedAt, clock.now());
    if (lag === selectClockLag(getState())) return;
    dispatch(clockLagLearned(lag));
    // A full disk must not keep the changes that came with this time from the screen.
    await storage.settings.setMany({ [LAG_KEY]: String(lag) }).catch(console.error);
  };

export const restoreClockLag =
  (): Thunk =>
  async (dispatch, _, { storage }) => {
    dispatch(clockLagLearned(Number(await storage.settings.getItem(LAG_KEY)) || 0));
  };
