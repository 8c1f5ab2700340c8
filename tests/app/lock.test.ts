import { waitFor } from '@testing-library/react-native';
import { HOUR } from '@twinporch/domain';
import { AccessibilityInfo, BackHandler, Keyboard, Platform } from 'react-native';

import { saveLockSettings } from '../../src/features/lock/lockSettings.ts';
import { showToast } from '../../src/shared/ui/Toasts.tsx';
import { launchOn, prepareDevice } from '../support/phone.tsx';
import { foundFamily, tokenOf } from '../support/riveras.ts';
import { isoAt } from '../support/time.ts';
import { setUpWorld } from '../support/world.ts';

const world = setUpWorld();

const LOCKED = 'Twinporch is locked';
const EVEN_HIDDEN = { includeHiddenElements: true };

let alex, familyId, user, device;

beforeEach(async () => {
  ({ alex, familyId } = await foundFamily(world));
  ({ user } = (await alex.get('/me')).body);
  device = await prepareDevice(world, alex);
});

const startWithLock = answer => {
  device.lockPrompt.answer = answer;
  const settings = { [user.id]: { lockEnabled: true, lockDelayMin: 5 } };
  return saveLockSettings(device.storage.settings, settings).then(() => launchOn(device));
};

const startAndUnlock = async () => {
  const phone = await startWithLock('passed');
  await phone.findByText('Calendar');
  return phone;
};

/** The prompt then stays open until the test answers it. */
const leaveUntilLocked = async phone => {
  device.lockPrompt.answer = null;
  device.setAppState('background');
  world.clock.advance(HOUR);
  device.setAppState('active');
  await phone.findByText(LOCKED);
};

const openSecurity = async phone => {
  await phone.openTab('Family');
  await phone.press(/^Security/);
};

describe('the Lock screen', () => {
  test('a cold start offers only unlocking and signing out', async () => {
    const phone = await startWithLock(null);
    await waitFor(() => phone.getByText('Calendar', EVEN_HIDDEN));

    expect(phone.getAllByText(/./).map(text => text.props.children)).toEqual([
      LOCKED,
      'Unlock to pick up where you left off.',
      'Unlock with Face ID',
      'Use device passcode',
      'Sign out',
    ]);
  });

  test('after a failed or cancelled prompt, the device passcode unlocks', async () => {
    const phone = await startWithLock('failed');
    await phone.findByText(/That didn’t unlock it/);
    device.lockPrompt.answer = 'passed';

    await phone.press('Use device passcode');

    await phone.untilGone(LOCKED);
    expect(device.lockPrompt.asked).toEqual(['biometry', 'passcode']);
  });

  test('a phone whose passcode was removed stays locked and says what to do', async () => {
    const phone = await startWithLock('noPasscode');

    expect(await phone.findByText(/This phone has no passcode/)).toBeVisible();
  });

  test('a prompt that never answers gets advice on the next try', async () => {
    const phone = await startWithLock(null);

    await phone.press('Unlock with Face ID');

    expect(await phone.findByText(/If no prompt appears/)).toBeVisible();
  });

  test('signing out and in again works while a prompt never answers', async () => {
    const phone = await startWithLock(null);

    await phone.press('Sign out');
    await phone.findByText('Sign out?');
    await phone.press('Sign out');
    await phone.type('Email', user.email);
    await phone.press('Send code');
    await phone.findByText('Check your email');
    await phone.type('6-digit code', world.codeFor(user.email));

    expect(await phone.findByText('Calendar')).toBeVisible();
  });

  test('signing out first warns of entries that have not synced', async () => {
    const task = { title: 'Sign the form', assigneeId: user.id, dueAt: isoAt('17:00') };
    await alex.create('/tasks', { familyId, ...task });
    const phone = await startAndUnlock();
    await phone.openTab('Tasks');
    device.network.setAirplaneMode(true);
    await phone.press('Complete Sign the form');
    await leaveUntilLocked(phone);

    await phone.press('Sign out');

    expect(await phone.findByText('1 entry has not synced yet')).toBeOnTheScreen();
  });
});

