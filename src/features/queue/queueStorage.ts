import { readManyJson, writeJson } from '../../shared/device/json.ts';
import type { KeyValueStore } from '../../shared/device/services.ts';
import type { QueueEntry } from './queueSlice.ts';

const keyOf = ({ userId, clientId }: QueueEntry): string => `${userId}/${clientId}`;

export const readQueue = async (store: KeyValueStore, userId: string): Promise<QueueEntry[]> => {
  const keys = (await store.getAllKeys()).filter(key => key.startsWith(`${userId}/`));
  return Object.values(await readManyJson<QueueEntry>(store, keys));
};

export const writeEntry = (store: KeyValueStore, entry: QueueEntry): Promise<void> =>
  writeJson(store, { [keyOf(entry)]: entry });

export const eraseEntry = (store: KeyValueStore, entry: QueueEntry): Promise<void> =>
  store.removeMany([keyOf(entry)]);
