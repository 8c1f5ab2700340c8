import type { NotificationPrefs } from '@twinporch/domain';
import { Mutex } from 'async-mutex';
import { useState } from 'react';

import { putNotificationPrefs } from '../api/notifications.ts';
import { showFailure, useWrite } from '../api/useWrite.ts';
import { selectFamilyId, selectOverview } from '../records/selectors.ts';
import { useSelect } from '../store/hooks.ts';

export type PrefsControls = {
  prefs: NotificationPrefs;
  onChange: (change: Partial<NotificationPrefs>) => void;
};

/** A change shows at once and is saved in its turn. One that fails springs back, with a toast. */
export const useNotificationPrefs = (): PrefsControls => {
  const write = useWrite();
  const familyId = useSelect(selectFamilyId);
  const saved = useSelect(state => selectOverview(state).notificationPrefs);
  const [unsaved, setUnsaved] = useState<NotificationPrefs | null>(null);
  const [saveLock] = useState(() => new Mutex());
  const prefs = unsaved ?? saved;

  const onChange = async (change: Partial<NotificationPrefs>): Promise<void> => {
    const changed = { ...prefs, ...change };
    setUnsaved(changed);
    await saveLock
      .runExclusive(() => write(http => putNotificationPrefs(http, familyId, changed)))
      .catch(showFailure);
    setUnsaved(latest => (latest === changed ? null : latest));
  };
  return { prefs, onChange };
};
