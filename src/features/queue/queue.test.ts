import { createFakeClock } from '../../../dev/standIns/clock.ts';
import { dropRequest, failWith, loseReply } from '../../../dev/standIns/network.ts';
import { signInDirectly } from '../../../dev/server/caller.ts';
import { addMedication, AMOXICILLIN, doseOf } from '../../../tests/support/doses.ts';
import { prepareDevice } from '../../../tests/support/phone.tsx';
import { launchStoreOn } from '../../../tests/support/phoneStore.ts';
import { gatherRiveras } from '../../../tests/support/riveras.ts';
import { at } from '../../../tests/support/time.ts';
import { setUpWorld } from '../../../tests/support/world.ts';
import { logDose } from '../doses/logDose.ts';
import { selectDoses } from '../doses/selectors.ts';
import { beginSession, forgetSession } from '../session/signInAndOut.ts';
import { correctedNow } from '../sync/clockLag.ts';
import { syncNow } from '../sync/syncNow.ts';
import { clearQueue } from './entries.ts';

const world = setUpWorld();

const phoneOf = async (member, device = null) => {
  device ??= await prepareDevice(world, member);
  const store = await launchStoreOn(device);
  const sync = () => store.dispatch(syncNow());
  await sync();
  return {
    ...store,
    device,
    network: device.network,
    sync,
    log: (medication, time = '08:05') => {
      const { clientId, givenAt, amount } = doseOf(medication, time);
      return store.dispatch(
        logDose(medication, { clientId, givenAt, amount, note: '', confirmedDoseIds: [] }),
      );
    },
    signIn: async caller =>
      store.dispatch(beginSession({ token: caller.token, ...(await caller.get('/me')).body })),
    shownDoses: () => selectDoses(store.getState()),
    keysOnDisk: device.storage.queue.getAllKeys,
  };
};

const treatLeo = async () => {
  const family = await gatherRiveras(world);
  const { alex, sam, leo, changesFor } = family;
  const medication = await addMedication(alex, leo);
  const savedDoses = async () => (await changesFor(alex)).doses;
  return { ...family, medication, savedDoses, phone: await phoneOf(sam) };
};

const logOffline = async (phone, medication) => {
  phone.network.setAirplaneMode(true);
  await phone.log(medication);
  await phone.sync();
  phone.network.setAirplaneMode(false);
};

test.each([
  ['the request is dropped', dropRequest],
  ['the reply is lost after the server saved', loseReply],
  ['the server answers 503', failWith(503)],
  ["a hotspot's own page answers 403", failWith(403)],
])('when %s, the dose stays visible and arrives once', async (_, interference) => {
  const { phone, medication, savedDoses } = await treatLeo();
  const mend = phone.network.interfere(/POST \/doses/, interference);
  expect(await phone.log(medication)).toEqual({ kind: 'queued' });
  const shownCounts = new Set();
  phone.subscribe(() => shownCounts.add(phone.shownDoses().length));

  // This catch-up finishes while the upload still fails.
  await phone.sync();
  mend();
  await phone.sync();

  expect([...shownCounts]).toEqual([1]);
  expect(await savedDoses()).toEqual(phone.shownDoses());
  expect(await phone.keysOnDisk()).toEqual([]);
});

test('during its first try a dose is on disk, and no sync sends it past the check', async () => {
  const { phone, alex, medication, savedDoses } = await treatLeo();
  const first = await alex.create('/doses', doseOf(medication, '08:00'));
  let keysDuringTry;
  const mend = phone.network.interfere(/POST \/doses/, async (_, send) => {
    mend();
    keysDuringTry = await phone.keysOnDisk();
    await phone.sync();
    return send();
  });

  expect(await phone.log(medication)).toEqual({ kind: 'tooClose', doses: [first] });

  await phone.sync();
  expect(keysDuringTry).toHaveLength(1);
  expect(await phone.keysOnDisk()).toEqual([]);
  expect(await savedDoses()).toEqual([first]);
});

test('with a full disk, only an answer from the server counts as saved', async () => {
  const { phone, medication } = await treatLeo();
  phone.device.storage.queue.setMany = () => Promise.reject(new Error('Disk full'));

  expect(await phone.log(medication, '02:00')).toEqual({ kind: 'saved' });
  await phone.sync();
  phone.network.setAirplaneMode(true);
  expect(await phone.log(medication, '08:05')).toEqual({ kind: 'unsaved' });
});

