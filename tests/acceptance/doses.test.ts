import { addMedication, doseOf } from '../support/doses.ts';
import { openPhone } from '../support/phone.tsx';
import { gatherRiveras } from '../support/riveras.ts';
import { at } from '../support/time.ts';
import { setUpWorld } from '../support/world.ts';

const world = setUpWorld();

const openLeosMedications = async member => {
  const phone = await openPhone(world, member);
  await phone.openTab('Medications');
  await phone.press('Leo');
  return phone;
};

test('Dose across households', async () => {
  world.clock.set(at('08:10'));
  const { alex, rosa, leo } = await gatherRiveras(world);
  await addMedication(alex, leo, { name: 'Amoxicillin', doseAmount: 250, times: ['08:00'] });
  const alexsPhone = await openLeosMedications(alex);
  const rosasPhone = await openLeosMedications(rosa);
  expect(await alexsPhone.findByText('Due now')).toBeVisible();

  await rosasPhone.press('Log dose of Amoxicillin');
  await rosasPhone.press('Save dose');

  expect(await alexsPhone.findByText('Given')).toBeVisible();
  expect(alexsPhone.queryByText('Due now')).toBeNull();
  await alexsPhone.press('History');
  expect(await alexsPhone.findByRole('button', { name: 'Amoxicillin, 250 mg' })).toHaveTextContent(
    /8:10AM.*Rosa · Alex.s home/,
  );
});

test('Duplicate dose warning', async () => {
  const { alex, sam, leo, changesFor } = await gatherRiveras(world);
  await sam.create('/doses', doseOf(await addMedication(alex, leo), '08:05'));
  const phone = await openLeosMedications(alex);

  await phone.press('Log dose of Amoxicillin');

  expect(await phone.findByText('Dose already logged at 8:05 AM by Sam')).toBeOnTheScreen();
  expect(phone.queryByText('Save dose')).toBeNull();
  expect((await changesFor(sam)).doses).toHaveLength(1);

  await phone.press('Log another dose anyway');

  await phone.findByText('Dose logged');
  expect((await changesFor(sam)).doses).toHaveLength(2);
});

test('Offline dose log', async () => {
  const { alex, sam, leo, changesFor } = await gatherRiveras(world);
  await addMedication(alex, leo);
  const alexsPhone = await openLeosMedications(alex);
  await alexsPhone.press('History');
  const samsPhone = await openLeosMedications(sam);
  samsPhone.device.network.setAirplaneMode(true);

  await samsPhone.press('Log dose of Amoxicillin');
  await samsPhone.press('Save dose');
  await samsPhone.press('History');

  expect(await samsPhone.findByRole('button', { name: 'Amoxicillin, 250 mg' })).toHaveTextContent(
    /Waiting to sync/,
  );
  expect(samsPhone.getByText('Offline – changes will sync')).toBeVisible();

  samsPhone.device.network.setAirplaneMode(false);

  await samsPhone.untilGone(/Waiting to sync|Offline/);
  expect(await alexsPhone.findAllByText('Amoxicillin, 250 mg')).toHaveLength(1);
  expect((await changesFor(alex)).doses).toHaveLength(1);
});
