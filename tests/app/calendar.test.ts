import { addEvent, openCalendar } from '../support/calendar.ts';
import { launchOn } from '../support/phone.tsx';
import { gatherRiveras } from '../support/riveras.ts';
import { isoAt } from '../support/time.ts';
import { setUpWorld } from '../support/world.ts';

const world = setUpWorld();
const IN_TOKYO = { locale: { timeZone: 'Asia/Tokyo' } };

let riveras;
beforeEach(async () => {
  riveras = await gatherRiveras(world);
});

const storedEvents = async () => (await riveras.changesFor(riveras.alex)).events;

const openSoccer = async (member, options = {}) => {
  const phone = await openCalendar(world, member, options);
  await phone.press(/Soccer practice/);
  return phone;
};

test('one occurrence is moved in the family’s time from a phone in Tokyo', async () => {
  await addEvent(riveras, '2026-12-31 17:00', '2026-12-31 18:00', { rrule: 'FREQ=WEEKLY' });
  const phone = await openSoccer(riveras.sam, IN_TOKYO);

  await phone.press('Edit');
  await phone.press('This occurrence');
  await phone.pick('Starts at', '18:30');
  await phone.press('Save');

  await phone.press(/Soccer practice/);
  expect(await phone.findByText('Edited by Sam just now')).toBeVisible();
  expect(phone.getByText('Times are in New York time')).toBeVisible();
  expect((await storedEvents()).find(event => !event.rrule)).toMatchObject({
    start: isoAt('18:30'),
    end: isoAt('19:30'),
  });
});

test('an all-day event saved unchanged from a phone in Tokyo keeps its days', async () => {
  const { start, end } = await addEvent(riveras, '00:00', '2027-01-09 00:00', { allDay: true });
  const phone = await openSoccer(riveras.sam, IN_TOKYO);
  expect(await phone.findByText('Thursday, Jan 7 to Friday, Jan 8')).toBeVisible();

  await phone.press('Edit');
  await phone.press('Save');

  await phone.findByText('Agenda');
  expect(await storedEvents()).toMatchObject([{ start, end, updatedBy: riveras.sam.id }]);
});

test('deleting this and following leaves the earlier occurrences on the grid', async () => {
  await addEvent(riveras, '2026-12-31 17:00', '2026-12-31 18:00', { rrule: 'FREQ=WEEKLY' });
  const phone = await openSoccer(riveras.alex);

  await phone.press('Delete');
  await phone.press('This and following');

  expect(await phone.findByText('Nothing planned')).toBeVisible();
  expect(phone.getByLabelText('Thursday, December 31, 1 event')).toBeVisible();
});

test('an open editor says when someone else changes its event', async () => {
  const event = await addEvent(riveras, '17:00', '18:00');
  const phone = await openSoccer(riveras.alex);
  await phone.press('Edit');
  await phone.type('Title', 'Soccer match');

  await riveras.sam.put(`/events/${event.id}`, { ...event, title: 'Futsal' });

  expect(await phone.findByText('Sam just changed this event')).toBeVisible();
  expect(phone.getByLabelText('Title')).toHaveDisplayValue('Soccer match');
});

test('an edit of an event that someone just deleted is saved as a new one', async () => {
  const event = await addEvent(riveras, '17:00', '18:00');
  const phone = await openSoccer(riveras.alex);
  await phone.press('Edit');
  await phone.type('Title', 'Soccer match');

  await riveras.sam.delete(`/events/${event.id}`);
  await phone.findByText('This event was just moved or deleted');
  await phone.press('Save');

  expect(await phone.findByText('Soccer match')).toBeVisible();
});

test('last year’s agenda opens offline after a restart', async () => {
  await addEvent(riveras, '2026-03-10 17:00', '2026-03-10 18:00', { title: 'Spring concert' });
  const before = await openCalendar(world, riveras.alex);
  await before.findByText('Nothing planned');
  before.quit();
  before.device.network.setAirplaneMode(true);

  const phone = launchOn(before.device);
  await phone.openTab('Calendar');
  await phone.press('Agenda');
  await phone.press('January 2027, choose a month');
  await phone.press('Previous year');
  await phone.press('March 2026');

  expect(await phone.findByText('Spring concert')).toBeVisible();
});
