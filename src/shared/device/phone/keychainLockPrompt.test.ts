import { Linking, Platform } from 'react-native';

import { keychainItems, native } from '../../../../tests/support/nativeModules.ts';
import { keychainLockPrompt } from './keychainLockPrompt.ts';

const keychain = native.RNKeychainManager;

const ask = (proof = 'biometry') => keychainLockPrompt.ask('Unlock Twinporch', proof);

test('the prompt is the read of an item that the system guards', async () => {
  await ask();

  expect(keychain.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    service: 'app.twinporch.lock',
    accessControl: 'BiometryAnyOrDevicePasscode',
    accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
    storage: 'KeystoreAESGCM',
    authenticationPrompt: { title: 'Unlock Twinporch' },
  });
  expect(keychain.getGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    service: 'app.twinporch.lock',
    authenticationPrompt: { title: 'Unlock Twinporch' },
  });
});

test('asking for the passcode skips biometrics', async () => {
  await ask('passcode');

  expect(keychain.setGenericPasswordForOptions.mock.lastCall[0].accessControl).toBe(
    'DevicePasscode',
  );
});

test('an item that is missing at the read is no unlock', async () => {
  keychain.getGenericPasswordForOptions.mockResolvedValueOnce(false);

  expect(await ask()).toBe('failed');
});

test('the prompt still works after the system has dropped the item', async () => {
  await ask();
  keychainItems.clear();

  expect(await ask()).toBe('passed');
});

test.each([
  ['read, as on iOS', 'getGenericPasswordForOptions'],
  ['write, as on Android', 'setGenericPasswordForOptions'],
])('a prompt cancelled at the %s, has failed', async (_, call) => {
  keychain[call].mockRejectedValueOnce({ code: 'E_AUTH_CANCELED' });

  expect(await ask()).toBe('failed');
});

test('a phone without a passcode says so', async () => {
  keychain.isPasscodeAuthAvailable.mockResolvedValueOnce(false);

  expect(await ask()).toBe('noPasscode');
});

test.each([
  ['FaceID', 'faceId'],
  ['TouchID', 'touchId'],
  ['Fingerprint', 'fingerprint'],
  ['Iris', 'face'],
  [null, null],
])('an enrolment of %s is reported as %s', async (type, biometry) => {
  keychain.getSupportedBiometryType.mockResolvedValueOnce(type);

  expect(await keychainLockPrompt.biometry()).toBe(biometry);
});

test('its settings are the app’s own page on iOS, and Security on Android', () => {
  keychainLockPrompt.openSettings();

  expect(
    Platform.select({ ios: Linking.openSettings, android: Linking.sendIntent }),
  ).toHaveBeenCalled();
});
