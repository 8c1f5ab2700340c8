import { createCaller, signInDirectly } from '../../dev/server/caller.ts';
import { deliverReminders } from '../../dev/server/deliverReminders.ts';
import { openInbox } from '../../dev/server/inbox.ts';
import { latestCode } from '../../dev/server/latestCode.ts';
import { startLocalServer } from '../../dev/server/localServer.ts';
import { createThrowawayDatabase, dropDatabase } from '../../dev/server/postgres.ts';
import { createFakeClock } from '../../dev/standIns/clock.ts';
import { at } from './time.ts';

let addressCount = 0;

/** An address that no other test of the file has used. */
export const freshEmail = (name = 'someone') => `${name}${++addressCount}@example.com`;

/**
 * Gives a test file the real server on a database of its own, a real SMTP inbox, and a clock that
 * each test finds at 09:00 on TODAY. Tests stay apart by making their own people and families.
 */
export const setUpWorld = (standIns = {}) => {
  const world = {
    clock: createFakeClock(at('09:00')),
    server: null,
    inbox: null,
    databaseUrl: '',
    /** A caller without a session. */
    stranger: null,
    signIn: (name?: string) => signInDirectly(world.server, freshEmail(name)),
    emailsTo: (address: string) => world.inbox.emails.filter(email => email.to === address),
    codeFor: (address: string) => latestCode(world.inbox.emails, address),
    /** Sends what is due by the clock. Nothing goes out unless a test calls this. */
    deliverReminders: () => deliverReminders(world.server),
    /** Another server on the same database. The test closes it. */
    startServer: (settings = {}) =>
      startLocalServer(
        { DATABASE_URL: world.databaseUrl, SMTP_URL: world.inbox.url, ...settings },
        { clock: world.clock, ...standIns },
      ),
  };

  beforeAll(async () => {
    world.databaseUrl = await createThrowawayDatabase();
    world.inbox = await openInbox();
    world.server = await world.startServer();
    world.stranger = createCaller(world.server.listeningOrigin);
  });
  beforeEach(() => {
    world.clock.set(at('09:00'));
    world.inbox.setDown(false);
  });
  afterAll(async () => {
    await world.server?.close();
    await world.inbox?.close();
    await dropDatabase(world.databaseUrl);
  });
  return world;
};
