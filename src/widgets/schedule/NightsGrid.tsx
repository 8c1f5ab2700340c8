import { plusDays, type PlainDate } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNames } from '../../features/records/useNames.ts';
import { formatDate } from '../../features/time/timeFormat.ts';
import { Tappable } from '../../shared/ui/Tappable.tsx';
import { Text } from '../../shared/ui/Text.tsx';

type NightsGridProps = {
  /** A parent's id for each of 14 nights. */
  nights: string[];
  monday: PlainDate;
  onPressNight: (night: number) => void;
};

export const NightsGrid = ({ nights, monday, onPressNight }: NightsGridProps) => {
  const { t } = useTranslation('calendar');
  const names = useNames();
  const weekdayName = (column: number, pattern: string): string =>
    formatDate(plusDays(monday, column), pattern);

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {Array.from({ length: 7 }, (_, column) => (
          <Text
            key={column}
            variant="caption"
            colour="secondary"
            centred
            maxFontSizeMultiplier={1.3}
            style={styles.column}
          >
            {weekdayName(column, 'ccc')}
          </Text>
        ))}
      </View>
      {[nights.slice(0, 7), nights.slice(7)].map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((parentId, column) => (
            <Tappable
              key={column}
              aria-label={t('schedule.night', {
                weekday: weekdayName(column, 'cccc'),
                week: row + 1,
                parent: names.person(parentId),
              })}
              onPress={() => onPressNight(7 * row + column)}
              style={styles.column}
            >
              <View style={[styles.night, { backgroundColor: names.swatch(parentId).tint }]}>
                <Text
                  variant="row"
                  weight="semibold"
                  maxFontSizeMultiplier={1.4}
                  style={{ color: names.swatch(parentId).text }}
                >
                  {names.initial(parentId)}
                </Text>
              </View>
            </Tappable>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  // Reaching into the margin keeps each night large enough to tap on a narrow phone.
  grid: { marginHorizontal: -6 },
  week: { flexDirection: 'row' },
  column: { flex: 1, padding: 3 },
  night: { minHeight: 46, alignItems: 'center', justifyContent: 'center', borderRadius: 17 },
});
