import { waitFor } from '@testing-library/react-native';

import { addMedication } from '../support/doses.ts';
import { launchOn, openPhone, prepareDevice } from '../support/phone.tsx';
import { deliverAt, devicesOf, subjectsTo } from '../support/reminders.ts';
import { gatherRiveras } from '../support/riveras.ts';
import { addTask } from '../support/tasks.ts';
import { isoAt } from '../support/time.ts';
import { setUpWorld } from '../support/world.ts';

const world = setUpWorld();

test('Task completion', async () => {
  const family = await gatherRiveras(world);
  const alexsPhone = await openPhone(world, family.alex);
  const samsPhone = await openPhone(world, family.sam);
  const { push } = samsPhone.device;
  await alexsPhone.openTab('Tasks');
  await samsPhone.openTab('Tasks');
  await addTask(family, {
    title: 'Refill the inhaler',
    dueAt: isoAt('2027-01-08 09:00'),
    reminderOffsetMin: 60,
  });
  await waitFor(async () => expect(await devicesOf(world, family.sam)).toHaveLength(1));

  await deliverAt(world, '2027-01-08 07:59');
  expect(push.shown).toEqual([]);
  await deliverAt(world, '2027-01-08 08:00');
  await waitFor(() => expect(push.shown).toMatchObject([{ text: 'A task is due at 09:00' }]));

  await samsPhone.press('Complete Refill the inhaler');
  expect(await alexsPhone.findByText(/Done by Sam/)).toBeOnTheScreen();
});

test('Email fallback', async () => {
  const { alex, sam, mia } = await gatherRiveras(world);
  await addMedication(alex, mia, { times: ['16:00'] });
  const device = await prepareDevice(world, sam);
  device.push.answer = 'denied';
  const phone = launchOn(device);
  await phone.openTab('Family');

  await deliverAt(world, '16:00');
  await phone.press(/^Notifications/);

  expect(subjectsTo(world, sam)).toEqual(['Medication due for Mia']);
  expect(await phone.findByText('Push off – email only')).toBeOnTheScreen();
  expect(device.push.shown).toEqual([]);
});
