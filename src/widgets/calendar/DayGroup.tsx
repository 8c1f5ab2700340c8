import type { CalendarDay } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { dayEntries } from '../../features/calendar/dayEntries.ts';
import { useWording } from '../../features/calendar/wording.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { sizes } from '../../shared/theme.ts';
import { Group } from '../../shared/ui/Group.tsx';
import { Text } from '../../shared/ui/Text.tsx';
import { EntryRow } from './EntryRow.tsx';

export const DayGroup = ({ day }: { day: CalendarDay }) => {
  const { t } = useTranslation('calendar');
  const format = useTimeFormat();
  const wording = useWording();
  const entries = dayEntries(day);

  return (
    <Group title={format.longDate(day.date)} detail={wording.custody(day)}>
      {entries.map(entry => (
        <EntryRow key={entry.key} entry={entry} />
      ))}
      {entries.length === 0 && (
        <Text colour="secondary" centred style={styles.nothing}>
          {t('day.nothing')}
        </Text>
      )}
    </Group>
  );
};

const styles = StyleSheet.create({
  nothing: { padding: sizes.inset },
});
