import { once } from 'node:events';

import pg from 'pg';

import { signInDirectly } from '../../../dev/server/caller.ts';
import { devicesOf, setPrefs } from '../../../tests/support/reminders.ts';
import { gatherRiveras } from '../../../tests/support/riveras.ts';
import { listenAs } from '../../../tests/support/socket.ts';
import { at } from '../../../tests/support/time.ts';
import { setUpWorld } from '../../../tests/support/world.ts';

const world = setUpWorld();

describe('notification prefs', () => {
  const OVERNIGHT = { quietStart: '21:00', quietEnd: '07:00' };

  test("are a member's own, a caregiver's too", async () => {
    const { familyId, alex, rosa, changesFor } = await gatherRiveras(world);

    await setPrefs(rosa, familyId, OVERNIGHT);

    expect((await changesFor(rosa)).notificationPrefs).toMatchObject(OVERNIGHT);
    expect((await changesFor(alex)).notificationPrefs).toBeNull();
  });

  test('can be changed after the trial', async () => {
    const { familyId, sam } = await gatherRiveras(world);
    world.clock.set(at('2027-02-20 09:00'));

    expect((await setPrefs(sam, familyId, OVERNIGHT)).status).toBe(200);
  });

  test('cannot be set in a family of others', async () => {
    const { familyId } = await gatherRiveras(world);

    expect((await setPrefs(await world.signIn(), familyId, OVERNIGHT)).status).toBe(403);
  });

  test('with half of the quiet hours are refused', async () => {
    const { familyId, sam } = await gatherRiveras(world);

    expect(await setPrefs(sam, familyId, { quietStart: '21:00' })).toMatchObject({
      status: 400,
      body: { field: 'quietEnd', message: 'Quiet hours need a start and an end' },
    });
  });
});

describe('a device', () => {
  const PHONE = { pushToken: 'token-1', platform: 'ios' };
  const TARGET = { familyId: 'riveras', opens: 'medications', childId: 'mia' };

  const signInWithPhone = async () => {
    const sam = await world.signIn('sam');
    await sam.put('/device', PHONE);
    return sam;
  };
  const pushTo = ({ id }) =>
    world.server.push.send(id, 'medication', 'Medication due for Mia', TARGET);

  test('that registers again keeps one registration', async () => {
    const sam = await signInWithPhone();

    await sam.put('/device', { ...PHONE, pushToken: 'token-2' });

    expect(await devicesOf(world, sam)).toMatchObject([{ pushToken: 'token-2' }]);
  });

  test('loses its registration at sign-out', async () => {
    const sam = await signInWithPhone();

    await sam.post('/auth/sign-out');

    expect(await devicesOf(world, sam)).toEqual([]);
  });

  test.each(['', 'a\0b', 'x'.repeat(513)])(
    'with an unusable token is refused (%#)',
    async pushToken => {
      const sam = await world.signIn('sam');

      expect((await sam.put('/device', { ...PHONE, pushToken })).status).toBe(400);
    },
  );

  test('gets a push through whichever server has its socket', async () => {
    const sam = await signInWithPhone();
    const other = await world.startServer();
    const line = await listenAs(other, sam);

    await pushTo(sam);

    expect((await line.hear('push')).push).toEqual({
      category: 'medication',
      text: 'Medication due for Mia',
      target: TARGET,
    });
    await other.close();
  });

  test("that ended its registration gets no push, while the user's other phone does", async () => {
    const sam = await signInWithPhone();
    const oldPhone = await signInDirectly(world.server, sam.email);
    await oldPhone.put('/device', PHONE);
    await oldPhone.delete('/device');
    const [line, oldLine] = [
      await listenAs(world.server, sam),
      await listenAs(world.server, oldPhone),
    ];

    await pushTo(sam);
    await line.hear('push');
    await oldPhone.post('/auth/sign-out');
    await oldLine.closeCode;

    expect(oldLine.heard).toEqual([]);
  });

  test('has its push pass through PostgreSQL sealed', async () => {
    const sam = await signInWithPhone();
    const client = new pg.Client(world.databaseUrl);
    await client.connect();
    await client.query('listen twinporch');

    const [[{ payload }]] = await Promise.all([once(client, 'notification'), pushTo(sam)]);
    await client.end();

    const { sealedPush, ...rest } = JSON.parse(payload);
    expect(rest).toEqual({ userIds: [sam.id], sessionId: expect.any(String) });
    expect(Buffer.from(sealedPush, 'base64').toString()).not.toContain('for Mia');
  });
});
