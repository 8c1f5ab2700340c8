import { setImmediate } from 'node:timers/promises';
import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';

import { createFakeStore } from '../../../../dev/standIns/storage.ts';
import { native } from '../../../../tests/support/nativeModules.ts';
import { createSystemPush } from './systemPush.ts';

const system = native.NotifeeApiModule;

const PRESS = 1;
const DELIVERED = 3;

const DOSE_DUE = {
  category: 'medication',
  text: 'Medication due for Mia',
  target: { opens: 'medications', familyId: 'rivera', childId: 'mia' },
};

const launch = (disk = {}) => createSystemPush(createFakeStore(disk, 'settings'));

const shown = async (message = DOSE_DUE) => {
  await launch().show(message);
  return system.displayNotification.mock.lastCall[0];
};

let stopListening = () => {};
afterEach(() => stopListening());

const tapsOn = push => {
  const taps = [];
  stopListening = push.onReceive(message => taps.push(message));
  return taps;
};

const sendInForeground = (type, notification) =>
  DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: { notification } });

const tapInBackground = notification => {
  const event = { type: PRESS, detail: { notification } };
  if (Platform.OS === 'ios')
    DeviceEventEmitter.emit('app.notifee.notification-event-background', event);
  else AppRegistry.startHeadlessTask(1, 'app.notifee.notification-event', event);
};

test.each([
  [-1, 'unasked'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('the system’s status %i reads as %s', async (authorizationStatus, permission) => {
  system.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus });

  expect(await launch().permission()).toBe(permission);
});

test('a denied permission gives no token', async () => {
  system.requestPermission.mockResolvedValueOnce({ authorizationStatus: 0 });

  expect(await launch().register()).toBeNull();
});

test('a permission that is granted is not asked for again', async () => {
  system.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus: 1 });

  await launch().register();

  expect(system.requestPermission).not.toHaveBeenCalled();
});

test('an installation keeps a token of its own', async () => {
  const disk = {};
  const token = await launch(disk).register();

  expect(await launch(disk).register()).toBe(token);
  expect(await launch().register()).not.toBe(token);
});

test('a reminder is shown with a sound on iOS, and in its channel on Android', async () => {
  expect(await shown()).toMatchObject({
    body: 'Medication due for Mia',
    ...Platform.select({
      ios: { ios: { sound: 'default' } },
      android: { android: { channelId: 'reminders', smallIcon: 'ic_notification' } },
    }),
  });
});

test('a name that looks like HTML stays text', async () => {
  const { body } = await shown({ ...DOSE_DUE, text: 'Event for <Mia> & Leo' });

  expect(body).toBe(
    Platform.select({ ios: 'Event for <Mia> & Leo', android: 'Event for &lt;Mia> &amp; Leo' }),
  );
});

test('a tap in the open app gives the message back', async () => {
  const notification = await shown();
  const taps = tapsOn(launch());

  sendInForeground(PRESS, notification);

  expect(taps).toEqual([DOSE_DUE]);
});

test('a notification that only appears is no tap', async () => {
  const notification = await shown();
  const taps = tapsOn(launch());

  sendInForeground(DELIVERED, notification);

  expect(taps).toEqual([]);
});

test('a tap from the background waits for a listener', async () => {
  const notification = await shown();
  const push = launch();

  tapInBackground(notification);

  expect(tapsOn(push)).toEqual([DOSE_DUE]);
});

test('the tap that launched the app arrives once, though it is reported twice', async () => {
  const notification = await shown();
  system.getInitialNotification.mockResolvedValueOnce({ notification });
  const taps = tapsOn(launch());
  await setImmediate();
  expect(taps).toEqual([DOSE_DUE]);

  tapInBackground(notification);

  expect(taps).toEqual([DOSE_DUE]);
});

test('dismissing asks the system to take down what it shows', async () => {
  await launch().dismissAll();

  expect(system.cancelDisplayedNotifications).toHaveBeenCalledTimes(1);
});
