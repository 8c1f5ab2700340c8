import type { DeviceFields, IsoInstant, NotificationPrefs } from '@twinporch/domain';

export type NotificationTables = {
  notificationPrefs: {
    familyId: string;
    userId: string;
    prefs: NotificationPrefs;
    revision: number;
  };
  devices: DeviceFields & { sessionId: string; userId: string; lastSeen: IsoInstant };
};
