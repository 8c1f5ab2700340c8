import { fireEvent } from '@testing-library/react-native';

import { createFakeClock } from '../../dev/standIns/clock.ts';
import { dropRequest } from '../../dev/standIns/network.ts';
import { addMedication, AMOXICILLIN, doseOf } from '../support/doses.ts';
import { launchOn, openPhone } from '../support/phone.tsx';
import { gatherRiveras } from '../support/riveras.ts';
import { at, isoAt } from '../support/time.ts';
import { setUpWorld } from '../support/world.ts';

const world = setUpWorld();

/** Rosa has the Log dose sheet open for Leo's medication. */
const openSheet = async (fields = {}, earlierTimes = []) => {
  const family = await gatherRiveras(world);
  const { alex, sam, rosa, leo, changesFor } = family;
  const medication = await addMedication(alex, leo, fields);
  for (const time of earlierTimes) await sam.create('/doses', doseOf(medication, time));
  const phone = await openPhone(world, rosa);
  await phone.openTab('Medications');
  await phone.press('Log dose of Amoxicillin');
  await phone.findByText('Log Amoxicillin');
  return { ...family, medication, phone, savedDoses: async () => (await changesFor(alex)).doses };
};

const save = async phone => {
  await phone.press('Save dose');
  await phone.untilGone('Log Amoxicillin');
};

test('three quick taps on Save log one dose, at the time of the tap', async () => {
  const { phone, savedDoses } = await openSheet();
  world.clock.set(at('09:20'));
  await phone.findByText('Today, 9:20 AM');

  const button = phone.getByRole('button', { name: 'Save dose' });
  for (let tap = 0; tap < 3; tap += 1) fireEvent.press(button);

  await phone.findByText('Dose logged');
  expect(await savedDoses()).toMatchObject([{ givenAt: isoAt('09:20') }]);
});

test("another home's dose warns in the open sheet, and a tap under way does nothing", async () => {
  const { phone, sam, medication } = await openSheet();

  await sam.create('/doses', doseOf(medication, '08:05'));

  const name = /^(Cancel|Log another dose anyway)$/;
  expect(await phone.findAllByRole('button', { name, disabled: true })).toHaveLength(2);
  expect(phone.getByText(/^250 mg, 55 minutes ago, at Sam.s home/)).toBeOnTheScreen();
});

test('a dose that only the server knows of warns after Save, and can be confirmed', async () => {
  const { phone, sam, medication, savedDoses } = await openSheet();
  phone.device.network.interfere(/changes/, dropRequest);
  const first = await sam.create('/doses', doseOf(medication, '08:55'));

  await phone.press('Save dose');

  await phone.findByText('Dose already logged at 8:55 AM by Sam');
  expect(await savedDoses()).toEqual([first]);
  await phone.press('Log another dose anyway');
  await phone.untilGone('Log Amoxicillin');
  expect(await savedDoses()).toContainEqual(
    expect.objectContaining({ confirmedDoseIds: [first.id] }),
  );
});

test('the warning follows the time as it is changed', async () => {
  const { phone } = await openSheet({ times: ['14:00'] }, ['02:00']);

  await phone.pick('Given at', '06:00');

  expect(await phone.findByText('Dose already logged at 2:00 AM by Sam')).toBeOnTheScreen();
  expect(phone.getByText(/The next dose is due at 2:00 PM/)).toBeOnTheScreen();
});

test('the warning names no next dose that would be too close as well', async () => {
  const { phone } = await openSheet({ times: ['11:00'] }, ['08:30']);

  expect(phone.getByText(/^250 mg, 30 minutes ago/)).not.toHaveTextContent(/next dose/);
});

test('passing the daily maximum or the usual amount warns', async () => {
  const { phone } = await openSheet({ maxDosesPerDay: 2 }, ['2027-01-06 14:00', '02:00']);

  await phone.type('Amount', '250,5');

  expect(await phone.findByText('250.5 mg is more than the usual dose')).toBeOnTheScreen();
  expect(phone.getByText('This would make 3 doses in 24 hours')).toBeOnTheScreen();
});

