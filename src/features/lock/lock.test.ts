import { HOUR, MINUTE } from '@twinporch/domain';
import { setImmediate as settle } from 'node:timers/promises';

import '../translations/setUp.ts';

import { createFakeClock } from '../../../dev/standIns/clock.ts';
import { createFakeDevice, plantSession } from '../../../dev/standIns/device.ts';
import { at } from '../../../tests/support/time.ts';
import { beginSession, forgetSession, launch } from '../session/signInAndOut.ts';
import { createStore } from '../store/store.ts';
import { askOwner } from './askOwner.ts';
import { setLockDelay, switchLock } from './changeLock.ts';
import { restoreLock, watchAbsences } from './guardApp.ts';
import { selectIsCovered, selectLockSettings } from './lockSlice.ts';

const ALEX = { token: 'token-of-alex', user: { id: 'alex' }, families: [] };
const SAM = { token: 'token-of-sam', user: { id: 'sam' }, families: [] };

let clock, device, prompt, store, stopWatching;

const coldStart = async () => {
  stopWatching?.();
  store = createStore(device);
  stopWatching = store.dispatch(watchAbsences());
  await store.dispatch(launch());
  await store.dispatch(restoreLock());
};

/** From here on, each prompt stays open until the test answers it. */
const lockAfter = async minutes => {
  await store.dispatch(switchLock(true));
  await store.dispatch(setLockDelay(minutes));
  prompt.answer = null;
  prompt.asked = [];
};

const leaveFor = ms => {
  device.setAppState('background');
  clock.advance(ms);
  device.setAppState('active');
};

const answer = async result => {
  prompt.finish(result);
  await settle();
};

const handOverTo = async account => {
  await store.dispatch(forgetSession());
  await store.dispatch(beginSession(account));
};

const isLocked = () => store.getState().lock.locked;
const isCovered = () => selectIsCovered(store.getState());
const isLockOn = () => selectLockSettings(store.getState()).lockEnabled;

beforeEach(async () => {
  clock = createFakeClock(at('09:00'));
  device = createFakeDevice({ serverUrl: 'https://twinporch.example', clock });
  prompt = device.lockPrompt;
  await plantSession(device, ALEX);
  await coldStart();
});

describe('a return to the app', () => {
  test.each([
    [0, 0, true],
    [1, 59, false],
    [1, 60, true],
    [5, 299, false],
    [5, 300, true],
    [15, 899, false],
    [15, 900, true],
  ])('with a delay of %i minutes, %i seconds away locks: %s', async (minutes, seconds, locks) => {
    await lockAfter(minutes);

    leaveFor(seconds * 1000);

    expect(isLocked()).toBe(locks);
  });

  test('with the lock off, no absence locks', () => {
    leaveFor(10 * HOUR);

    expect(isLocked()).toBe(false);
  });

  test('a clock that moved backwards locks', async () => {
    await lockAfter(15);

    leaveFor(-MINUTE);

    expect(isLocked()).toBe(true);
  });

  test('a short absence does not undo a lock', async () => {
    await lockAfter(5);
    leaveFor(HOUR);
    await answer('failed');

    leaveFor(MINUTE);

    expect(isLocked()).toBe(true);
  });

  test('each return to a locked app asks again', async () => {
    await lockAfter(5);
    leaveFor(HOUR);
    await answer('failed');

    leaveFor(MINUTE);

    expect(prompt.asked).toEqual(['biometry', 'biometry']);
  });

  test('time spent inactive, as under a call banner, does not count', async () => {
    await lockAfter(0);

    device.setAppState('inactive');
    clock.advance(HOUR);
    device.setAppState('active');

    expect(isLocked()).toBe(false);
  });

  test('the app is never uncovered on its way to the lock', async () => {
    await lockAfter(0);
    const concealed = [];
    store.subscribe(() => concealed.push(isCovered() || isLocked()));

    leaveFor(MINUTE);

    expect(new Set(concealed)).toEqual(new Set([true]));
  });
});

describe('a cold start', () => {
  test('it locks and asks, whatever the delay', async () => {
    await lockAfter(15);

    await coldStart();

    expect(isLocked()).toBe(true);
    expect(prompt.asked).toEqual(['biometry']);
  });

  test('it asks only once the app is in front', async () => {
    await lockAfter(15);
    device.setAppState('inactive');
    await coldStart();
    expect(prompt.asked).toEqual([]);

    device.setAppState('active');

    expect(prompt.asked).toEqual(['biometry']);
  });

  test('it locks when the settings cannot be read', async () => {
    prompt.answer = null;
    await device.storage.settings.setMany({ lock: '{"alex":' });

    await coldStart();

    expect(isLocked()).toBe(true);
  });

  test('it does not lock Sign in', async () => {
    await lockAfter(0);
    await store.dispatch(forgetSession());

    await coldStart();

    expect(isLocked()).toBe(false);
  });
});

describe('the prompt', () => {
  beforeEach(async () => {
    await lockAfter(0);
    leaveFor(MINUTE);
  });

  test.each(['inactive', 'background'])(
    'a pass that comes while it keeps the app %s does not lock again',
    async status => {
      device.setAppState(status);
      clock.advance(20_000);
      await answer('passed');
      device.setAppState('active');

      expect(isLocked()).toBe(false);
    },
  );

  test('a pass that comes just after the passcode screen has closed unlocks', async () => {
    leaveFor(20_000);

    await answer('passed');

    expect(isLocked()).toBe(false);
  });

  test('a cancelled passcode screen does not open again by itself', async () => {
    device.setAppState('background');
    await answer('failed');
    device.setAppState('active');

    expect(isLocked()).toBe(true);
    expect(prompt.asked).toEqual(['biometry']);
  });

  test('a pass given while leaving is no good an hour later', async () => {
    device.setAppState('background');
    await answer('passed');

    leaveFor(HOUR);

    expect(isLocked()).toBe(true);
  });

  test('no second prompt is queued behind an open one', async () => {
    await store.dispatch(askOwner('unlock', 'passcode'));

    expect(prompt.asked).toEqual(['biometry']);
  });
});

describe('the switch', () => {
  test.each(['failed', 'noPasscode'])('the answer %s leaves the lock off', async result => {
    prompt.answer = result;

    await store.dispatch(switchLock(true));

    expect(isLockOn()).toBe(false);
  });

  test.each([
    ['failed', true],
    ['passed', false],
    ['noPasscode', false],
  ])('switched off with the answer %s, the lock is on: %s', async (result, isOn) => {
    await lockAfter(1);
    prompt.answer = result;

    await store.dispatch(switchLock(false));

    expect(isLockOn()).toBe(isOn);
  });

  test('walking away from its prompt still locks the app', async () => {
    await lockAfter(1);
    store.dispatch(switchLock(false));

    leaveFor(HOUR);

    expect(isLocked()).toBe(true);
  });
});

describe('a shared phone', () => {
  beforeEach(async () => {
    await lockAfter(5);
    leaveFor(HOUR);
    await handOverTo(SAM);
  });

  test('the next person is not locked in', () => {
    leaveFor(HOUR);

    expect(isLocked()).toBe(false);
  });

  test('the first person signs in again to find the lock as they left it', async () => {
    await store.dispatch(setLockDelay(15));

    await handOverTo(ALEX);

    expect(isLocked()).toBe(false);
    expect(selectLockSettings(store.getState())).toEqual({ lockEnabled: true, lockDelayMin: 5 });
  });
});
