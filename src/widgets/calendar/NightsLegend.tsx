import { sortedBy, type NightsCount } from '@twinporch/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNames } from '../../features/records/useNames.ts';
import { sizes } from '../../shared/theme.ts';
import { Icon } from '../../shared/ui/Icon.tsx';
import { Tappable } from '../../shared/ui/Tappable.tsx';
import { Text } from '../../shared/ui/Text.tsx';
import { PersonBadge } from '../people/PersonBadge.tsx';

type NightsLegendProps = {
  counts: NightsCount[];
  /** Left out for someone who cannot change the schedule. */
  onOpenSchedule?: () => void;
};

/** The month's nights by parent. Siblings whose counts differ get a line each. */
export const NightsLegend = ({ counts, onOpenSchedule }: NightsLegendProps) => {
  const { t } = useTranslation('calendar');
  const names = useNames();

  const lines = counts.map(({ childIds, nights }) => ({
    key: childIds.join(),
    children: counts.length > 1 ? names.children(childIds) : null,
    shares: sortedBy(Object.entries(nights), ([parentId]) => names.person(parentId)).map(
      ([parentId, count]) => ({
        parentId,
        name: names.person(parentId),
        nights: t('custody.nights', { count }),
      }),
    ),
  }));
  const spokenParts = lines.flatMap(({ children, shares }) => [
    ...(children ? [children] : []),
    ...shares.map(({ name, nights }) => `${name} ${nights}`),
  ]);

  const content = (
    <View style={styles.lines}>
      {lines.map(({ key, children, shares }) => (
        <View key={key} style={styles.line}>
          {children !== null && <Text colour="secondary">{children}</Text>}
          <View style={styles.shares}>
            {shares.map(({ parentId, name, nights }) => (
              <View key={parentId} style={styles.share}>
                <PersonBadge userId={parentId} size={24} />
                <Text weight="medium" numberOfLines={1} style={styles.name}>
                  {name}
                </Text>
                <Text colour="secondary" style={styles.nights}>
                  {nights}
                </Text>
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  );

  if (!onOpenSchedule) {
    return (
      lines.length > 0 && (
        <View accessible style={styles.legend}>
          {content}
        </View>
      )
    );
  }
  return (
    <Tappable
      aria-label={[t('schedule.title'), ...spokenParts].join(', ')}
      onPress={onOpenSchedule}
      style={styles.legend}
    >
      {lines.length > 0 ? content : <Text colour="secondary">{t('schedule.title')}</Text>}
      <Icon icon={Pencil} colour="accent" size={18} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  legend: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: sizes.edge,
    paddingTop: 8,
  },
  lines: { flexShrink: 1, gap: 4 },
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 4,
  },
  shares: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 4 },
  share: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1 },
  nights: { flexShrink: 0 },
});
