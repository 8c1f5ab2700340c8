import { MINUTE } from '@twinporch/domain';
import { t } from 'i18next';

import { formatDuration } from '../time/timeFormat.ts';

export const reminderLabel = (offsetMin: number | null): string => {
  if (offsetMin === null) return t('tasks:reminder.none');
  if (offsetMin === 0) return t('tasks:reminder.whenDue');
  return t('tasks:reminder.before', { duration: formatDuration(offsetMin * MINUTE) });
};
