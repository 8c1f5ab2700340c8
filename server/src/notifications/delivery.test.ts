import { sql } from 'kysely';

import { deliverReminders } from '../../../dev/server/deliverReminders.ts';
import { addMedication, doseOf } from '../../../tests/support/doses.ts';
import { deliverAt, setPrefs, subjectsTo } from '../../../tests/support/reminders.ts';
import { gatherRiveras } from '../../../tests/support/riveras.ts';
import { at } from '../../../tests/support/time.ts';
import { setUpWorld } from '../../../tests/support/world.ts';
import { queueDeliveries } from './deliveries.ts';
import { sweep } from './sweep.ts';
import { capBackoff, releaseAbandonedJobs } from './worker.ts';

const world = setUpWorld();

/** The Riveras, with a dose for Leo at 10:00. */
const familyWithDose = async () => {
  const family = await gatherRiveras(world);
  return {
    ...family,
    medication: await addMedication(family.alex, family.leo, { times: ['10:00'] }),
  };
};

const failToSendAt = async (time: string) => {
  world.inbox.setDown(true);
  await deliverAt(world, time);
  world.inbox.setDown(false);
};

describe('several processes', () => {
  test('two servers send each reminder once', async () => {
    const families = await Promise.all(Array.from({ length: 6 }, familyWithDose));
    const other = await world.startServer();
    world.clock.set(at('10:00'));

    await Promise.all([deliverReminders(world.server), deliverReminders(other)]);
    await other.close();

    for (const { sam } of families)
      expect(subjectsTo(world, sam)).toEqual(['Medication due for Leo']);
  });

  test('a restart between the sweep and the sending loses no reminder', async () => {
    const { sam } = await familyWithDose();
    const stopped = await world.startServer();
    world.clock.set(at('10:00'));
    await sweep(stopped);
    await stopped.close();

    await deliverAt(world, '10:02');

    expect(subjectsTo(world, sam)).toEqual(['Medication due for Leo']);
  });

  test('the jobs of a process that was killed are taken over', async () => {
    const { sam } = await familyWithDose();
    world.clock.set(at('10:00'));
    await sweep(world.server);
    await sql`update graphile_worker._private_jobs
      set locked_by = 'killed', locked_at = now() - interval '3 minutes'`.execute(
      world.server.database,
    );

    await releaseAbandonedJobs(world.server.database);
    await deliverAt(world, '10:03');

    expect(subjectsTo(world, sam)).toEqual(['Medication due for Leo']);
  });
});

describe('an SMTP failure', () => {
  test('is retried', async () => {
    const { sam } = await familyWithDose();
    await failToSendAt('10:00');
    expect(subjectsTo(world, sam)).toEqual([]);

    await deliverAt(world, '10:01', '10:02');

    expect(subjectsTo(world, sam)).toEqual(['Medication due for Leo']);
  });

  test('is retried within three minutes, however often it has failed', async () => {
    const { database } = world.server;
    await familyWithDose();
    await failToSendAt('10:00');
    await sql`update graphile_worker._private_jobs set attempts = 20`.execute(database);

    await capBackoff(database);
    await failToSendAt('10:45');

    const { rows } = await sql`select distinct run_at < now() + interval '3 minutes' as is_soon
      from graphile_worker.jobs`.execute(database);
    expect(rows).toEqual([{ isSoon: true }]);
  });

  test('is not retried once the dose has been given', async () => {
    const { sam, rosa, medication } = await familyWithDose();
    await failToSendAt('10:00');
    await rosa.create('/doses', doseOf(medication, '10:00'));

    await deliverAt(world, '10:01');

    expect(subjectsTo(world, sam)).toEqual([]);
  });

  test('is not retried once the dose is missed', async () => {
    const { sam } = await familyWithDose();
    await failToSendAt('10:00');

    await deliverAt(world, '11:31');

    expect(subjectsTo(world, sam)).toEqual([]);
  });

  test('is not retried for a member who was removed meanwhile', async () => {
    const { familyId, alex, sam } = await familyWithDose();
    await failToSendAt('10:00');
    await alex.delete(`/families/${familyId}/members/${sam.id}`);

    await deliverAt(world, '10:01');

    expect(subjectsTo(world, alex)).toEqual(['Medication due for Leo']);
    expect(subjectsTo(world, sam)).toEqual([]);
  });

  test('leaves jobs that hold no name', async () => {
    await familyWithDose();
    await failToSendAt('10:00');

    const { rows } = await sql`select * from graphile_worker._private_jobs`.execute(
      world.server.database,
    );

    expect(rows).not.toEqual([]);
    expect(JSON.stringify(rows)).not.toMatch(/Leo|Rivera|Sam|Amoxicillin/);
  });
});

