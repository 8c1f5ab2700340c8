import { once } from 'node:events';
import { request as httpRequest } from 'node:http';

import { createCaller } from '../../dev/server/caller.ts';
import { createThrowawayDatabase, dropDatabase } from '../../dev/server/postgres.ts';
import { foundFamily, tokenOf } from '../../tests/support/riveras.ts';
import { runServer } from '../../tests/support/serverProcess.ts';
import { listenAs } from '../../tests/support/socket.ts';
import { freshEmail, setUpWorld } from '../../tests/support/world.ts';
import { systemClock } from './clock.ts';

// The real entry reads the real time, so sessions and trials have to start by it.
const world = setUpWorld({ clock: systemClock });

/** A request that the server has begun on, and whose body is yet to be sent. */
const beginAddingAChild = async ({ listeningOrigin }, { token }) => {
  const request = httpRequest(`${listeningOrigin}/children`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(request, 'continue');
  return request;
};

test.each([
  ['npm', 'signal'],
  ['the whole process group', 'signalGroup'],
])('SIGTERM to %s closes the sockets, finishes a request and exits with 0', async (_, signal) => {
  const { familyId, alex } = await foundFamily(world);
  const server = await runServer(world).listening();
  const line = await listenAs(server, alex);
  const request = await beginAddingAChild(server, alex);

  server[signal]('SIGTERM');
  await line.closeCode;
  request.end(JSON.stringify({ familyId, name: 'Mia' }));

  const [reply] = await once(request, 'response');
  expect([reply.statusCode, await server.exitCode]).toEqual([201, 0]);
  expect(server.output).not.toMatch(/"level":[456]0/);
});

test('phones that have gone silent do not keep the server from stopping', async () => {
  const alex = await world.signIn();
  const server = await runServer(world).listening();
  const { socket } = await listenAs(server, alex);
  const cutOff = once(await beginAddingAChild(server, alex), 'error');
  socket.pause();

  expect(await server.signal('SIGTERM')).toBe(0);

  expect(await cutOff).toMatchObject([{ code: 'ECONNRESET' }]);
  socket.terminate();
});

test('two processes start and migrate an empty database at once', async () => {
  const DATABASE_URL = await createThrowawayDatabase();
  const startAndStop = async () => {
    const server = await runServer(world, { DATABASE_URL }).listening();
    const { status } = await fetch(`${server.listeningOrigin}/health`);
    return { status, exitCode: await server.signal('SIGTERM') };
  };

  const outcomes = await Promise.all([startAndStop(), startAndStop()]).finally(() =>
    dropDatabase(DATABASE_URL),
  );

  expect(outcomes).toEqual(Array(2).fill({ status: 200, exitCode: 0 }));
});

test("with a key that is not the database's, the server stops with one line", async () => {
  await foundFamily(world);

  const server = runServer(world, { DATA_KEYS: Buffer.alloc(32, 7).toString('base64') });

  expect(await server.exitCode).toBe(1);
  expect(server.output).toMatch(
    /^Twinporch cannot start: .* a key that DATA_KEYS does not hold\n$/,
  );
});

test('no code, token or typed text reaches the log', async () => {
  const server = await runServer(world).listening();
  const stranger = createCaller(server.listeningOrigin);
  const email = freshEmail();

  await stranger.create('/auth/code', { email });
  const code = world.codeFor(email);
  const { token } = await stranger.create('/auth/verify', { email, code });
  const alex = createCaller(server.listeningOrigin, token);
  const family = await alex.create('/families', {
    name: 'Riveras',
    displayName: 'Alex',
    timezone: 'UTC',
  });
  const invite = tokenOf(await alex.create('/invites', { familyId: family.id, role: 'coparent' }));
  await alex.create('/invites/preview', { token: invite });
  for (const ending of ['', '/', '%zz', invite + invite]) {
    await stranger.get(`/invite/${invite}${ending}`);
  }
  const line = await listenAs(server, { token });
  line.socket.send(token.repeat(30));
  await line.closeCode;
  await server.signal('SIGTERM');

  expect(server.output).toContain('"url":"/invite/:token"');
  for (const secret of [token, invite, email, 'Riveras'])
    expect(server.output).not.toContain(secret);
  expect(server.output).not.toMatch(new RegExp(`\\b${code}\\b`));
});
