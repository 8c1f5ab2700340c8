import { createFakeStore } from '../../../../dev/standIns/storage.ts';
import { keychainItems, native } from '../../../../tests/support/nativeModules.ts';
import { createTokenKeychain } from './tokenKeychain.ts';

const { resetGenericPasswordForOptions, setGenericPasswordForOptions } = native.RNKeychainManager;

const install = (disk = {}) => createTokenKeychain(createFakeStore(disk, 'settings'));

const hang = () => new Promise(() => {});

afterEach(() => jest.useRealTimers());

test('a kept token is read back after a restart', async () => {
  const disk = {};
  await install(disk).keepToken('token-of-alex');

  expect(await install(disk).readToken()).toBe('token-of-alex');
});

test('the token is never written to plain storage', async () => {
  const disk = {};

  await install(disk).keepToken('token-of-alex');

  expect(JSON.stringify(disk)).not.toContain('token-of-alex');
});

test('the token stays on this phone and is read without a prompt', async () => {
  await install().keepToken('token-of-alex');

  expect(setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    service: 'app.twinporch.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a forgotten token is gone from the keychain', async () => {
  const keychain = install();
  await keychain.keepToken('token-of-alex');

  await keychain.forgetToken();

  expect(keychainItems.size).toBe(0);
});

test('a token that outlived a reinstall is not used', async () => {
  await install().keepToken('token-of-alex');

  expect(await install().readToken()).toBeNull();
});

test('a keychain that refuses the token fails the sign-in', async () => {
  setGenericPasswordForOptions.mockRejectedValueOnce(new Error('I/O error.'));

  await expect(install().keepToken('token-of-alex')).rejects.toThrow('I/O error.');
});

test('behind a hung prompt the next person signs in, and never gets the last one’s token', async () => {
  jest.useFakeTimers();
  const keychain = install();
  await keychain.keepToken('token-of-alex');
  resetGenericPasswordForOptions.mockImplementationOnce(hang);
  setGenericPasswordForOptions.mockImplementationOnce(hang);

  const handOver = keychain.forgetToken().then(() => keychain.keepToken('token-of-sam'));
  await jest.advanceTimersByTimeAsync(6_000);
  await handOver;

  expect(await keychain.readToken()).toBeNull();
});
