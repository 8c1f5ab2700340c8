import { DEFAULT_NOTIFICATION_PREFS } from '@twinporch/domain';

import { foundFamily, gatherRiveras, tokenOf } from '../../../tests/support/riveras.ts';
import { listenAs } from '../../../tests/support/socket.ts';
import { NEW_YORK } from '../../../tests/support/time.ts';
import { setUpWorld } from '../../../tests/support/world.ts';

const world = setUpWorld();

test('a deleted account leaves each of its families', async () => {
  const { alex, rosa, changesFor } = await gatherRiveras(world);
  const other = await foundFamily(world);
  const invite = await other.alex.create('/invites', {
    familyId: other.familyId,
    role: 'coparent',
  });
  await rosa.create('/invites/accept', { token: tokenOf(invite), displayName: 'Rosa' });

  await rosa.delete('/me');

  expect((await changesFor(alex)).formerMembers).toMatchObject([{ displayName: 'Rosa' }]);
  expect((await other.changesFor(other.alex)).formerMembers).toMatchObject([
    { displayName: 'Rosa' },
  ]);
});

test('an account with a device and settings is erased', async () => {
  const { familyId, sam } = await gatherRiveras(world);
  await sam.put('/device', { pushToken: 'phone', platform: 'ios' });
  await sam.put(`/families/${familyId}/notification-prefs`, DEFAULT_NOTIFICATION_PREFS);

  await sam.delete('/me');

  const users = world.server.database.selectFrom('users').where('email', '=', sam.email);
  expect(await users.selectAll().execute()).toEqual([]);
});

test('deleting an account ends its session and closes its socket', async () => {
  const { sam } = await gatherRiveras(world);
  const line = await listenAs(world.server, sam);

  await sam.delete('/me');

  expect(await line.closeCode).toBe(4401);
  expect((await sam.get('/me')).status).toBe(401);
});

test('someone who owns one of their families keeps their account and all of them', async () => {
  const { sam } = await gatherRiveras(world);
  await sam.create('/families', { name: 'Okafors', displayName: 'Sam', timezone: NEW_YORK });

  await sam.delete('/me');

  expect((await sam.get('/me')).body.families).toHaveLength(2);
});
