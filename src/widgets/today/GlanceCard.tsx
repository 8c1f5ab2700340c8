import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectChildren } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import type { DayPlan } from '../../features/today/useDayPlan.ts';
import { listOf } from '../../features/translations/phrases.ts';
import { Text } from '../../shared/ui/Text.tsx';
import { HeaderCard } from './HeaderCard.tsx';

const Tally = ({ kind, count }: { kind: 'doses' | 'events' | 'tasks'; count: number }) => {
  const { t } = useTranslation('today');
  return (
    <View accessible style={styles.tally}>
      <Text variant="title" colour="white">
        {count}
      </Text>
      <Text colour="white">{t(`glance.${kind}`, { count })}</Text>
    </View>
  );
};

/** The day in numbers, for a family that has no custody schedule. */
export const GlanceCard = ({ plan: { slots, occurrences, tasks } }: { plan: DayPlan }) => {
  const { t } = useTranslation('today');
  const children = listOf(useSelect(selectChildren).map(child => child.name));
  const slotsAhead = slots.filter(({ status }) => status === 'due' || status === 'upcoming');

  return (
    <HeaderCard label={t('glance.label', { children })}>
      <View style={styles.tallies}>
        <Tally kind="doses" count={slotsAhead.length} />
        <Tally kind="events" count={occurrences.length} />
        <Tally kind="tasks" count={tasks.filter(task => task.status === 'open').length} />
      </View>
    </HeaderCard>
  );
};

const styles = StyleSheet.create({
  tallies: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  tally: { flexGrow: 1 },
});
