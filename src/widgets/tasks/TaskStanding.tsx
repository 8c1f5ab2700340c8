import { dateAt, isOverdue, toInstant, type IsoInstant, type Task } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';

import { selectZone } from '../../features/records/selectors.ts';
import { useNames } from '../../features/records/useNames.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useClockValue, useToday } from '../../features/time/useNow.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { dotted } from '../../features/translations/phrases.ts';
import { Text } from '../../shared/ui/Text.tsx';

/** "Tomorrow, 9:00 AM · Leo", "Overdue · yesterday" or "Done by Sam · 8:05 AM". */
export const TaskStanding = ({ task }: { task: Task }) => {
  const { t } = useTranslation('tasks');
  const format = useTimeFormat();
  const names = useNames();
  const today = useToday();
  const zone = useSelect(selectZone);
  const overdue = useClockValue(now => isOverdue(task, now));
  const child = names.children([task.childId]);

  const timeOrDay = (iso: IsoInstant): string => {
    const day = dateAt(toInstant(iso), zone);
    if (day === today) return format.time(toInstant(iso));
    return format.nearbyDay(day)?.toLowerCase() ?? format.date(day);
  };

  if (task.completedAt) {
    const doneBy = t('doneBy', { name: names.person(task.completedBy) });
    return dotted(doneBy, timeOrDay(task.completedAt), child);
  }
  if (!overdue) return dotted(format.dayAndTime(toInstant(task.dueAt)), child);
  return (
    <>
      <Text colour="error">{t('overdue')}</Text> · {dotted(timeOrDay(task.dueAt), child)}
    </>
  );
};
