import { once } from 'node:events';

import { MINUTE } from '@twinporch/domain';

import { furnishFamily, requestTo, send } from '../../../tests/support/routes.ts';
import { listenAs } from '../../../tests/support/socket.ts';
import { setUpWorld } from '../../../tests/support/world.ts';

const world = setUpWorld();

describe('in a request', () => {
  let family;
  beforeAll(async () => {
    family = await furnishFamily(world);
  });

  const sendWith = (route, fields) => {
    const request = requestTo(route, family);
    return send(family.alex, { ...request, body: { ...request.body, ...fields } });
  };

  test('a body over 64 KB is refused', async () => {
    expect(await sendWith('POST /tasks', { notes: 'x'.repeat(65_536) })).toEqual({
      status: 413,
      body: { code: 'too_large', message: 'A request can hold at most 64 KB.' },
    });
  });

  test('the largest event that the other limits allow fits', async () => {
    const reply = await sendWith('POST /events', {
      title: '😀'.repeat(120),
      location: '😀'.repeat(200),
      notes: '😀'.repeat(2000),
      exceptions: Array(1000).fill('2027-01-14'),
    });

    expect(reply.status).toBe(201);
  });

  const anId = '00000000-0000-0000-0000-000000000000';
  const text = length => 'x'.repeat(length);
  const listOf = item => length => Array(length).fill(item);

  test.each([
    ['POST /families', 'name', 60, text],
    ['POST /families', 'displayName', 60, text],
    ['PUT /families/:id/profile', 'household', 80, text],
    ['POST /children', 'name', 60, text],
    ['POST /children', 'allergies', 500, text],
    ['POST /children', 'notes', 2000, text],
    ['POST /children', 'caregiverIds', 30, listOf(anId)],
    ['POST /invites', 'childIds', 20, listOf(anId)],
    ['POST /events', 'title', 120, text],
    ['POST /events', 'location', 200, text],
    ['POST /events', 'notes', 2000, text],
    ['POST /events', 'childIds', 20, listOf(anId)],
    ['POST /events', 'exceptions', 1000, listOf('2027-01-14')],
    ['POST /events', 'reminderOffsetsMin', 10, listOf(60)],
    ['POST /tasks', 'title', 120, text],
    ['POST /tasks', 'notes', 2000, text],
    ['POST /medications', 'name', 120, text],
    ['POST /medications', 'instructions', 2000, text],
    ['POST /medications', 'times', 24, listOf('08:00')],
    ['POST /doses', 'note', 500, text],
    ['POST /doses', 'confirmedDoseIds', 1000, listOf(anId)],
    ['PUT /device', 'pushToken', 512, text],
  ])('%s holds %s to a length of %d, and says so', async (route, field, limit, ofLength) => {
    expect(await sendWith(route, { [field]: ofLength(limit + 1) })).toEqual({
      status: 400,
      body: { code: 'invalid', field, message: expect.stringContaining(`${limit} `) },
    });
  });
});

describe('of request rates', () => {
  const bearing = token => ({ url: '/me', headers: { authorization: `Bearer ${token}` } });

  /** How many times the request is let through, and the refusal that follows. */
  const repeatUntilRefused = async request => {
    for (let allowed = 0; allowed <= 3000; allowed++) {
      const reply = await world.server.inject(request);
      if (reply.statusCode === 429) return { allowed, ...reply.json() };
    }
  };

  test('a user has 3,000 requests a minute, whoever shares their address', async () => {
    const [alex, sam] = [await world.signIn(), await world.signIn()];

    const refusal = await repeatUntilRefused({ ...bearing(alex.token), url: '/children/0/doses' });

    expect(refusal).toEqual({
      allowed: 3000,
      code: 'too_many_requests',
      message: expect.stringMatching(/^Too many requests. Try again in \d+ /),
    });
    expect((await sam.get('/me')).status).toBe(200);
  });

  test('bad tokens count against their address, and shut out no user there', async () => {
    const alex = await world.signIn();
    const remoteAddress = '192.0.2.1';

    const refusal = await repeatUntilRefused({ ...bearing('guess'), remoteAddress });

    expect(refusal).toMatchObject({ allowed: 3000 });
    expect((await world.server.inject({ ...bearing(alex.token), remoteAddress })).statusCode).toBe(
      200,
    );
  });

  test('unknown routes count too', async () => {
    const refusal = await repeatUntilRefused({ url: '/nothing', remoteAddress: '192.0.2.2' });

    expect(refusal).toMatchObject({ allowed: 3000 });
  });

  const signInFrom = (remoteAddress, forwardedFor = remoteAddress) => ({
    method: 'POST',
    url: '/auth/verify',
    headers: { 'x-forwarded-for': forwardedFor },
    remoteAddress,
  });

  test.each([
    ['its own address', ['192.0.2.3'], ['192.0.2.3'], 429],
    ['another address of its IPv6 network', ['2001:db8::1'], ['2001:db8::2'], 429],
    ['an address that it only claims', ['192.0.2.4'], ['192.0.2.4', '192.0.2.5'], 429],
    ['another client of the proxy', ['127.0.0.1', '192.0.2.6'], ['127.0.0.1', '192.0.2.7'], 400],
  ])(
    "a client's 100 sign-in tries are spent, and the next comes from %s",
    async (_, first, next, status) => {
      expect(await repeatUntilRefused(signInFrom(...first))).toMatchObject({ allowed: 100 });

      expect((await world.server.inject(signInFrom(...next))).statusCode).toBe(status);
    },
  );
});

describe('on a socket', () => {
  const closing = async ({ socket }) => (await once(socket, 'close')).join(' ');

  const sendHeartbeats = async ({ socket }, count) => {
    for (let sent = 0; sent < count; sent++) {
      socket.send('{"type":"ping"}');
      await once(socket, 'message');
    }
  };

  test('a message over 1 KB closes it as too big', async () => {
    const line = await listenAs(world.server, await world.signIn());

    line.socket.send('x'.repeat(1025));

    expect(await line.closeCode).toBe(1009);
  });

  test('the 61st message of a minute closes it', async () => {
    const line = await listenAs(world.server, await world.signIn());
    await sendHeartbeats(line, 59);

    line.socket.send('{"type":"ping"}');

    expect(await closing(line)).toBe('4429 A socket can send at most 60 messages a minute.');
  });

  test('the count starts anew each minute', async () => {
    const line = await listenAs(world.server, await world.signIn());
    await sendHeartbeats(line, 59);

    world.clock.advance(MINUTE);
    await sendHeartbeats(line, 60);

    expect(line.heard).toHaveLength(119);
  });

  test("a user's 21st socket takes the place of their oldest", async () => {
    const alex = await world.signIn();
    const oldestCloses = closing(await listenAs(world.server, alex));
    const second = await listenAs(world.server, alex);

    await Promise.all(Array.from({ length: 19 }, () => listenAs(world.server, alex)));

    expect(await oldestCloses).toBe('4429 A user can have at most 20 sockets.');
    await sendHeartbeats(second, 1);
    expect(second.heard).toEqual([{ type: 'pong' }]);
  });
});
