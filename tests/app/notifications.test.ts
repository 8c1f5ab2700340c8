import { waitFor } from '@testing-library/react-native';

import { dropRequest } from '../../dev/standIns/network.ts';
import { saveLockSettings } from '../../src/features/lock/lockSettings.ts';
import { addMedication, doseOf } from '../support/doses.ts';
import { anEvent } from '../support/events.ts';
import { launchOn, openPhone, prepareDevice } from '../support/phone.tsx';
import { devicesOf } from '../support/reminders.ts';
import { gatherRiveras, tokenOf } from '../support/riveras.ts';
import { addTask } from '../support/tasks.ts';
import { TODAY } from '../support/time.ts';
import { setUpWorld } from '../support/world.ts';

const world = setUpWorld();

const openSettings = async phone => {
  await phone.openTab('Family');
  await phone.press(/^Notifications/);
  await phone.findByText('Quiet hours');
  return phone;
};

describe('the Notifications screen', () => {
  test('saves each of two switches flipped in quick succession', async () => {
    const { sam, changesFor } = await gatherRiveras(world);
    const phone = await openSettings(await openPhone(world, sam));

    await phone.press('Events by email');
    await phone.press('Tasks by push');

    await waitFor(async () =>
      expect((await changesFor(sam)).notificationPrefs).toMatchObject({
        event: { push: true, email: false },
        task: { push: false, email: true },
      }),
    );
  });

  test('puts a switch back, and says why, when it cannot be saved', async () => {
    const { sam } = await gatherRiveras(world);
    const phone = await openSettings(await openPhone(world, sam));
    phone.device.network.interfere(/notification-prefs/, dropRequest);

    await phone.press('Events by email');

    await phone.findByText(/can’t be reached/);
    await waitFor(() => expect(phone.getByLabelText('Events by email')).toBeChecked());
  });

  test('keeps two equal quiet times on screen until one is changed, and then saves', async () => {
    const { sam } = await gatherRiveras(world);
    const phone = await openSettings(await openPhone(world, sam));

    await phone.press('Quiet hours');
    await phone.pick('From', '07:00');
    await phone.findByText('Choose two different times');
    await phone.pick('To', '15:00');
    await phone.press('Back');

    expect(await phone.findByText('Quiet from 7:00 AM to 3:00 PM')).toBeOnTheScreen();
  });

  test('offers a caregiver no custody transfers', async () => {
    const { rosa } = await gatherRiveras(world);

    const phone = await openSettings(await openPhone(world, rosa));

    expect(phone.queryByText('Custody transfers')).toBeNull();
  });
});

describe('the permission', () => {
  test('is asked for once the family has something to remind of', async () => {
    const family = await gatherRiveras(world);
    const phone = await openPhone(world, family.sam);
    await phone.openTab('Family');
    expect(phone.device.push.setting).toBe('unasked');

    await addTask(family);

    await waitFor(async () =>
      expect(await devicesOf(world, family.sam)).toMatchObject([{ platform: 'ios' }]),
    );
  });

  test('is read again on return from the system settings', async () => {
    const { sam } = await gatherRiveras(world);
    const device = await prepareDevice(world, sam);
    device.push.setting = 'denied';
    const phone = await openSettings(launchOn(device));

    await phone.press('Open settings');
    device.setAppState('background');
    device.push.setting = 'granted';
    device.setAppState('active');

    expect(device.handedOver.settingsOpened).toBe(1);
    await phone.untilGone('Push off – email only');
    await waitFor(async () => expect(await devicesOf(world, sam)).toHaveLength(1));
  });
});

describe('a tapped notification', () => {
  const tap = (device, category: string, target) => device.push.tap({ category, text: '', target });

  const addTaskTarget = async (family, assigneeId = family.sam.id) => {
    const task = await addTask(family, { assigneeId, notes: 'Ask for a spacer' });
    return { familyId: family.familyId, opens: 'task', taskId: task.id };
  };

  test('opens its event on a cold start', async () => {
    const { familyId, alex, sam, mia } = await gatherRiveras(world);
    const fields = { familyId, childIds: [mia.id], notes: 'Bring shin guards' };
    const event = await alex.create('/events', anEvent('15:30', '16:30', fields));
    const { device, openTab, quit } = await openPhone(world, sam);
    await openTab('Family');
    quit();

    tap(device, 'event', { familyId, opens: 'event', eventId: event.id, date: TODAY });

    expect(await launchOn(device).findByText('Bring shin guards')).toBeOnTheScreen();
  });

  test.each([
    ['medications', /Cetirizine/],
    ['doseHistory', /Spat some out/],
  ])("opens the child's %s", async (opens, text) => {
    const { familyId, alex, sam, leo } = await gatherRiveras(world);
    const medication = await addMedication(alex, leo, { name: 'Cetirizine' });
    await alex.create('/doses', doseOf(medication, '08:05', { note: 'Spat some out' }));
    const phone = await openPhone(world, sam);
    await phone.openTab('Family');

    tap(phone.device, 'medication', { familyId, opens, childId: leo.id });

    expect(await phone.findByText(text)).toBeOnTheScreen();
  });

  test('opens its task in another family', async () => {
    const [{ rosa }, other] = [await gatherRiveras(world), await gatherRiveras(world)];
    const invite = await other.alex.create('/invites', {
      familyId: other.familyId,
      role: 'coparent',
    });
    world.clock.advance(1);
    await rosa.create('/invites/accept', { token: tokenOf(invite), displayName: 'Rosa' });
    const phone = await openPhone(world, rosa);
    await phone.openTab('Family');

    tap(phone.device, 'task', await addTaskTarget(other, rosa.id));

    expect(await phone.findByText('Ask for a spacer')).toBeOnTheScreen();
  });

  test('opens its screen once the app is unlocked', async () => {
    const family = await gatherRiveras(world);
    const device = await prepareDevice(world, family.sam);
    const lock = { lockEnabled: true, lockDelayMin: 0 };
    await saveLockSettings(device.storage.settings, { [family.sam.id]: lock });
    device.lockPrompt.answer = null;
    tap(device, 'task', await addTaskTarget(family));
    const phone = launchOn(device);
    await waitFor(() => expect(device.lockPrompt.asked).toHaveLength(1));

    device.lockPrompt.finish('passed');

    expect(await phone.findByText('Ask for a spacer')).toBeOnTheScreen();
  });

  test('asks before it leaves an editor with unsaved changes', async () => {
    const family = await gatherRiveras(world);
    const phone = await openPhone(world, family.sam);
    await phone.openTab('Tasks');
    await phone.press('Add task');
    await phone.type('Title', 'Sign the form');

    tap(phone.device, 'task', await addTaskTarget(family));
    await phone.press('Discard changes');

    expect(await phone.findByText('Ask for a spacer')).toBeOnTheScreen();
  });

  test('of a family that the user has left says so', async () => {
    const { sam } = await gatherRiveras(world);
    const phone = await openPhone(world, sam);

    tap(phone.device, 'task', { familyId: 'left', opens: 'task', taskId: 'gone' });

    expect(await phone.findByText(/a family that you’re not in/)).toBeOnTheScreen();
  });
});
