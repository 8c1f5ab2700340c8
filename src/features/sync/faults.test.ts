import { waitFor } from '@testing-library/react-native';
import { distinct, HOUR, toIso } from '@twinporch/domain';
import fc from 'fast-check';

import { cutOff } from '../../../dev/server/postgres.ts';
import { dropRequest, failWith, loseReply } from '../../../dev/standIns/network.ts';
import { addMedication, doseOf } from '../../../tests/support/doses.ts';
import { gatherRiveras } from '../../../tests/support/riveras.ts';
import { runPhone } from '../../../tests/support/runningPhone.tsx';
import { addTask } from '../../../tests/support/tasks.ts';
import { setUpWorld } from '../../../tests/support/world.ts';
import { logDose } from '../doses/logDose.ts';
import { queueStatus } from '../tasks/queueStatus.ts';

const world = setUpWorld();
beforeAll(() => {
  world.server.log.level = 'silent';
});

const STEP_COUNT = 120;
const TASK_COUNT = 20;
const LONGER_THAN_ANY_BACKOFF = { timeout: 60_000 };

const arrive = (_, send) => send();
const arriveTwice = (_, send) => send().then(send);
const FATES = [arrive, arrive, arrive, arrive, arriveTwice, dropRequest, loseReply, failWith(502)];

/** Three phones on a server of their own. While the network misbehaves, a seed picks each request's fate. */
const gatherPhones = async () => {
  const family = await gatherRiveras(world);
  const { alex, sam, rosa, leo } = family;
  const medication = await addMedication(alex, leo);
  const tasks = await Promise.all(
    Array.from({ length: TASK_COUNT }, () => addTask(family, { assigneeId: rosa.id })),
  );

  let server = await world.startServer({ LOG_LEVEL: 'silent' });
  const PORT = new URL(server.listeningOrigin).port;
  let fates = [];
  const meetFate = (request, send) => (fates.pop() ?? arrive)(request, send);
  const phones = await Promise.all(
    [alex, sam, rosa].map(member => runPhone(server, member, meetFate)),
  );

  return {
    medication,
    tasks,
    phones,
    /** The doses that a phone called saved or queued, and the tasks that one showed as done. */
    promised: { clientIds: [], taskIds: [] },
    stored: () => family.changesFor(alex),
    stopServer: () => server.close(),
    restartServer: async () => {
      await server.close();
      server = await world.startServer({ LOG_LEVEL: 'silent', PORT });
    },
    misbehave: (seed: number) => {
      fates = fc.sample(fc.constantFrom(...FATES), { seed, numRuns: 5000, unbiased: true });
    },
    calmDown: () => {
      fates = [];
      phones.forEach(phone => phone.network.setAirplaneMode(false));
    },
  };
};

const logADose = async ({ medication, promised }, phone, hoursAgo) => {
  const givenAt = toIso(world.clock.now() - hoursAgo * HOUR);
  const dose = doseOf(medication, '09:00', { givenAt, note: '', confirmedDoseIds: [] });
  const { kind } = await phone.dispatch(logDose(medication, dose));
  if (kind !== 'tooClose') promised.clientIds.push(dose.clientId);
};

const completeATask = async ({ tasks, promised }, phone, pick) => {
  const task = tasks[pick % TASK_COUNT];
  await phone.dispatch(queueStatus(task, 'done'));
  promised.taskIds.push(task.id);
};

const loseSignal = (_, phone) => phone.network.setAirplaneMode(true);
const findSignal = (_, phone) => phone.network.setAirplaneMode(false);
const killApp = (_, phone) => phone.killAndRelaunch();

const logAsServerRestarts = (scene, ...dose) =>
  Promise.all([logADose(scene, ...dose), scene.restartServer()]);

const logAsDatabaseIsCut = (scene, ...dose) =>
  Promise.all([logADose(scene, ...dose), cutOff(world.databaseUrl).then(reconnect => reconnect())]);

const weighted = (weight, action) => ({ weight, arbitrary: fc.constant(action) });
const aStep = fc.record({
  action: fc.oneof(
    weighted(12, logADose),
    weighted(7, completeATask),
    weighted(3, loseSignal),
    weighted(3, findSignal),
    weighted(3, killApp),
    weighted(1, logAsServerRestarts),
    weighted(1, logAsDatabaseIsCut),
  ),
  phoneIndex: fc.nat(2),
  pick: fc.nat(600),
});

const byId = records => Object.fromEntries(records.map(record => [record.id, record]));

const pictureOn = phone => {
  const { queue, records } = phone.getState();
  return { queue, doses: records.doses, tasks: records.tasks };
};

const untilPhonesAgree = ({ phones, stored }) =>
  waitFor(async () => {
    const { doses, tasks } = await stored();
    const picture = { queue: [], doses: byId(doses), tasks: byId(tasks) };
    expect(phones.map(pictureOn)).toEqual([picture, picture, picture]);
  }, LONGER_THAN_ANY_BACKOFF);

describe.each([1, 2])('with seed %d', seed => {
  let scene;
  beforeEach(async () => {
    scene = await gatherPhones();
  });
  afterEach(() => scene.stopServer());

  test('through every fault, each entry is stored once and the phones end up agreeing', async () => {
    const { phones, promised } = scene;
    await untilPhonesAgree(scene);

    scene.misbehave(seed);
    for (const step of fc.sample(aStep, { seed, numRuns: STEP_COUNT, unbiased: true })) {
      await step.action(scene, phones[step.phoneIndex], step.pick);
    }
    scene.calmDown();
    await untilPhonesAgree(scene);

    const { doses, tasks } = await scene.stored();
    const done = tasks.filter(({ status }) => status === 'done');
    expect(doses.map(({ clientId }) => clientId).sort()).toEqual(promised.clientIds.sort());
    expect(done.map(({ id }) => id).sort()).toEqual(distinct(promised.taskIds).sort());

    // What is on their disks agrees too.
    await Promise.all(phones.map(phone => phone.killAndRelaunch()));
    await untilPhonesAgree(scene);
  });
});

test('a phone gets a dose that was logged while its server was not listening', async () => {
  const { alex, sam, leo } = await gatherRiveras(world);
  const phone = await runPhone(world.server, sam);
  const medication = await addMedication(alex, leo);
  await waitFor(() => expect(phone.getState().records.medications).toEqual(byId([medication])));

  const reconnect = await cutOff(world.databaseUrl);
  await reconnect();
  const entry = doseOf(medication, '08:05');
  const dose = await waitFor(() => alex.create('/doses', entry));

  await waitFor(() => expect(pictureOn(phone).doses).toEqual(byId([dose])));
});
