import {
  isCurrentMedication,
  slotsIn,
  spanOfDays,
  SLOT_REACH,
  type Medication,
  type SlotStatus,
} from '@twinporch/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { selectDoses } from '../../features/doses/selectors.ts';
import { selectZone } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useNow, useToday } from '../../features/time/useNow.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { listOf } from '../../features/translations/phrases.ts';
import { colours, sizes, type ColourName } from '../../shared/theme.ts';
import { Text } from '../../shared/ui/Text.tsx';

const MIN_TILE_WIDTH = 84;

export const SLOT_LOOKS: Record<SlotStatus, { ground: ColourName; ink: ColourName }> = {
  upcoming: { ground: 'field', ink: 'secondary' },
  due: { ground: 'accentTint', ink: 'accent' },
  given: { ground: 'successTint', ink: 'success' },
  missed: { ground: 'errorTint', ink: 'error' },
};

/** Today's slots, after any of last night's that is still due. With none, the daily times. */
export const SlotTiles = ({ medication }: { medication: Medication }) => {
  const { t } = useTranslation('doses');
  const { fontScale } = useWindowDimensions();
  const format = useTimeFormat();
  const zone = useSelect(selectZone);
  const doses = useSelect(selectDoses);
  const now = useNow();
  const today = useToday();

  const day = spanOfDays(today, today, zone);
  const slots = slotsIn(
    medication,
    doses,
    { ...day, start: day.start - SLOT_REACH },
    now,
    zone,
  ).filter(slot => slot.at >= day.start || slot.status === 'due');
  if (slots.length === 0) {
    const times = listOf(medication.times.map(format.wallTime));
    const isScheduled = !medication.asNeeded && isCurrentMedication(medication, today);
    return (
      isScheduled && (
        <Text colour="secondary" style={styles.times}>
          {t('slot.daily', { times })}
        </Text>
      )
    );
  }

  return (
    <View style={styles.tiles}>
      {slots.map(({ at, status }) => (
        <View
          key={at}
          accessible
          style={[
            styles.tile,
            {
              flexBasis: MIN_TILE_WIDTH * fontScale,
              backgroundColor: colours[SLOT_LOOKS[status].ground],
            },
          ]}
        >
          <Text weight="medium">{format.time(at)}</Text>
          <Text variant="caption" weight="medium" colour={SLOT_LOOKS[status].ink}>
            {t(`slot.${status}`)}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: sizes.edge,
    paddingBottom: 10,
  },
  times: { paddingHorizontal: sizes.inset, paddingBottom: 6 },
  tile: { flexGrow: 1, alignItems: 'center', paddingVertical: 9, borderRadius: 18 },
});
