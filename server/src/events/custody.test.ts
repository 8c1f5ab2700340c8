import { MINUTE, nightsOfPattern, parentAt, toIso } from '@twinporch/domain';

import { gatherRiveras } from '../../../tests/support/riveras.ts';
import { at, isoAt, NEW_YORK } from '../../../tests/support/time.ts';
import { setUpWorld } from '../../../tests/support/world.ts';
import { removeChildFromEvents } from './removeChild.ts';

const world = setUpWorld();

let riveras;
beforeEach(async () => {
  riveras = await gatherRiveras(world);
});

const block = (parent, start, end, fields = {}) => ({
  familyId: riveras.familyId,
  type: 'custody',
  title: 'Weekend',
  childIds: [riveras.mia.id],
  custodyParentId: parent.id,
  start: isoAt(start),
  end: isoAt(end),
  ...fields,
});
const weekend = (parent, fields = {}) =>
  block(parent, '2027-01-08 17:00', '2027-01-10 17:00', fields);
const storedEvents = async () => (await riveras.changesFor(riveras.alex)).events;

describe('a custody block', () => {
  test('reminds an hour before unless it says otherwise', async () => {
    const saved = await riveras.alex.create('/events', weekend(riveras.sam));

    expect(saved.reminderOffsetsMin).toEqual([60]);
  });

  test('needs a child', async () => {
    const reply = await riveras.alex.post('/events', weekend(riveras.sam, { childIds: [] }));

    expect(reply).toMatchObject({ status: 400, body: { field: 'childIds' } });
  });

  test('cannot go to a caregiver or to someone outside the family', async () => {
    for (const person of [riveras.rosa, await world.signIn()]) {
      const reply = await riveras.alex.post('/events', weekend(person));

      expect(reply).toMatchObject({ status: 400, body: { field: 'custodyParentId' } });
    }
  });

  test('of a parent who left can be edited, but they get no new one', async () => {
    const { alex, sam, familyId } = riveras;
    const { id } = await alex.create('/events', weekend(sam));
    await alex.delete(`/families/${familyId}/members/${sam.id}`);

    const edited = await alex.put(`/events/${id}`, weekend(sam, { notes: 'The last one' }));
    const added = await alex.post('/events', block(sam, '2027-02-05 17:00', '2027-02-07 17:00'));

    expect([edited.status, added.status]).toEqual([200, 400]);
  });

  test('is refused as a child’s 101st running series', async () => {
    const { alex } = riveras;
    const minuteLong = index => {
      const start = at('10:00') + index * MINUTE;
      return weekend(alex, {
        start: toIso(start),
        end: toIso(start + MINUTE),
        rrule: 'FREQ=DAILY',
      });
    };
    for (let index = 0; index < 100; index += 1) await alex.create('/events', minuteLong(index));

    const reply = await alex.post('/events', minuteLong(100));

    expect(reply.body.message).toBe('A child can have at most 100 repeating custody blocks');
  });
});

describe('an overlap', () => {
  test('is refused with the parent, the child and the first clash', async () => {
    const { alex, sam } = riveras;
    await alex.create('/events', weekend(alex, { rrule: 'FREQ=WEEKLY' }));

    const reply = await sam.post('/events', block(sam, '2037-01-10 10:00', '2037-01-12 10:00'));

    expect(reply.status).toBe(409);
    expect(reply.body.message).toBe(
      'Overlaps custody block with Alex for Mia, from Jan 9, 2037, 17:00 to Jan 11, 2037, 17:00.',
    );
  });

  test('is found in a series’ last occurrence, which runs past its until date', async () => {
    const { alex, sam } = riveras;
    const lastWeek = { rrule: 'FREQ=WEEKLY;INTERVAL=2', until: '2027-01-18' };
    await alex.create('/events', block(alex, '2027-01-04 23:00', '2027-01-11 23:00', lastWeek));

    const reply = await sam.post('/events', block(sam, '2027-01-25 22:00', '2027-01-26 10:00'));

    expect(reply.status).toBe(409);
  });

  test('lets one block in of many saved at the same moment', async () => {
    const { alex, sam } = riveras;

    const replies = await Promise.all(
      [alex, sam, alex, sam].map(parent => parent.post('/events', weekend(parent))),
    );

    expect(replies.map(reply => reply.status).sort()).toEqual([201, 409, 409, 409]);
  });

  test('in an edit of one occurrence leaves the series as it was', async () => {
    const { alex } = riveras;
    const series = await alex.create('/events', weekend(alex, { rrule: 'FREQ=WEEKLY' }));
    const intoNextWeekend = block(alex, '2027-01-08 17:00', '2027-01-16 17:00');

    const reply = await alex.put(
      `/events/${series.id}?scope=this&date=2027-01-08`,
      intoNextWeekend,
    );

    expect(reply.status).toBe(409);
    expect(await storedEvents()).toEqual([series]);
  });

  test('is allowed to a swap over a regular block, but not over another swap', async () => {
    const { alex, sam } = riveras;
    await alex.create('/events', weekend(alex));

    const first = await sam.post('/events', weekend(sam, { isSwap: true }));
    const second = await alex.post('/events', weekend(alex, { isSwap: true }));

    expect([first.status, second.status]).toEqual([201, 409]);
  });
});

describe('a custody schedule', () => {
  const schedule = (pattern, startDate, second = riveras.sam) => ({
    familyId: riveras.familyId,
    childIds: [riveras.mia.id, riveras.leo.id],
    nights: nightsOfPattern(pattern, [riveras.alex.id, second.id]),
    startDate,
    transferTime: '17:00',
  });

  test('replaces the earlier one from its start', async () => {
    const { alex, sam, mia } = riveras;
    await alex.create('/custody-schedules', schedule('alternatingWeeks', '2027-01-04'));

    await sam.create('/custody-schedules', schedule('4-3', '2027-01-13'));

    const events = await storedEvents();
    expect(parentAt(events, mia.id, at('2027-01-13 16:59'), NEW_YORK)).toBe(sam.id);
    expect(parentAt(events, mia.id, at('2027-01-13 17:00'), NEW_YORK)).toBe(alex.id);
    expect(parentAt(events, mia.id, at('2027-01-23 12:00'), NEW_YORK)).toBe(sam.id);
  });

  test('that gives a night to a caregiver changes nothing', async () => {
    const { alex, rosa } = riveras;
    await alex.create('/custody-schedules', schedule('2-2-3', '2027-01-04'));
    const before = await storedEvents();

    const reply = await alex.post('/custody-schedules', schedule('4-3', '2027-01-11', rosa));

    expect(reply).toMatchObject({ status: 400, body: { field: 'nights' } });
    expect(await storedEvents()).toEqual(before);
  });
});

test('removing a child deletes their own events and sends the shared ones again', async () => {
  const { alex, mia, leo, familyId, changesFor } = riveras;
  const own = await alex.create('/events', weekend(alex));
  const shared = await alex.create(
    '/events',
    weekend(alex, { type: 'school', childIds: [mia.id, leo.id] }),
  );
  const { revision } = await changesFor(alex);

  await world.server.store.write({ userId: alex.id, familyId }, writer =>
    removeChildFromEvents(writer, mia.id),
  );

  expect(await changesFor(alex, revision)).toMatchObject({
    events: [{ id: shared.id }],
    deletions: [{ id: own.id }],
  });
});
