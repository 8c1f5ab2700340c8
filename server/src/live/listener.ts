import pg from 'pg';

import { CHANNEL, type Broadcast } from './broadcast.ts';

const RETRY_MS = 500;
const PATIENCE_MS = 10_000;

type Handlers = {
  onBroadcast: (news: Broadcast) => void;
  /** The connection broke and is back. Broadcasts in between were missed. */
  onResumed: () => void;
  onError: (error: unknown) => void;
};

/** Listens on a connection of its own, and reconnects until the returned function is called. */
export const listenForBroadcasts = async (
  url: string,
  { onBroadcast, onResumed, onError }: Handlers,
): Promise<() => Promise<void>> => {
  let client: pg.Client;
  let retry: ReturnType<typeof setTimeout>;

  const listenAgainSoon = (): void => {
    retry = setTimeout(() => listen().then(onResumed, onError), RETRY_MS);
  };

  // During a key rotation a push may be sealed with a key that this process lacks.
  const hear = ({ payload }: pg.Notification): void => {
    try {
      if (payload) onBroadcast(JSON.parse(payload));
    } catch (error) {
      onError(error);
    }
  };

  const listen = async (): Promise<void> => {
    client = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: PATIENCE_MS,
      keepAlive: true,
      // Left alone, the system first probes a silent connection after two hours.
      keepAliveInitialDelayMillis: PATIENCE_MS,
    });
    client.on('error', onError);
    client.once('end', listenAgainSoon);
    client.on('notification', hear);
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  };

  await listen();
  return async () => {
    clearTimeout(retry);
    await client.off('end', listenAgainSoon).end();
  };
};
