import type { DeviceFields, NotificationPrefs } from '@twinporch/domain';

import { bodyOf, type Http } from './http.ts';

export const putNotificationPrefs = (
  http: Http,
  familyId: string,
  prefs: NotificationPrefs,
): Promise<NotificationPrefs> =>
  bodyOf(http.put(`/families/${familyId}/notification-prefs`, prefs));

export const registerDevice = (http: Http, device: DeviceFields): Promise<void> =>
  bodyOf(http.put('/device', device));

export const forgetDevice = (http: Http): Promise<void> => bodyOf(http.delete('/device'));
