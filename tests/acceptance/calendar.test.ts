import { addAlexsWeekend, openCalendar } from '../support/calendar.ts';
import { gatherRiveras } from '../support/riveras.ts';
import { setUpWorld } from '../support/world.ts';

const world = setUpWorld();

test('Real-time calendar update', async () => {
  const { alex, sam } = await gatherRiveras(world);
  const samsPhone = await openCalendar(world, sam);
  const alexsPhone = await openCalendar(world, alex);

  await alexsPhone.press('Add event');
  await alexsPhone.press('School');
  await alexsPhone.type('Title', 'Science fair');
  await alexsPhone.press('Save');

  expect(await samsPhone.findByText('Science fair')).toBeVisible();
  expect(await alexsPhone.findByText('Science fair')).toBeVisible();
});

test('Custody overlap blocked', async () => {
  const riveras = await gatherRiveras(world);
  const weekend = await addAlexsWeekend(riveras);
  const phone = await openCalendar(world, riveras.sam);

  await phone.press('Add event');
  await phone.press('Custody');
  await phone.press('Mia');
  await phone.pick('From', '2027-01-09');
  await phone.pick('Transfer time', '10:00');
  expect(await phone.findByLabelText('To, Mon, Jan 11')).toBeVisible();
  expect(await phone.findByLabelText('Ends at, 10:00 AM')).toBeVisible();
  await phone.press('Save');

  expect(await phone.findByText('Not saved. Overlaps custody block with Alex.')).toBeOnTheScreen();
  expect(
    phone.getByText('Mia is with Alex from Fri, Jan 8, 5:00 PM to Sun, Jan 10, 5:00 PM.'),
  ).toBeVisible();
  expect((await riveras.changesFor(riveras.alex)).events).toEqual([weekend]);
});