test('a dose that was queued when the app closed is sent by the next launch', async () => {
  const { phone, sam, medication, savedDoses } = await treatLeo();
  await logOffline(phone, medication);

  await phoneOf(sam, phone.device);

  expect(await savedDoses()).toHaveLength(1);
});

test('a dose outlives an expired session, and arrives after the next sign-in', async () => {
  const { phone, sam, medication, savedDoses } = await treatLeo();
  await logOffline(phone, medication);
  await world.server.database.deleteFrom('sessions').where('userId', '=', sam.id).execute();
  await phone.sync();
  expect(phone.getState().session.token).toBeNull();

  await phone.signIn(await signInDirectly(world.server, sam.email));
  expect(phone.shownDoses()).toHaveLength(1);
  await phone.sync();

  expect(await savedDoses()).toMatchObject([{ giverName: 'Sam' }]);
});

test('a dose is neither sent nor shown under another account', async () => {
  const { phone, alex, medication, savedDoses } = await treatLeo();
  await logOffline(phone, medication);
  await phone.dispatch(forgetSession());

  await phone.signIn(alex);
  await phone.sync();

  expect([await savedDoses(), phone.shownDoses()]).toEqual([[], []]);
  expect(await phone.keysOnDisk()).toHaveLength(1);
});

test('a refused dose keeps its reason and does not hold up the next', async () => {
  const { phone, alex, mia, medication, savedDoses } = await treatLeo();
  await logOffline(phone, await addMedication(alex, mia));
  await logOffline(phone, medication);
  await world.server.database.deleteFrom('children').where('id', '=', mia.id).execute();

  await phone.sync();

  expect(await savedDoses()).toMatchObject([{ medicationId: medication.id }]);
  expect(phone.getState().queue).toMatchObject([
    { progress: 'refused', reason: 'This medication is no longer shared with you.' },
  ]);
});

test('when two offline phones log the same dose, both stay, are marked and are emailed', async () => {
  const { phone, alex, sam, rosa, medication, savedDoses } = await treatLeo();
  const rosasPhone = await phoneOf(rosa);
  await logOffline(phone, medication);
  await logOffline(rosasPhone, medication);

  await Promise.all([phone.sync(), rosasPhone.sync()]);
  await world.deliverReminders();

  const [one, other] = await savedDoses();
  expect([one.doubleDoseIds, other.doubleDoseIds]).toEqual([[other.id], [one.id]]);
  for (const { email } of [alex, sam, rosa]) {
    expect(world.emailsTo(email).map(({ subject }) => subject)).toContain(
      'Possible double dose for Leo',
    );
  }
});

test('a dose queued as 250 mg stays so when its medication was edited and stopped', async () => {
  const { phone, alex, medication, savedDoses } = await treatLeo();
  await logOffline(phone, medication);
  await alex.put(`/medications/${medication.id}`, {
    ...AMOXICILLIN,
    name: 'Cefdinir',
    doseAmount: 5,
    doseUnit: 'ml',
    active: false,
  });

  await phone.sync();

  expect(await savedDoses()).toMatchObject([
    { medicationName: 'Amoxicillin', amount: 250, unit: 'mg' },
  ]);
});

test("clearing a user's queue empties the disk and the store", async () => {
  const { phone, sam, medication } = await treatLeo();
  await logOffline(phone, medication);

  await phone.dispatch(clearQueue(sam.id));

  expect([await phone.keysOnDisk(), phone.getState().queue]).toEqual([[], []]);
});

test('a slow clock stays corrected when the app is started again offline', async () => {
  const { sam } = await gatherRiveras(world);
  const device = { ...(await prepareDevice(world, sam)), clock: createFakeClock(at('04:00')) };
  await phoneOf(sam, device);
  device.network.setAirplaneMode(true);

  const restarted = await phoneOf(sam, device);

  expect(restarted.dispatch(correctedNow())).toBe(at('09:00'));
});

test('a burst of reasons to sync makes one request', async () => {
  const { phone } = await treatLeo();
  const passOn = jest.fn((_, send) => send());
  phone.network.interfere(/changes/, passOn);

  await Promise.all([phone.sync(), phone.sync(), phone.sync()]);

  expect(passOn).toHaveBeenCalledTimes(1);
});
