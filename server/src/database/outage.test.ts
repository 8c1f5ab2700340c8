import { setTimeout as pause } from 'node:timers/promises';

import { MINUTE, toIso } from '@twinporch/domain';
import pg from 'pg';

import { createCaller } from '../../../dev/server/caller.ts';
import { cutOff } from '../../../dev/server/postgres.ts';
import { gatherRiveras } from '../../../tests/support/riveras.ts';
import { runServer } from '../../../tests/support/serverProcess.ts';
import { listenAs } from '../../../tests/support/socket.ts';
import { taskBody } from '../../../tests/support/tasks.ts';
import { setUpWorld } from '../../../tests/support/world.ts';
import { systemClock } from '../clock.ts';

const world = setUpWorld({ clock: systemClock });

/** In a process of its own, where an error that nothing listens for would end the server. */
const serveRiveras = async () => {
  const family = await gatherRiveras(world);
  const server = await runServer(world).listening();
  return { ...family, server, alex: createCaller(server.listeningOrigin, family.alex.token) };
};

const until = async condition => {
  while (!(await condition())) await pause(20);
};

test('after an outage the server is healthy, has its phones catch up, listens and reminds', async () => {
  const family = await serveRiveras();
  const { server, alex, sam } = family;
  const oldLine = await listenAs(server, sam);

  const reconnect = await cutOff(world.databaseUrl);
  const during = await alex.get('/health');
  await server.logs(/not currently accepting connections.*Changes may go unheard/);
  await reconnect();

  expect(during).toMatchObject({ status: 503, body: { code: 'database_unreachable' } });
  expect(await oldLine.closeCode).toBe(1012);
  expect((await alex.get('/health')).status).toBe(200);

  const newLine = await listenAs(server, sam);
  await alex.create('/tasks', taskBody(family, { dueAt: toIso(Date.now() + 30 * MINUTE) }));
  await newLine.hear('task.changed');
  await until(() => world.emailsTo(sam.email).length > 0);
  expect(world.emailsTo(sam.email)).toMatchObject([
    { subject: expect.stringContaining('A task is due') },
  ]);
  expect(await server.signal('SIGTERM')).toBe(0);
});

test('a write whose connection is cut fails whole, and works when sent again', async () => {
  const { server, familyId, alex, sam, changesFor } = await serveRiveras();
  const blocker = new pg.Client(world.databaseUrl);
  await blocker.connect();
  await blocker.query('begin; lock table children in share mode');

  const firstTry = alex.post('/children', { familyId, name: 'Ada' });
  const cutTheBlocked = `select pg_terminate_backend(pid) from pg_locks
    where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
  await until(async () => (await blocker.query(cutTheBlocked)).rowCount > 0);
  await blocker.end();

  expect((await firstTry).status).toBe(500);
  await alex.create('/children', { familyId, name: 'Ada' });
  expect((await changesFor(sam)).children.map(({ name }) => name).sort()).toEqual([
    'Ada',
    'Leo',
    'Mia',
  ]);
  expect(await server.signal('SIGTERM')).toBe(0);
});
