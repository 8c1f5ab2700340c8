import type { Occurrence } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../features/time/useNow.ts';
import { Group } from '../../shared/ui/Group.tsx';
import { OccurrenceRow } from '../calendar/OccurrenceRow.tsx';

export const EventsGroup = ({ occurrences }: { occurrences: Occurrence[] }) => {
  const { t } = useTranslation('today');
  const today = useToday();
  if (occurrences.length === 0) return null;

  return (
    <Group title={t('events.title')} detail={t('events.detail', { count: occurrences.length })}>
      {occurrences.map(occurrence => (
        <OccurrenceRow
          key={`${occurrence.event.id} ${occurrence.date}`}
          occurrence={occurrence}
          day={today}
        />
      ))}
    </Group>
  );
};
