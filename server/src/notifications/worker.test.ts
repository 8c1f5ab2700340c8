import { EventEmitter, once } from 'node:events';

import { sql } from 'kysely';

import { openInbox } from '../../../dev/server/inbox.ts';
import { gatherRiveras } from '../../../tests/support/riveras.ts';
import { addTask } from '../../../tests/support/tasks.ts';
import { isoAt } from '../../../tests/support/time.ts';
import { setUpWorld } from '../../../tests/support/world.ts';
import { startReminders } from './worker.ts';

const world = setUpWorld();
const heard = new EventEmitter();

let inbox, server, stopReminders;
beforeEach(async () => {
  inbox = await openInbox(email => heard.emit('email', email));
  server = await world.startServer({ SMTP_URL: inbox.url });
  stopReminders = startReminders(server);
});
afterEach(async () => {
  await stopReminders();
  await server.close();
  await inbox.close();
});

const emailForTaskDue = async (time: string) => {
  const arrival = once(heard, 'email');
  await addTask(await gatherRiveras(world), { dueAt: isoAt(time) });
  const [email] = await arrival;
  return email;
};

test('a running server sweeps and sends by itself', async () => {
  expect(await emailForTaskDue('10:00')).toMatchObject({ subject: 'A task is due at 10:00' });
});

test('sending goes on after the database failed to mark a job as done', async () => {
  jest.spyOn(server.log, 'warn').mockImplementation(() => heard.emit('warning'));
  await sql`create function fail() returns trigger language plpgsql
    as $$ begin raise exception 'Down'; end $$;
    create trigger fail before delete on graphile_worker._private_jobs
    execute function fail()`.execute(server.database);
  await Promise.all([once(heard, 'warning'), emailForTaskDue('09:30')]);
  await sql`drop function fail cascade`.execute(server.database);

  expect(await emailForTaskDue('10:00')).toMatchObject({ subject: 'A task is due at 10:00' });
});
