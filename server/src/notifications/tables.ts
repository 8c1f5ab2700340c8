import type {
  DeviceFields,
  IsoInstant,
  NotificationPrefs,
  QueuedReminder,
} from '@twinporch/domain';
import type { JSONColumnType } from 'kysely';

export type NotificationTables = {
  notificationPrefs: {
    familyId: string;
    userId: string;
    prefs: NotificationPrefs;
    revision: number;
  };
  devices: DeviceFields & { sessionId: string; userId: string; lastSeen: IsoInstant };
  reminderLooks: {
    familyId: string;
    nextLookAt: IsoInstant;
    queued: JSONColumnType<QueuedReminder[]>;
  };
};