describe('a family whose sweep fails', () => {
  const swapSeal = async ({ medication: { id } }, sealed: Buffer) => {
    const { database } = world.server;
    const before = await database
      .selectFrom('medications')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    await database.updateTable('medications').set({ sealed }).where('id', '=', id).execute();
    return before.sealed;
  };

  let broken, soundSeal, logError;
  beforeEach(async () => {
    broken = await familyWithDose();
    soundSeal = await swapSeal(broken, Buffer.from('damaged'));
    logError = jest.spyOn(world.server.log, 'error').mockImplementation();
  });
  afterEach(async () => {
    await swapSeal(broken, soundSeal);
    logError.mockRestore();
  });

  test('does not hold up the others', async () => {
    const { sam } = await familyWithDose();

    await deliverAt(world, '10:00');

    expect(subjectsTo(world, sam)).toEqual(['Medication due for Leo']);
  });

  test('is tried again after a minute and no sooner', async () => {
    await deliverAt(world, '10:00', '10:00');
    expect(logError).toHaveBeenCalledTimes(1);

    await swapSeal(broken, soundSeal);
    await deliverAt(world, '10:01');
    expect(subjectsTo(world, broken.sam)).toEqual(['Medication due for Leo']);
  });
});

describe('a possible double dose', () => {
  /** Sam logs a dose, and then Rosa's arrives from her phone's queue. */
  const giveTwice = async ({ sam, rosa, medication }) => {
    await sam.create('/doses', doseOf(medication, '08:50'));
    return rosa.create('/doses', doseOf(medication, '08:55', { queued: true }));
  };

  test('is told at once to the parents and both givers, and to no other caregiver', async () => {
    const family = await familyWithDose();
    const nana = await family.welcome('Nana', 'caregiver', [family.leo.id]);
    await giveTwice(family);

    await world.deliverReminders();

    for (const member of [family.alex, family.sam, family.rosa]) {
      expect(subjectsTo(world, member)).toEqual(['Possible double dose for Leo']);
    }
    expect(subjectsTo(world, nana)).toEqual([]);
  });

  test('is emailed whatever the settings, and names no medication', async () => {
    const family = await familyWithDose();
    await setPrefs(family.alex, family.familyId, { medication: { push: false, email: false } });
    await giveTwice(family);

    await world.deliverReminders();

    const [email] = world.emailsTo(family.alex.email);
    expect(email.subject).toBe('Possible double dose for Leo');
    expect(JSON.stringify(email)).not.toMatch(/amoxicillin/i);
  });

  test('is not retried once one of the doses is marked as entered in error', async () => {
    const family = await familyWithDose();
    const dose = await giveTwice(family);
    await failToSendAt('09:00');
    await family.rosa.post(`/doses/${dose.id}/error`);

    await deliverAt(world, '09:01');

    expect(subjectsTo(world, family.alex)).toEqual([]);
  });
});

test('the database lets no member queue a job for another family', async () => {
  const [{ familyId, rosa }, other] = [await gatherRiveras(world), await gatherRiveras(world)];

  const queuing = world.server.store.write({ userId: rosa.id, familyId, by: 'members' }, ({ db }) =>
    queueDeliveries({ db, familyId: other.familyId }, [{ userId: other.sam.id, doubleDoseId: '' }]),
  );

  await expect(queuing).rejects.toMatchObject({ code: '42501' });
});
