import { tallyNights } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNames } from '../../features/records/useNames.ts';
import { dotted } from '../../features/translations/phrases.ts';
import { Text } from '../../shared/ui/Text.tsx';

/** Each parent's share of the nights, as a bar and in words. */
export const NightsSplit = ({ nights }: { nights: string[] }) => {
  const { t } = useTranslation('calendar');
  const names = useNames();
  const shares = Object.entries(tallyNights(nights));
  const shareText = (count: number): string =>
    t('schedule.share', {
      nights: t('custody.nights', { count }),
      percent: Math.round((100 * count) / nights.length),
    });

  return (
    <View accessible style={styles.split}>
      <View style={styles.bar}>
        {shares.map(([parentId, count]) => (
          <View
            key={parentId}
            style={[styles.part, { flex: count, backgroundColor: names.swatch(parentId).hue }]}
          />
        ))}
      </View>
      <View style={styles.words}>
        {shares.map(([parentId, count]) => (
          <Text key={parentId} colour="secondary">
            {dotted(names.person(parentId), shareText(count))}
          </Text>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  split: { gap: 8, paddingHorizontal: 4 },
  bar: { flexDirection: 'row', gap: 3 },
  part: { height: 8, borderRadius: 4 },
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
});
