import { SESSION_ENDED_CLOSE_CODE, type LiveMessage } from '@twinporch/domain';

import { waitAfter } from './backoff.ts';

const HEARTBEAT_MS = 15_000;
const PATIENCE_MS = 8_000;

type LiveLinkOptions = {
  openSocket: () => WebSocket;
  token: string;
  /** The link came up or went down. Either way the phone may have missed something. */
  onUpOrDown: () => void;
  onMessage: (message: LiveMessage) => void;
  onSessionEnded: () => void;
};

type LiveLink = { reconnect: () => void; close: () => void };

/** Keeps a socket to `/live` open, and replaces one that closes or stops answering. */
export const openLiveLink = (options: LiveLinkOptions): LiveLink => {
  let socket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout>;
  let isUp = false;
  let failures = 0;

  /** The link waits for one thing at a time: an answer, the next heartbeat or the next attempt. */
  const waitThen = (ms: number, next: () => void): void => {
    clearTimeout(timer);
    timer = setTimeout(next, ms);
  };

  const close = (): void => {
    clearTimeout(timer);
    isUp = false;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  };

  const giveUpAndRetry = (): void => {
    // Also after a failed attempt, so that a phone whose network blocks sockets still catches up.
    options.onUpOrDown();
    close();
    failures += 1;
    waitThen(waitAfter(failures), connect);
  };

  const ask = (message: object): void => {
    socket?.send(JSON.stringify(message));
    waitThen(PATIENCE_MS, giveUpAndRetry);
  };

  const hear = (message: LiveMessage): void => {
    waitThen(HEARTBEAT_MS, () => ask({ type: 'ping' }));
    failures = 0;
    if (!isUp) options.onUpOrDown();
    isUp = true;
    options.onMessage(message);
  };

  const connect = (): void => {
    close();
    socket = options.openSocket();
    socket.onopen = () => ask({ token: options.token });
    socket.onmessage = ({ data }) => hear(JSON.parse(data));
    // Every error is followed by a close.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      if (code !== SESSION_ENDED_CLOSE_CODE) return giveUpAndRetry();
      close();
      options.onSessionEnded();
    };
    waitThen(PATIENCE_MS, giveUpAndRetry);
  };

  connect();
  return { reconnect: connect, close };
};
