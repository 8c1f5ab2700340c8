import { sql } from 'kysely';

import { createCaller } from '../../../dev/server/caller.ts';
import { foundFamily } from '../../../tests/support/riveras.ts';
import { listenAs } from '../../../tests/support/socket.ts';
import { setUpWorld } from '../../../tests/support/world.ts';
import { resetPhonesIfRestored } from './restore.ts';

const world = setUpWorld();

const run = (statement: string) => sql.raw(statement).execute(world.server.database);

const FROM_A_DUMP = "update known_copy set identity = 'another cluster'";
const FROM_A_SNAPSHOT = 'truncate known_copy';

const startAndStopAServer = async () => (await world.startServer()).close();

/** Adds a child that a phone sees, then puts the family back as it was founded. */
const loseAChild = async ({ familyId, alex, changesFor }, restore: string) => {
  await alex.create('/children', { familyId, name: 'Lost' });
  const { revision } = await changesFor(alex);
  await run(`
    delete from children where family_id = '${familyId}';
    update families set revision = 1 where id = '${familyId}';
    update memberships set access_revision = 1 where family_id = '${familyId}';
    ${restore}
  `);
  await startAndStopAServer();
  return revision;
};

test.each([
  ['a dump', FROM_A_DUMP],
  ['a disk snapshot', FROM_A_SNAPSHOT],
])('after a restore from %s, a phone that the family has passed loads anew', async (_, restore) => {
  const family = await foundFamily(world);
  const { familyId, alex, changesFor } = family;
  const phonesRevision = await loseAChild(family, restore);

  const mia = await alex.create('/children', { familyId, name: 'Mia' });
  await alex.put(`/families/${familyId}`, { name: 'Riveras' });

  expect(await changesFor(alex, phonesRevision)).toMatchObject({ reset: true, children: [mia] });
});

test('a second restore of the same backup has phones load anew again', async () => {
  const family = await foundFamily(world);
  await loseAChild(family, FROM_A_DUMP);

  const phonesRevision = await loseAChild(family, FROM_A_DUMP);

  const changes = await family.changesFor(family.alex, phonesRevision);
  expect(changes).toMatchObject({ reset: true, children: [] });
  expect(changes.revision).toBeGreaterThan(phonesRevision);
});

test('a phone that is connected when a restore is noticed is told', async () => {
  const { familyId, alex } = await foundFamily(world);
  const line = await listenAs(world.server, alex);
  await run(FROM_A_SNAPSHOT);

  await resetPhonesIfRestored(world.server.database);

  expect(await line.hear('family.changed')).toMatchObject({ familyId });
});

test('an ordinary start has no phone load anew', async () => {
  const { alex, changesFor } = await foundFamily(world);

  await startAndStopAServer();

  expect(await changesFor(alex, 1)).toMatchObject({ reset: false, revision: 1 });
});

test('a start gives back the grants that a restore into a new cluster loses', async () => {
  const { alex, changesFor } = await foundFamily(world);
  await run(`
    revoke all on all tables in schema public from twinporch_member;
    revoke all on schema app from twinporch_member
  `);

  const server = await world.startServer();

  const changes = await changesFor(createCaller(server.listeningOrigin, alex.token));
  await server.close();
  expect(changes).toMatchObject({ family: { name: 'Rivera Family' } });
});
