import { addMedication, doseOf } from '../../../tests/support/doses.ts';
import { anEvent } from '../../../tests/support/events.ts';
import { gatherRiveras } from '../../../tests/support/riveras.ts';
import { addTask } from '../../../tests/support/tasks.ts';
import { setUpWorld } from '../../../tests/support/world.ts';

const world = setUpWorld();

test('a new child is seen by the caregivers chosen for them', async () => {
  const { familyId, sam, rosa, changesFor } = await gatherRiveras(world);

  await sam.create('/children', { familyId, name: 'Ada', caregiverIds: [rosa.id] });

  const { children } = await changesFor(rosa);
  expect(children.map(child => child.name).sort()).toEqual(['Ada', 'Leo']);
});

test('an edit that names no caregivers keeps those the child has', async () => {
  const { sam, rosa, leo, changesFor } = await gatherRiveras(world);

  await sam.put(`/children/${leo.id}`, { name: 'Leonardo' });

  expect((await changesFor(rosa)).children).toMatchObject([{ name: 'Leonardo' }]);
});

test('a deleted child takes their records along, and a shared event stays for the sibling', async () => {
  const family = await gatherRiveras(world);
  const { familyId, alex, sam, mia, leo, changesFor } = family;
  await alex.create('/events', anEvent('15:00', '16:00', { familyId, childIds: [leo.id] }));
  await alex.create('/events', anEvent('17:00', '18:00', { familyId, childIds: [mia.id, leo.id] }));
  await alex.create('/doses', doseOf(await addMedication(alex, leo), '08:05'));
  await addTask(family, { childId: leo.id });
  const { revision } = await changesFor(sam);

  await alex.delete(`/children/${leo.id}`);

  expect(await changesFor(sam, revision)).toMatchObject({
    reset: true,
    children: [{ name: 'Mia' }],
    events: [{ childIds: [mia.id] }],
    tasks: [],
    medications: [],
    doses: [],
  });
});

test("a deleted child leaves their caregiver's phone", async () => {
  const { alex, rosa, leo, changesFor } = await gatherRiveras(world);
  const { revision } = await changesFor(rosa);

  await alex.delete(`/children/${leo.id}`);

  expect(await changesFor(rosa, revision)).toMatchObject({ reset: true, children: [] });
});
