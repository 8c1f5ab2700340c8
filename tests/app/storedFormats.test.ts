// Phones hold this format. Never edit the fixture to pass: read the old format, and add another.
import { waitFor } from '@testing-library/react-native';
import { newDoseSchema, statusChangeSchema } from '@twinporch/domain';

import { listenForInvites } from '../../src/features/invites/heldInvite.ts';
import { restoreLock } from '../../src/features/lock/guardApp.ts';
import { selectLockSettings } from '../../src/features/lock/lockSlice.ts';
import { sendQueue } from '../../src/features/queue/sendQueue.ts';
import { familyCache } from '../../src/features/records/cache.ts';
import { SHELVED_KINDS } from '../../src/features/records/records.ts';
import { THE_BEGINNING } from '../../src/features/records/recordsSlice.ts';
import { syncNow } from '../../src/features/sync/syncNow.ts';
import { writeJson } from '../../src/shared/device/json.ts';
import frozen from '../fixtures/phone-1.0.json';
import { launchOn, prepareDevice } from '../support/phone.tsx';
import { launchStoreOn } from '../support/phoneStore.ts';
import { furnishFamily } from '../support/routes.ts';
import { setUpWorld } from '../support/world.ts';

const world = setUpWorld();

/** A phone as version 1.0 left it. It is offline, so that all it shows comes from its disk. */
const frozenDevice = async () => {
  const device = await prepareDevice(world);
  const { cache, queue, settings } = device.storage;
  device.network.setAirplaneMode(true);
  await device.keychain.keepToken('token');
  await writeJson(cache, frozen.cache);
  await cache.setMany(frozen.cachePieces);
  await writeJson(queue, frozen.queue);
  await writeJson(settings, frozen.settings);
  return device;
};

const fieldNamesIn = ({ session, records }) => {
  const { overview } = records;
  const { family, members, formerMembers, invites, children, notificationPrefs } = overview;
  const lists = [session.account.families, members, formerMembers, invites, children];
  const shelves = SHELVED_KINDS.map(kind => Object.values(records[kind]));
  const firsts = [...lists, ...shelves].map(([first]) => first);
  return [session.account.user, overview, family, notificationPrefs, ...firsts].map(record =>
    Object.keys(record).sort(),
  );
};

test('each kind of record from 1.0 opens with the fields of one that is synced today', async () => {
  const { familyId, alex, nanny } = await furnishFamily(world);
  await alex.delete(`/families/${familyId}/members/${nanny.id}`);
  const today = await launchStoreOn(await prepareDevice(world, alex));
  await today.dispatch(syncNow());

  const upgraded = await launchStoreOn(await frozenDevice());

  expect(fieldNamesIn(upgraded.getState())).toEqual(fieldNamesIn(today.getState()));
});

test('the app shows the cache, the queue and the skipped step from 1.0', async () => {
  const device = await frozenDevice();
  await device.storage.settings.removeMany(['invite']);

  const phone = launchOn(device);

  expect(await phone.findByText('Set up the custody schedule')).toBeVisible();
  expect(phone.queryByText('Invite a co-parent or caregiver')).toBeNull();
  expect(phone.getByText('Soccer practice')).toBeVisible();
  await phone.openTab('Tasks');
  expect(await phone.findByRole('checkbox', { name: /Refill the inhaler/ })).toBeChecked();
  await phone.openTab('Today');
  await phone.press('Log dose');
  expect(await phone.findByText(/Dose already logged at 8:05/)).toBeVisible();
});

test('an old dose is found on its shelf from 1.0, and an event by its index', async () => {
  const { cache: disk } = (await frozenDevice()).storage;
  const cache = familyCache(disk, frozen.cache.session.familyId);
  const [{ id }] = await cache.readShelves('events', THE_BEGINNING);

  await cache.write({ overview: await cache.readOverview(), deletions: [{ kind: 'events', id }] });

  expect(await cache.readShelves('events', THE_BEGINNING)).toEqual([]);
  expect(await cache.readShelves('doses', THE_BEGINNING)).toMatchObject([
    { note: 'With breakfast' },
  ]);
});

test("a queue from 1.0 is sent as requests that today's server understands", async () => {
  const device = await frozenDevice();
  const bodies = [];
  device.network.setAirplaneMode(false);
  device.network.interfere(/./, async ({ data }) => {
    bodies.push(JSON.parse(data));
    return { status: 200, data: {} };
  });

  await (await launchStoreOn(device)).dispatch(sendQueue());

  const [dose, completion] = bodies;
  expect(newDoseSchema.parse(dose)).toMatchObject({
    givenAt: '2027-01-07T13:05:00.000Z',
    amount: 250,
    unit: 'mg',
    queued: true,
  });
  expect(statusChangeSchema.parse(completion)).toMatchObject({
    status: 'done',
    changedAt: '2027-01-07T14:00:00.000Z',
  });
});

test('the lock and a waiting invite from 1.0 are kept', async () => {
  const { dispatch, getState } = await launchStoreOn(await frozenDevice());

  dispatch(listenForInvites());
  await dispatch(restoreLock());

  expect(selectLockSettings(getState())).toEqual({ lockEnabled: true, lockDelayMin: 5 });
  await waitFor(() => expect(getState().session.inviteToken).toBe('an-invite-token'));
});