describe('behind the lock', () => {
  test('an open sheet and what was typed are hidden, and come back on unlocking', async () => {
    const phone = await startAndUnlock();
    await phone.press('Add your first child');
    await phone.type('Name', 'Ada');
    await phone.press('Back');
    await phone.findByText('Discard your changes?');

    await leaveUntilLocked(phone);
    expect(phone.queryByText('Discard your changes?')).toBeNull();
    device.lockPrompt.finish('passed');
    await phone.press('Keep editing');

    expect(await phone.findByLabelText('Name')).toHaveDisplayValue('Ada');
  });

  test('a toast is neither shown nor spoken', async () => {
    const phone = await startAndUnlock();
    await leaveUntilLocked(phone);

    showToast('Dose logged for Mia');

    expect(
      await waitFor(() => phone.getByText('Dose logged for Mia', EVEN_HIDDEN)),
    ).not.toBeVisible();
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
      'Dose logged for Mia',
    );
  });

  test('the keyboard is put away', async () => {
    const phone = await startAndUnlock();
    const dismiss = jest.spyOn(Keyboard, 'dismiss');

    await leaveUntilLocked(phone);

    await waitFor(() => expect(dismiss).toHaveBeenCalled());
  });

  test('Android’s back button leaves the app', async () => {
    const phone = await startAndUnlock();
    const onAndroid = jest.replaceProperty(Platform, 'OS', 'android');
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await leaveUntilLocked(phone).finally(onAndroid.restore);
    const [, pressBack] = listen.mock.lastCall;

    expect(pressBack()).toBe(true);
    expect(exitApp).toHaveBeenCalled();
  });

  test('an invite link waits for the unlock', async () => {
    const other = await foundFamily(world);
    const invite = await other.alex.create('/invites', {
      familyId: other.familyId,
      role: 'coparent',
    });
    const phone = await startWithLock(null);
    await phone.findByText(LOCKED);
    const lookUp = jest.fn((_, send) => send());
    device.network.interfere(/invites/, lookUp);

    device.openLink(`twinporch://invite/${tokenOf(invite)}`);
    device.lockPrompt.finish('failed');
    await phone.findByText(/That didn’t unlock it/);
    expect(lookUp).not.toHaveBeenCalled();
    device.lockPrompt.answer = 'passed';
    await phone.press('Unlock with Face ID');

    expect(await phone.findByText('Accept')).toBeVisible();
  });

  test('the app switcher shows a cover, which lifts without a prompt', async () => {
    const phone = await startAndUnlock();
    device.lockPrompt.answer = null;

    device.setAppState('inactive');
    await phone.untilGone(/./);
    device.setAppState('active');

    expect(await phone.findByText('Calendar')).toBeVisible();
  });
});

describe('Security', () => {
  test('the Family tab shows the chosen delay', async () => {
    const phone = await startAndUnlock();
    await openSecurity(phone);

    await phone.press('Immediately');
    await phone.press('Back');

    expect(await phone.findByText('Locks immediately')).toBeVisible();
  });

  test('with no biometrics enrolled, the switch is disabled and a hint says why', async () => {
    device.lockPrompt.enrolled = null;
    const phone = launchOn(device);

    await openSecurity(phone);

    expect(await phone.findByText('No face or fingerprint is set up')).toBeVisible();
    expect(phone.getByRole('switch', { name: 'App lock' })).toBeDisabled();
  });

  test('a fingerprint enrolled meanwhile enables the switch on return', async () => {
    device.lockPrompt.enrolled = null;
    const phone = launchOn(device);
    await openSecurity(phone);

    device.setAppState('background');
    device.lockPrompt.enrolled = 'fingerprint';
    device.setAppState('active');

    await phone.findByText(/Ask for your fingerprint/);
    expect(phone.getByRole('switch', { name: 'App lock' })).toBeEnabled();
  });
});
