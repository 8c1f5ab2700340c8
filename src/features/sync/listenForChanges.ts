import { forgetSession } from '../session/signInAndOut.ts';
import type { Thunk } from '../store/store.ts';
import { fellBehind, serverMissed } from './connectionSlice.ts';
import { openLiveLink } from './liveLink.ts';
import { syncNow } from './syncNow.ts';

/** Syncs whenever the server, the network or a return to the app gives reason to. */
export const listenForChanges =
  (token: string): Thunk<() => void> =>
  (dispatch, _, { appState, network, push }) => {
    const link = openLiveLink({
      openSocket: network.openSocket,
      token,
      onUpOrDown: () => dispatch(syncNow({ withAccount: true })),
      onSessionEnded: () => dispatch(forgetSession()),
      onMessage: message => {
        if (message.type === 'pong') return;
        if (message.type === 'push') push.show(message.push);
        else dispatch(syncNow({ withAccount: message.type === 'family.changed' }));
      },
    });

    // The old socket may be dead without having closed, so do not wait for its heartbeat.
    const startAfresh = (): void => {
      link.reconnect();
      dispatch(fellBehind());
      dispatch(syncNow());
    };
    const stopWatchingNetwork = network.onConnectedChange(isConnected => {
      if (isConnected) startAfresh();
      else dispatch(serverMissed());
    });
    const stopWatchingAppState = appState.onChange(status => {
      if (status === 'active') startAfresh();
    });

    return () => {
      stopWatchingNetwork();
      stopWatchingAppState();
      link.close();
    };
  };
