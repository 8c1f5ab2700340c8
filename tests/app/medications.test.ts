import { addMedication, doseOf } from '../support/doses.ts';
import { launchOn, openPhone, prepareDevice } from '../support/phone.tsx';
import { gatherRiveras } from '../support/riveras.ts';
import { at } from '../support/time.ts';
import { setUpWorld } from '../support/world.ts';

const world = setUpWorld();

const openMedications = async member => {
  const phone = await openPhone(world, member);
  await phone.openTab('Medications');
  return phone;
};

const treatMia = async () => {
  const family = await gatherRiveras(world);
  return { ...family, medication: await addMedication(family.alex, family.mia) };
};

test("a medication added in the editor shows with today's slots, under the allergies", async () => {
  const phone = await openMedications((await gatherRiveras(world)).alex);
  await phone.press('Add medication');
  await phone.type('Name', 'Prednisolone');
  await phone.type('Dose amount', ',5');
  await phone.press('mL');
  await phone.press('Add time');
  await phone.pick('End date', '2027-01-11');
  await phone.type('Minimum gap', '8');

  await phone.press('Save');

  expect(await phone.findByText('0.5 mL · 8 hours apart · day 1 of 5')).toBeVisible();
  expect(phone.getAllByText(/^(8:00 [AP]M|Due now|Upcoming)$/)).toHaveLength(4);
  expect(phone.getByText('Allergies: peanuts')).toBeVisible();
});

test("a medication added after the day's last slot shows its daily times", async () => {
  const { alex, mia } = await gatherRiveras(world);
  world.clock.set(at('22:00'));
  await addMedication(alex, mia, { times: ['08:00', '20:00'] });

  const phone = await openMedications(alex);

  expect(await phone.findByText('Daily at 8:00 AM and 8:00 PM')).toBeVisible();
});

test('the editor points to a medication of the same name', async () => {
  const phone = await openMedications((await treatMia()).alex);
  await phone.press('Add medication');

  await phone.type('Name', ' amoxicillin');

  expect(await phone.findByText('Mia already has Amoxicillin, 250 mg')).toBeVisible();
});

test('after the trial a medication can be stopped, and is then listed apart', async () => {
  const { alex, familyId } = await treatMia();
  await world.server.database
    .updateTable('families')
    .set({ entitlement: 'expired' })
    .where('id', '=', familyId)
    .execute();
  const phone = await openMedications(alex);
  await phone.press('Amoxicillin');

  await phone.press('Stop medication');
  await phone.press('Yes, stop it');

  expect(await phone.findByText('Stopped or finished · 1')).toBeVisible();
  expect(phone.queryByRole('button', { name: 'Add medication' })).toBeNull();
});

test('a caregiver cannot add or edit, and a medication opens its history', async () => {
  const { alex, rosa, leo } = await gatherRiveras(world);
  await addMedication(alex, leo);
  const phone = await openMedications(rosa);
  expect(phone.queryByRole('button', { name: 'Add medication' })).toBeNull();

  await phone.press('Amoxicillin');

  expect(await phone.findByText('No doses of this medication have been logged yet.')).toBeVisible();
});

test('a dose given at 08:10 and entered at 14:00 turns its slot from missed to given', async () => {
  const { alex, sam, medication } = await treatMia();
  world.clock.set(at('14:00'));
  const phone = await openMedications(alex);
  await phone.findByText('Missed');

  await sam.create('/doses', doseOf(medication, '08:10'));

  expect(await phone.findByText('Given')).toBeVisible();
  expect(phone.getByText('Last given 8:10 AM by Sam')).toBeVisible();
});

test('a return to the app catches up, although the socket is silent', async () => {
  const { alex, sam, medication } = await treatMia();
  const device = await prepareDevice(world, alex);
  device.network.openSocket = () => ({ close: () => {} });
  const phone = launchOn(device);
  await phone.openTab('Medications');
  device.setAppState('background');
  await sam.create('/doses', doseOf(medication, '08:10'));

  device.setAppState('active');

  expect(await phone.findByText('Given')).toBeVisible();
});

test('a dose marked in error stays in history, and its slot is due again', async () => {
  const { alex, sam, medication } = await treatMia();
  await sam.create('/doses', doseOf(medication, '08:05'));
  const phone = await openMedications(alex);
  await phone.press('History');
  await phone.press('Amoxicillin, 250 mg');

  await phone.press('Mark as entered in error');
  await phone.press('Yes, mark it');

  expect(await phone.findByRole('button', { name: 'Entered in error' })).toBeVisible();
  await phone.press('Back');
  expect(await phone.findByText('Due now')).toBeVisible();
});

test("Today's notice of a double dose leads to history, where both doses are marked", async () => {
  const { alex, sam, medication } = await treatMia();
  await sam.create('/doses', doseOf(medication, '08:05'));
  await alex.create('/doses', doseOf(medication, '08:20', { queued: true }));
  const phone = await openPhone(world, alex);
  await phone.findByText('Mia was given Amoxicillin at 8:05 AM by Sam and at 8:20 AM by Alex.');

  await phone.press('See history');

  expect(await phone.findAllByRole('button', { name: 'Possible double dose' })).toHaveLength(2);
});

test("one medication's history is paged back to its first dose, and shared as text", async () => {
  const { alex, sam, mia, medication } = await treatMia();
  await sam.create('/doses', doseOf(medication, '2025-03-01 08:00', { note: 'with juice' }));
  await alex.create('/doses', doseOf(medication, '08:05'));
  await alex.create(
    '/doses',
    doseOf(await addMedication(alex, mia, { name: 'Ibuprofen' }), '08:30'),
  );
  const phone = await openMedications(alex);
  await phone.press('History');
  await phone.press('Amoxicillin');
  await phone.findByText('This is the whole history.');

  await phone.press('Share history');

  expect(phone.device.handedOver.shared[0].split('\n')).toEqual([
    'Dose history for Mia',
    'Amoxicillin only',
    'Allergies: peanuts',
    'Times are in New York time',
    '',
    'Thursday, Jan 7, 2027',
    "8:05 AM: Amoxicillin, 250 mg, by Alex (Alex's home)",
    '',
    'Saturday, Mar 1, 2025',
    "8:00 AM: Amoxicillin, 250 mg, by Sam (Sam's home) · Note: with juice",
  ]);
});