test('a change of unit in another home warns, and leaves the typed amount in its unit', async () => {
  const { phone, sam, medication } = await openSheet();

  await sam.put(`/medications/${medication.id}`, {
    ...AMOXICILLIN,
    doseAmount: 0.5,
    doseUnit: 'ml',
  });

  expect(await phone.findByText('It is now Amoxicillin, 0.5 mL.')).toBeOnTheScreen();
  expect(phone.getByText('mg')).toBeOnTheScreen();
});

test('23:30 picked at 00:20 is saved on the day before', async () => {
  world.clock.set(at('00:20'));
  const { phone, savedDoses } = await openSheet({ times: ['23:30'] });

  await phone.pick('Given at', '23:30');
  await phone.findByText('Yesterday, 11:30 PM');
  await save(phone);

  expect(await savedDoses()).toMatchObject([{ givenAt: isoAt('2027-01-06 23:30') }]);
});

test('a time in the future is refused until its day is changed', async () => {
  const { phone, savedDoses } = await openSheet();
  await phone.pick('Given at', '14:00');
  await phone.findByText('Choose a time that has already passed');

  await phone.press('Save dose');
  await phone.findByText(/^Not saved yet/);
  await phone.press('Yesterday');
  await save(phone);

  expect(await savedDoses()).toMatchObject([{ givenAt: isoAt('2027-01-06 14:00') }]);
});

test('started again offline, the sheet counts the queued dose and says when it last synced', async () => {
  const { phone } = await openSheet();
  phone.device.network.setAirplaneMode(true);
  await save(phone);
  phone.quit();
  world.clock.set(at('10:00'));

  const restarted = launchOn(phone.device);
  await restarted.openTab('Medications');
  await restarted.press('Log dose of Amoxicillin');

  expect(await restarted.findByText('Dose already logged at 9:00 AM by Rosa')).toBeOnTheScreen();
  expect(await restarted.findByText('This phone last synced at 9:00 AM')).toBeOnTheScreen();
});

test('back from the background, the sheet says that it is checking until it has caught up', async () => {
  const { phone } = await openSheet();
  await phone.untilGone(/^Checking whether/);
  let letThrough;
  const held = new Promise(resolve => (letThrough = resolve));
  phone.device.network.interfere(/changes/, (_, send) => held.then(send));

  phone.device.setAppState('background');
  phone.device.setAppState('active');

  expect(await phone.findByText(/^Checking whether another home/)).toBeOnTheScreen();
  letThrough();
  await phone.untilGone(/^Checking whether/);
});

test('a phone whose clock is five hours slow still warns of a dose just given', async () => {
  const { phone } = await openSheet({}, ['08:55']);
  phone.quit();

  const slowPhone = launchOn({ ...phone.device, clock: createFakeClock(at('04:00')) });
  await slowPhone.press('Log dose');

  expect(await slowPhone.findByText('Dose already logged at 8:55 AM by Sam')).toBeOnTheScreen();
  expect(slowPhone.getByText('Today, 9:00 AM')).toBeOnTheScreen();
});

test('a session that ends while the sheet is open leads to Sign in, with the dose kept', async () => {
  const { phone, rosa } = await openSheet();
  await world.server.database.deleteFrom('sessions').where('userId', '=', rosa.id).execute();

  await phone.press('Save dose');

  expect(await phone.findByText('Send code')).toBeVisible();
  expect(await phone.device.storage.queue.getAllKeys()).toHaveLength(1);
});

test('a queued dose that is refused stays visible with the reason', async () => {
  const { phone, alex, rosa, familyId } = await openSheet();
  phone.device.network.setAirplaneMode(true);
  await save(phone);
  await alex.delete(`/families/${familyId}/members/${rosa.id}`);

  phone.device.network.setAirplaneMode(false);

  expect(
    await phone.findByText(
      /^Amoxicillin, 250 mg, given 9:00 AM. This medication is no longer shared with you/,
    ),
  ).toBeOnTheScreen();
});
