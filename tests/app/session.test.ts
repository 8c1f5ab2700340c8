import { failWith } from '../../dev/standIns/network.ts';
import { launchOn, openPhone } from '../support/phone.tsx';
import { gatherRiveras } from '../support/riveras.ts';
import { freshEmail, setUpWorld } from '../support/world.ts';

const world = setUpWorld();

const askForCode = async email => {
  const phone = await openPhone(world);
  await phone.type('Email', email);
  await phone.press('Send code');
  return phone;
};

/** Alex's device after one launch, so that its cache is full. */
const usedDevice = async () => {
  const { alex } = await gatherRiveras(world);
  const phone = await openPhone(world, alex);
  await phone.findByText('Medications');
  phone.quit();
  return phone.device;
};

test('a mistyped address gets a message and stays in the field', async () => {
  const phone = await askForCode('alex@example');

  expect(await phone.findByText('Enter an email address, like you@example.com')).toBeVisible();
  expect(phone.getByLabelText('Email')).toHaveDisplayValue('alex@example');
});

test('a wrong code shows the reason and stays on Sign in', async () => {
  const email = freshEmail();
  const phone = await askForCode(email);
  await phone.findByText('Check your email');

  await phone.type('6-digit code', world.codeFor(email) === '000000' ? '000001' : '000000');

  expect(await phone.findByText(/That code is not right/)).toBeVisible();
});

test('the app starts from its cache with no network', async () => {
  const device = await usedDevice();
  device.network.setAirplaneMode(true);

  const phone = launchOn(device);

  expect(await phone.findByText('Offline – changes will sync')).toBeVisible();
});

test('a 5xx never signs anyone out', async () => {
  const device = await usedDevice();
  device.network.interfere(/./, failWith(503));

  await launchOn(device).findByText('Offline – changes will sync');

  expect(await device.keychain.readToken()).not.toBeNull();
});

test('the app finds its way back once the server recovers', async () => {
  const device = await usedDevice();
  const recover = device.network.interfere(/./, failWith(503));
  const phone = launchOn(device);
  await phone.findByText('Offline – changes will sync');

  recover();

  await phone.untilGone('Offline – changes will sync');
});

test('an expired session goes to Sign in and wipes the cache', async () => {
  const device = await usedDevice();
  await world.server.database.deleteFrom('sessions').execute();

  await launchOn(device).findByText('Send code');

  expect(await device.storage.cache.getAllKeys()).toEqual([]);
});

test('a token that outlived a reinstall does not sign anyone in', async () => {
  const device = await usedDevice();
  await device.storage.cache.clear();

  expect(await launchOn(device).findByText('Send code')).toBeVisible();
});
