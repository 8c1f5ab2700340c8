import { nanoid } from '@reduxjs/toolkit';
import { pushMessageSchema, type PushMessage } from '@twinporch/domain';
import { Platform } from 'react-native';
import notifications, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';

import { colours } from '../../theme.ts';
import type { PushPermission, PushService } from '../push.ts';
import type { KeyValueStore, Subscribe } from '../services.ts';

const TOKEN_KEY = 'pushToken';

const permissionIn = ({ authorizationStatus }: NotificationSettings): PushPermission => {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
};

const readPermission = async (): Promise<PushPermission> =>
  permissionIn(await notifications.getNotificationSettings());

/** On Android even a needless request can send the app to the background, and so lock it. */
const obtainPermission = async (): Promise<boolean> =>
  (await readPermission()) === 'granted' ||
  permissionIn(await notifications.requestPermission()) === 'granted';

/** With no push vendor, the token only tells this installation from the person's others. */
const installationToken = async (settings: KeyValueStore): Promise<string> => {
  const token = (await settings.getItem(TOKEN_KEY)) ?? nanoid();
  await settings.setMany({ [TOKEN_KEY]: token });
  return token;
};

/** On Android the library reads a body as HTML, and a child's name has to stay text. */
const asBody = (text: string): string =>
  Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

const show = async (message: PushMessage): Promise<void> => {
  const channelId = 'reminders';
  await notifications.createChannel({
    id: channelId,
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifications.displayNotification({
    body: asBody(message.text),
    data: { message: JSON.stringify(message) },
    android: { channelId, smallIcon: 'ic_notification', color: colours.accentFill },
    ios: { sound: 'default' },
  });
};

/** A tap can come before any screen listens, so the latest one waits for a listener. */
const watchTaps = (): Subscribe<PushMessage> => {
  const listeners = new Set<(message: PushMessage) => void>();
  const tappedIds = new Set<string | undefined>();
  let waiting: PushMessage | null = null;

  const passOn = (): void => {
    const message = waiting;
    if (!message || listeners.size === 0) return;
    waiting = null;
    listeners.forEach(listener => listener(message));
  };
  const hearTap = ({ id, data }: Notification = {}): void => {
    // The tap that launches the app may be reported as an event too.
    if (tappedIds.has(id) || typeof data?.message !== 'string') return;
    tappedIds.add(id);
    // An earlier version of the app may have left a message of another shape.
    waiting = pushMessageSchema.safeParse(JSON.parse(data.message)).data ?? null;
    passOn();
  };
  const hearEvent = async ({ type, detail }: Event): Promise<void> => {
    if (type === EventType.PRESS) hearTap(detail.notification);
  };

  notifications.onBackgroundEvent(hearEvent);

  return listener => {
    listeners.add(listener);
    passOn();
    notifications.getInitialNotification().then(launch => hearTap(launch?.notification));
    const stopListening = notifications.onForegroundEvent(hearEvent);
    return () => {
      stopListening();
      listeners.delete(listener);
    };
  };
};

/** Call this before the app is registered, or a tap from the background finds no handler. */
export const createSystemPush = (settings: KeyValueStore): PushService => ({
  permission: readPermission,
  register: async () => ((await obtainPermission()) ? installationToken(settings) : null),
  show,
  dismissAll: () => notifications.cancelDisplayedNotifications(),
  onReceive: watchTaps(),
});
