import { createCaller } from '../../../dev/server/caller.ts';
import { gatherRiveras } from '../../../tests/support/riveras.ts';
import { setUpWorld } from '../../../tests/support/world.ts';
import { resealAll } from './resealAll.ts';
import { createVault } from './vault.ts';

const world = setUpWorld();

test('after resealing, a server with the new key alone reads the whole family', async () => {
  const { alex, changesFor } = await gatherRiveras(world);
  const before = await changesFor(alex);
  const newKey = Buffer.alloc(32, 7);

  await resealAll(world.server.database, createVault([newKey, ...world.server.settings.DATA_KEYS]));

  const rekeyed = await world.startServer({ DATA_KEYS: newKey.toString('base64') });
  const after = await changesFor(createCaller(rekeyed.listeningOrigin, alex.token));
  await rekeyed.close();
  expect(after).toEqual({ ...before, children: expect.arrayContaining(before.children) });
});
