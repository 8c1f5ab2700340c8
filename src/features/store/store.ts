import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import type { Services } from '../../shared/device/services.ts';
import { lockSlice } from '../lock/lockSlice.ts';
import { pushSlice } from '../push/pushSlice.ts';
import { queueSlice } from '../queue/queueSlice.ts';
import { recordsSlice } from '../records/recordsSlice.ts';
import { sessionSlice } from '../session/sessionSlice.ts';
import { connectionSlice } from '../sync/connectionSlice.ts';

const reducer = combineSlices(
  connectionSlice,
  lockSlice,
  pushSlice,
  queueSlice,
  recordsSlice,
  sessionSlice,
);

export type StoreState = ReturnType<typeof reducer>;

/** What a thunk works with. */
type Tools = Services & {
  /** Held for a round of talk with the server. */
  syncLock: Mutex;
  /** Held while the cache on disk and the records in memory change together. */
  cacheLock: Mutex;
};

export type Thunk<Result = Promise<void>> = ThunkAction<Result, StoreState, Tools, UnknownAction>;

export const createStore = (services: Services) => {
  const extraArgument: Tools = { ...services, syncLock: new Mutex(), cacheLock: new Mutex() };
  return configureStore({
    reducer,
    devTools: false,
    // Both checks walk every record on every action.
    middleware: defaults =>
      defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
  });
};

export type Store = ReturnType<typeof createStore>;
