import { gatherRiveras } from '../../../tests/support/riveras.ts';
import { isoAt } from '../../../tests/support/time.ts';
import { setUpWorld } from '../../../tests/support/world.ts';
import { saveChange } from './saveChange.ts';

const world = setUpWorld();

test('a change with more events than one statement takes saves them all', async () => {
  const { familyId, alex, rosa, leo, changesFor } = await gatherRiveras(world);
  const { id, ...lesson } = await alex.create('/events', {
    familyId,
    type: 'activity',
    title: 'Swim lesson',
    childIds: [leo.id],
    start: isoAt('2027-01-09 10:00'),
    end: isoAt('2027-01-09 11:00'),
  });
  const placed = Array(1001).fill(lesson);

  await world.server.store.write({ userId: alex.id, familyId }, writer =>
    saveChange(writer, { placed, remains: [], replaced: [] }),
  );

  expect((await changesFor(rosa)).events).toHaveLength(1002);
});

test('a schedule that names another family’s child is refused, and the earlier one stays', async () => {
  const { familyId, alex, sam, mia, changesFor } = await gatherRiveras(world);
  const others = await gatherRiveras(world);
  const schedule = {
    familyId,
    nights: Array(14).fill(sam.id),
    startDate: '2027-01-11',
    transferTime: '17:00',
  };
  const { events } = await alex.create('/custody-schedules', { ...schedule, childIds: [mia.id] });

  const reply = await alex.post('/custody-schedules', {
    ...schedule,
    childIds: [mia.id, others.leo.id],
  });

  expect(reply).toMatchObject({ status: 400, body: { field: 'childIds' } });
  expect((await changesFor(alex)).events).toEqual(events);
});
