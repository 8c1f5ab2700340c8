import { addMedication, doseOf } from '../../../tests/support/doses.ts';
import { gatherRiveras } from '../../../tests/support/riveras.ts';
import { listenAs } from '../../../tests/support/socket.ts';
import { NEW_YORK } from '../../../tests/support/time.ts';
import { setUpWorld } from '../../../tests/support/world.ts';

const world = setUpWorld();

const RIVERAS = { name: 'Rivera Family', displayName: 'Alex', timezone: NEW_YORK };

test('the founder owns the family, whose trial runs 30 days', async () => {
  const alex = await world.signIn();

  expect(await alex.create('/families', RIVERAS)).toMatchObject({
    ownerId: alex.id,
    entitlement: 'trial',
    trialEndsAt: '2027-02-06T14:00:00.000Z',
  });
});

test('two tries with one client id make one family', async () => {
  const alex = await world.signIn();
  const found = () => alex.create('/families', { ...RIVERAS, clientId: 'first' });

  await Promise.all([found(), found()]);

  expect((await alex.get('/me')).body.families).toHaveLength(1);
});

test("a client id never leads into someone else's family", async () => {
  const [alex, jo] = [await world.signIn(), await world.signIn()];
  await alex.create('/families', { ...RIVERAS, clientId: 'first' });

  expect((await jo.create('/families', { ...RIVERAS, clientId: 'first' })).ownerId).toBe(jo.id);
});

test('a user is in at most 20 families', async () => {
  const alex = await world.signIn();

  const replies = await Promise.all(
    Array.from({ length: 21 }, () => alex.post('/families', RIVERAS)),
  );

  expect(replies.filter(reply => reply.body.code === 'too_many_families')).toHaveLength(1);
});

test('a deleted family takes its records along', async () => {
  const { familyId, alex, mia } = await gatherRiveras(world);
  await alex.create('/doses', doseOf(await addMedication(alex, mia), '08:05'));

  await alex.delete(`/families/${familyId}`);

  const doses = world.server.database.selectFrom('doses').where('familyId', '=', familyId);
  expect(await doses.selectAll().execute()).toEqual([]);
});

test("a deleted family's members are told", async () => {
  const { familyId, alex, rosa } = await gatherRiveras(world);
  const line = await listenAs(world.server, rosa);

  await alex.delete(`/families/${familyId}`);

  expect(await line.hear('family.changed')).toMatchObject({ familyId });
});
