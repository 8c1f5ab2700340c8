import { authoriseRequests } from '../../src/features/session/authorise.ts';
import { launch } from '../../src/features/session/signInAndOut.ts';
import { createStore } from '../../src/features/store/store.ts';

/** Starts the app's store on a device, without screens, the socket or timed retries. */
export const launchStoreOn = async device => {
  const store = createStore(device);
  store.dispatch(authoriseRequests());
  await store.dispatch(launch());
  return store;
};
