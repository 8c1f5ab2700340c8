import { distinct } from '@twinporch/domain';

import type { KeyValueStore } from './services.ts';

export type TextStore = Pick<KeyValueStore, 'getItem' | 'getMany' | 'setMany'>;

export const readJson = async <Value>(store: TextStore, key: string): Promise<Value | null> =>
  JSON.parse((await store.getItem(key)) ?? 'null');

/** Keys without a value are left out. */
export const readManyJson = async <Value>(
  store: TextStore,
  keys: string[],
): Promise<Record<string, Value>> => {
  const entries = Object.entries(keys.length > 0 ? await store.getMany(distinct(keys)) : {});
  return Object.fromEntries(
    entries.flatMap(([key, text]) => (text ? [[key, JSON.parse(text)]] : [])),
  );
};

export const writeJson = (store: TextStore, values: Record<string, unknown>): Promise<void> =>
  store.setMany(
    Object.fromEntries(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)])),
  );
