import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { render, screen, waitFor } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';
import { AppRegistry, DeviceEventEmitter, Linking, Share } from 'react-native';

import { changeAppState, native } from '../../../../tests/support/nativeModules.ts';
import { BillingUnavailable } from '../billing.ts';
import { createPhoneServices } from './phoneServices.ts';
import { requireHttps } from './requireHttps.ts';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

const launch = () => createPhoneServices('https://twinporch.example');

const heardFrom = subscribe => {
  const heard = [];
  subscribe(value => heard.push(value));
  return heard;
};

const changeNetwork = (type, isConnected) =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type, isConnected });

const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network'));

afterEach(() => {
  clearAllMockStorages();
  jest.useRealTimers();
});

describe('the release entry', () => {
  test('it opens on Sign in and hides the launch screen', async () => {
    const register = jest.spyOn(AppRegistry, 'registerComponent');
    jest.requireActual('../../../../index.js');
    const [name, provideApp] = register.mock.lastCall;
    const Twinporch = provideApp();

    render(<Twinporch />);

    expect(name).toBe('Twinporch');
    expect(await screen.findByText('Send code')).toBeVisible();
    await waitFor(() => expect(native.RNBootSplash.hide).toHaveBeenCalled());
  });

  test('it refuses an address that is not HTTPS', () => {
    expect(() => requireHttps('http://192.168.1.20:3000')).toThrow('must start with https://');
  });

  test('it drops a slash at the end of the address', () => {
    expect(requireHttps('https://twinporch.example/')).toBe('https://twinporch.example');
  });

  test('it has no store billing', async () => {
    await expect(launch().billing.purchase()).rejects.toBeInstanceOf(BillingUnavailable);
  });
});

describe('the locale', () => {
  test.each([
    ['US', 7],
    ['GB', 1],
    ['EG', 6],
  ])('in %s the week starts on day %i', (country, firstWeekday) => {
    native.RNLocalize.getCountry.mockReturnValueOnce(country);

    expect(launch().locale().firstWeekday).toBe(firstWeekday);
  });

  test('reading it does not ask the system again', () => {
    const { locale } = launch();

    locale();
    locale();

    expect(native.RNLocalize.getTimeZone).toHaveBeenCalledTimes(1);
  });

  test('it follows a new zone and clock style on a return to the app', () => {
    const { locale } = launch();
    native.RNLocalize.getTimeZone.mockReturnValueOnce('Europe/Madrid');
    native.RNLocalize.uses24HourClock.mockReturnValueOnce(true);

    changeAppState('active');

    expect(locale()).toEqual({ timeZone: 'Europe/Madrid', uses24HourClock: true, firstWeekday: 7 });
  });

  test('it stays the same object when nothing changed, so that no screen redraws', () => {
    const { locale } = launch();
    const before = locale();

    changeAppState('active');

    expect(locale()).toBe(before);
  });
});

describe('the connection', () => {
  test('only losing or regaining the network is a change', async () => {
    const changes = heardFrom(launch().network.onConnectedChange);
    await setImmediate();

    changeNetwork('wifi', true);
    changeNetwork('unknown', null);
    changeNetwork('none', false);
    changeNetwork('none', false);
    changeNetwork('cellular', true);

    expect(changes).toEqual([false, true]);
  });

  test('a phone that starts without a network says so', async () => {
    const { network } = launch();
    heardFrom(network.onConnectedChange);
    changeNetwork('none', false);

    expect(heardFrom(network.onConnectedChange)).toEqual([false]);
  });

  test('watching it calls no third party', async () => {
    heardFrom(launch().network.onConnectedChange);

    await setImmediate();

    expect(fetchSpy).not.toHaveBeenCalled();
  });
});

test('wiping the cache leaves the queue alone', async () => {
  const { cache, queue } = launch().storage;
  await queue.setMany({ alex: 'a dose' });

  await cache.clear();

  expect(await queue.getItem('alex')).toBe('a dose');
});

test('the clock ticks as the minute changes, and on a return to the app', () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-07T14:00:45Z') });
  const tick = jest.fn();
  launch().clock.onTick(tick);

  jest.advanceTimersByTime(15_000);
  changeAppState('active');

  expect(tick).toHaveBeenCalledTimes(2);
});

test('changes of the app’s state are passed on', () => {
  const states = heardFrom(launch().appState.onChange);

  changeAppState('background');

  expect(states).toEqual(['background']);
});

test('a link that starts the app is passed on', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('twinporch://invite/abc');

  expect(await launch().links.initialUrl()).toBe('twinporch://invite/abc');
});

test('a link that reaches the running app is passed on', () => {
  const opened = heardFrom(launch().links.onOpen);
  const [, onUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;

  onUrl({ url: 'twinporch://invite/abc' });

  expect(opened).toEqual(['twinporch://invite/abc']);
});

test('copied text reaches the clipboard', () => {
  launch().copyText('https://twinporch.example/invite/abc');

  expect(native.RNCClipboard.setString).toHaveBeenCalledWith(
    'https://twinporch.example/invite/abc',
  );
});

test('sharing finishes though the share sheet never answers', async () => {
  const share = jest.spyOn(Share, 'share').mockReturnValue(new Promise(() => {}));

  await launch().shareText('Doses for Mia');

  expect(share).toHaveBeenCalledWith({ message: 'Doses for Mia' });
});

test('the app’s page in the system settings can be opened', () => {
  launch().openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledWith();
});
