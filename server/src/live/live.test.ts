import { once } from 'node:events';

import { gatherRiveras } from '../../../tests/support/riveras.ts';
import { dial, listenAs } from '../../../tests/support/socket.ts';
import { setUpWorld } from '../../../tests/support/world.ts';

const world = setUpWorld();

test('a change reaches the other parent without its content', async () => {
  const { familyId, alex, sam } = await gatherRiveras(world);
  const line = await listenAs(world.server, sam);

  await alex.create('/children', { familyId, name: 'Ada' });

  expect(await line.hear('child.changed')).toEqual({ type: 'child.changed', familyId });
});

test('a change reaches a socket on another server', async () => {
  const { familyId, alex, sam } = await gatherRiveras(world);
  const other = await world.startServer();
  const line = await listenAs(other, sam);

  await alex.create('/children', { familyId, name: 'Ada' });

  expect(await line.hear('child.changed')).toMatchObject({ familyId });
  await other.close();
});

test('a caregiver hears nothing about a child who is not theirs', async () => {
  const { alex, rosa, mia } = await gatherRiveras(world);
  const line = await listenAs(world.server, rosa);

  await alex.put(`/children/${mia.id}`, { name: 'Mia Rose' });
  await rosa.post('/auth/sign-out');
  await line.closeCode;

  expect(line.heard.map(message => message.type)).not.toContain('child.changed');
});

test('signing out closes the socket', async () => {
  const alex = await world.signIn('alex');
  const line = await listenAs(world.server, alex);

  await alex.post('/auth/sign-out');

  expect(await line.closeCode).toBe(4401);
});

test.each(['{"token":"unknown"}', 'not JSON'])('the greeting %s is turned away', async greeting => {
  const socket = await dial(world.server);

  socket.send(greeting);

  expect((await once(socket, 'close'))[0]).toBe(4401);
});
