import { gatherRiveras } from '../../../tests/support/riveras.ts';
import { listenAs } from '../../../tests/support/socket.ts';
import { at, isoAt } from '../../../tests/support/time.ts';
import { setUpWorld } from '../../../tests/support/world.ts';

const world = setUpWorld();

let riveras;
beforeEach(async () => {
  riveras = await gatherRiveras(world);
});

const soccer = (fields = {}) => ({
  familyId: riveras.familyId,
  type: 'activity',
  title: 'Soccer practice',
  childIds: [riveras.leo.id],
  start: isoAt('2027-01-07 17:00'),
  end: isoAt('2027-01-07 18:00'),
  ...fields,
});
const weeklySoccer = (fields = {}) => soccer({ rrule: 'FREQ=WEEKLY', ...fields });
const storedEvents = async () => (await riveras.changesFor(riveras.sam)).events;

describe('adding an event', () => {
  test('the other parent is told, and gets the record that the reply held', async () => {
    const sam = await listenAs(world.server, riveras.sam);

    const reply = await riveras.alex.post('/events', soccer());

    await sam.hear('event.changed');
    expect(reply.status).toBe(201);
    expect(await storedEvents()).toEqual([reply.body]);
  });

  test('an all-day event is widened to the family’s midnights', async () => {
    const event = await riveras.alex.create('/events', soccer({ allDay: true, childIds: [] }));

    expect(event).toMatchObject({
      start: '2027-01-07T05:00:00.000Z',
      end: '2027-01-08T05:00:00.000Z',
    });
  });

  test('what breaks a rule or a limit is refused by its field', async () => {
    const faults = [
      ['title', { title: ' ' }],
      ['end', { end: isoAt('2027-01-07 17:00') }],
      ['end', { end: isoAt('2029-01-07 17:00') }],
      ['end', { rrule: 'FREQ=DAILY', end: isoAt('2027-01-09 17:00') }],
      ['start', { start: '0001-01-01T00:00:00Z' }],
      ['rrule', { rrule: 'FREQ=SECONDLY' }],
      ['rrule', { rrule: 'FREQ=WEEKLY;INTERVAL=0' }],
      ['rrule', { rrule: 'FREQ=WEEKLY;INTERVAL=53' }],
      ['until', { rrule: 'FREQ=DAILY', until: '2027-01-06' }],
      ['exceptions', { rrule: 'FREQ=DAILY', exceptions: Array(1001).fill('2027-02-01') }],
      ['reminderOffsetsMin.0', { reminderOffsetsMin: [10081] }],
    ];
    for (const [field, fields] of faults) {
      const reply = await riveras.alex.post('/events', soccer(fields));

      expect(reply).toMatchObject({ status: 400, body: { field } });
    }
  });

  test('another family’s child is refused', async () => {
    const others = await gatherRiveras(world);

    const reply = await riveras.alex.post('/events', soccer({ childIds: [others.mia.id] }));

    expect(reply).toMatchObject({ status: 400, body: { field: 'childIds' } });
  });
});

describe('editing an event', () => {
  test('the last write wins by the server’s clock, whatever the phone’s says', async () => {
    const { id } = await riveras.alex.create(
      '/events',
      soccer({ updatedAt: '2090-01-01T00:00:00Z' }),
    );
    world.clock.set(at('09:05'));

    await riveras.sam.put(`/events/${id}`, soccer({ title: 'Soccer match' }));

    expect(await storedEvents()).toMatchObject([
      { id, title: 'Soccer match', updatedBy: riveras.sam.id, updatedAt: isoAt('09:05') },
    ]);
  });

  test('a request that leaves out the exceptions loses none', async () => {
    const { id } = await riveras.alex.create(
      '/events',
      weeklySoccer({ exceptions: ['2027-01-14'] }),
    );

    const reply = await riveras.alex.put(`/events/${id}`, weeklySoccer({ title: 'Futsal' }));

    expect(reply.body.exceptions).toEqual(['2027-01-14']);
  });

  test('one occurrence becomes an exception and an event of its own', async () => {
    const { id } = await riveras.alex.create('/events', weeklySoccer());
    const moved = { start: isoAt('2027-01-15 17:00'), end: isoAt('2027-01-15 18:00') };

    await riveras.alex.put(`/events/${id}?scope=this&date=2027-01-14`, soccer(moved));

    const events = await storedEvents();
    expect(events.find(event => event.id === id).exceptions).toEqual(['2027-01-14']);
    expect(events.filter(event => event.id !== id)).toMatchObject([{ ...moved, rrule: null }]);
  });

  test('the same edit of an occurrence sent twice makes one event', async () => {
    const { id } = await riveras.alex.create('/events', weeklySoccer());
    const path = `/events/${id}?scope=this&date=2027-01-07`;
    await riveras.alex.put(path, soccer());

    expect((await riveras.alex.put(path, soccer())).status).toBe(404);
    expect(await storedEvents()).toHaveLength(2);
  });

  test('a caregiver’s phone drops an event that is no longer for their child', async () => {
    const { alex, rosa, mia, changesFor } = riveras;
    const { id } = await alex.create('/events', soccer());
    const { revision } = await changesFor(rosa);

    await alex.put(`/events/${id}`, soccer({ childIds: [mia.id] }));

    expect(await changesFor(rosa, revision)).toMatchObject({ events: [], deletions: [{ id }] });
    expect(await changesFor(alex, revision)).toMatchObject({ events: [{ id }], deletions: [] });
  });
});

describe('deleting an event', () => {
  test('the other phones are told to drop it', async () => {
    const { alex, sam, changesFor } = riveras;
    const { id } = await alex.create('/events', weeklySoccer());
    const { revision } = await changesFor(sam);

    expect((await alex.delete(`/events/${id}`)).status).toBe(204);
    expect((await changesFor(sam, revision)).deletions).toEqual([{ kind: 'events', id }]);
  });

  test('this and following ends the series the day before', async () => {
    const { id } = await riveras.alex.create('/events', weeklySoccer());

    await riveras.alex.delete(`/events/${id}?scope=following&date=2027-01-21`);

    expect(await storedEvents()).toMatchObject([{ id, until: '2027-01-20' }]);
  });

  test('one occurrence without its date is refused, and deletes nothing', async () => {
    const { id } = await riveras.alex.create('/events', weeklySoccer());

    expect((await riveras.alex.delete(`/events/${id}?scope=this`)).status).toBe(400);
    expect(await storedEvents()).toHaveLength(1);
  });
});

test('a caregiver can neither add, edit nor delete an event', async () => {
  const { alex, rosa } = riveras;
  const { id } = await alex.create('/events', soccer());

  expect((await rosa.post('/events', soccer())).status).toBe(403);
  expect((await rosa.put(`/events/${id}`, soccer())).status).toBe(403);
  expect((await rosa.delete(`/events/${id}`)).status).toBe(403);
});

test('another family’s event does not exist', async () => {
  const { id } = await riveras.alex.create('/events', soccer());
  const others = await gatherRiveras(world);

  expect((await others.alex.delete(`/events/${id}`)).status).toBe(404);
});
