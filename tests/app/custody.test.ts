import { addAlexsWeekend, addEvent, openCalendar } from '../support/calendar.ts';
import { openPhone } from '../support/phone.tsx';
import { foundFamily, gatherRiveras } from '../support/riveras.ts';
import { setUpWorld } from '../support/world.ts';

const world = setUpWorld();

test('an empty calendar leads to a schedule, in which any night can be changed', async () => {
  const phone = await openCalendar(world, (await gatherRiveras(world)).alex);

  await phone.press('Set up custody schedule');
  await phone.press('2-2-3');
  await phone.press('Sunday of week 1, with Alex');
  expect(await phone.findByText('Sam · 8 nights, 57%')).toBeVisible();
  await phone.press('Save schedule');

  expect(
    await phone.findByLabelText('Custody schedule, Alex 12 nights, Sam 16 nights'),
  ).toBeVisible();
});

test('a schedule asks before it replaces custody blocks', async () => {
  const riveras = await gatherRiveras(world);
  await addAlexsWeekend(riveras, { rrule: 'FREQ=WEEKLY' });
  const phone = await openCalendar(world, riveras.alex);
  await phone.press(/^Custody schedule/);
  await phone.press('Switch parents');

  await phone.press('Save schedule');
  expect(await phone.findByText(/^From Thu, Jan 7, 5:00 PM, this replaces/)).toBeOnTheScreen();
  await phone.press('Replace schedule');

  expect(await phone.findByLabelText('Saturday, January 9, with Sam')).toBeVisible();
});

test('with one parent, the schedule points to the invite', async () => {
  const phone = await openCalendar(world, (await foundFamily(world)).alex);

  await phone.press('Set up custody schedule');

  expect(await phone.findByText('Invite a co-parent')).toBeVisible();
});

test('an overlap can be made a swap', async () => {
  const riveras = await gatherRiveras(world);
  await addAlexsWeekend(riveras, { childIds: [riveras.mia.id, riveras.leo.id] });
  const phone = await openCalendar(world, riveras.sam);
  await phone.press(/^Friday, January 8/);
  await phone.press('Add event');
  await phone.press('Custody');
  await phone.press('Mia');

  await phone.press('Make it a swap');
  await phone.press('Save');

  expect(
    await phone.findByLabelText('Saturday, January 9, Mia with Sam; Leo with Alex'),
  ).toBeVisible();
});

test('a swap from a block’s detail goes to the other parent and leaves the block', async () => {
  const riveras = await gatherRiveras(world);
  const weekend = await addAlexsWeekend(riveras);
  const phone = await openCalendar(world, riveras.alex);
  await phone.press(/^Saturday, January 9/);
  await phone.press(/With Alex/);

  await phone.press('Add a swap or holiday');
  await phone.press('Save');

  expect(await phone.findByText('With Sam')).toBeVisible();
  expect(phone.queryByText('With Alex')).toBeNull();
  expect((await riveras.changesFor(riveras.alex)).events).toContainEqual(weekend);
});

test('a later transfer time leaves the block’s end where it is', async () => {
  const riveras = await gatherRiveras(world);
  await addAlexsWeekend(riveras);
  const phone = await openPhone(world, riveras.alex);
  await phone.press(/Next transfer/);
  await phone.press('Edit');

  await phone.pick('Transfer time', '18:00');

  expect(await phone.findByLabelText('Transfer time, 6:00 PM')).toBeVisible();
  expect(phone.getByLabelText('Ends at, 5:00 PM')).toBeVisible();
});

test('a day says its transfer, its events and who has the chosen child', async () => {
  const riveras = await gatherRiveras(world);
  await addAlexsWeekend(riveras);
  for (const child of [riveras.mia, riveras.mia, riveras.leo]) {
    await addEvent(riveras, '2027-01-08 10:00', '2027-01-08 11:00', { childIds: [child.id] });
  }
  const phone = await openCalendar(world, riveras.alex);

  await phone.press('Mia');

  const label = 'Friday, January 8, transfer at 5 PM, 2 events, not scheduled, then with Alex';
  expect(await phone.findByLabelText(label)).toBeVisible();
});

test('a caregiver reads a custody block and is offered no change', async () => {
  const riveras = await gatherRiveras(world);
  await addAlexsWeekend(riveras, { childIds: [riveras.mia.id, riveras.leo.id] });
  const phone = await openCalendar(world, riveras.rosa);
  await phone.press(/^Friday, January 8/);
  expect(phone.queryByLabelText(/Add event|Custody schedule/)).toBeNull();

  await phone.press(/With Alex/);

  expect(await phone.findByText('Custody block')).toBeVisible();
  expect(phone.queryByRole('button', { name: /Edit|Delete|swap/ })).toBeNull();
});
