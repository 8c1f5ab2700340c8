import type { Keychain, KeyValueStore } from '../../src/shared/device/services.ts';

/** Keeps its values in `disk`: a plain object, or a browser tab's `sessionStorage`. */
export const createFakeStore = (disk: Record<string, string>, name: string): KeyValueStore => {
  const prefix = `${name}:`;
  const read = (key: string): string | null => disk[prefix + key] ?? null;
  const remove = (keys: string[]): void => keys.forEach(key => delete disk[prefix + key]);
  const allKeys = (): string[] =>
    Object.keys(disk)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));

  return {
    getItem: async key => read(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, read(key)])),
    getAllKeys: async () => allKeys(),
    setMany: async entries => {
      for (const [key, value] of Object.entries(entries)) disk[prefix + key] = value;
    },
    removeMany: async keys => remove(keys),
    clear: async () => remove(allKeys()),
  };
};

export const createFakeKeychain = (disk: Record<string, string>): Keychain => {
  const store = createFakeStore(disk, 'keychain');
  return {
    readToken: () => store.getItem('token'),
    keepToken: token => store.setMany({ token }),
    forgetToken: store.clear,
  };
};
