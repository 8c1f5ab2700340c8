import { readJson, writeJson } from '../../shared/device/json.ts';
import type { KeyValueStore } from '../../shared/device/services.ts';
import type { QueueEntry } from './queueSlice.ts';

const keyOf = ({ userId, clientId }: QueueEntry): string => `${userId}/${clientId}`;

/** An entry that cannot be read stays on disk, and holds up neither the others nor the sign-in. */
export const readQueue = async (store: KeyValueStore, userId: string): Promise<QueueEntry[]> => {
  const keys = (await store.getAllKeys()).filter(key => key.startsWith(`${userId}/`));
  const entries = await Promise.all(
    keys.map(key => readJson<QueueEntry>(store, key).catch(() => null)),
  );
  return entries.filter(entry => entry !== null);
};

export const writeEntry = (store: KeyValueStore, entry: QueueEntry): Promise<void> =>
  writeJson(store, { [keyOf(entry)]: entry });

export const eraseEntry = (store: KeyValueStore, entry: QueueEntry): Promise<void> =>
  store.removeMany([keyOf(entry)]);
