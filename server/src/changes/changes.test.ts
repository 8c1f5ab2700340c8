import { gatherRiveras } from '../../../tests/support/riveras.ts';
import { setUpWorld } from '../../../tests/support/world.ts';

const world = setUpWorld();

test('revision zero gives everything, as a reset', async () => {
  const { alex, changesFor } = await gatherRiveras(world);

  expect(await changesFor(alex)).toMatchObject({
    reset: true,
    family: { name: 'Rivera Family', ownerId: alex.id },
    members: [{ displayName: 'Alex' }, { displayName: 'Sam' }, { displayName: 'Rosa' }],
  });
});

test('a later revision gives only what changed', async () => {
  const { familyId, alex, changesFor } = await gatherRiveras(world);
  const { revision } = await changesFor(alex);

  const ada = await alex.create('/children', { familyId, name: 'Ada' });

  expect(await changesFor(alex, revision)).toMatchObject({
    reset: false,
    members: [],
    children: [ada],
  });
});

test('a phone that is ahead of a restored database loads anew', async () => {
  const { alex, changesFor } = await gatherRiveras(world);

  expect(await changesFor(alex, 1000)).toMatchObject({ reset: true });
});
