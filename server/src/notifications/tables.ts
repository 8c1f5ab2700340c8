import type { NotificationPrefs } from '@twinporch/domain';

export type NotificationTables = {
  notificationPrefs: {
    familyId: string;
    userId: string;
    prefs: NotificationPrefs;
    revision: number;
  };
};
