import { monthOf, type PlainDate, type PlainMonth } from '@twinporch/domain';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GRID_WEEKS, useGridDays } from '../../features/calendar/useCalendarDays.ts';
import { useWording } from '../../features/calendar/wording.ts';
import { formatDate } from '../../features/time/timeFormat.ts';
import { useToday } from '../../features/time/useNow.ts';
import { sizes } from '../../shared/theme.ts';
import { Text } from '../../shared/ui/Text.tsx';
import { GridDay } from './GridDay.tsx';
import { WeekShading } from './WeekShading.tsx';

type MonthGridProps = {
  month: PlainMonth;
  childId: string | null;
  /** Null for a month that is sliding in or out. */
  selected: PlainDate | null;
  onSelect: (date: PlainDate) => void;
};

export const MonthGrid = memo(({ month, childId, selected, onSelect }: MonthGridProps) => {
  const { days } = useGridDays(month, childId);
  const wording = useWording();
  const today = useToday();
  const window = useWindowDimensions();
  // On a narrow phone the margins give way, so that a day stays large enough to tap.
  const width = Math.max(window.width - 2 * sizes.edge, 7 * sizes.touch);
  const weeks = Array.from({ length: GRID_WEEKS }, (_, row) => days.slice(7 * row, 7 * row + 7));

  return (
    <View style={[styles.grid, { width }]}>
      <View aria-hidden style={styles.weekdays}>
        {days.slice(0, 7).map(({ date }) => (
          <Text key={date} variant="caption" colour="secondary" centred style={styles.weekday}>
            {formatDate(date, 'ccccc')}
          </Text>
        ))}
      </View>
      {weeks.map((week, row) => {
        const hasTransfer = week.some(day => day.transfers.length > 0);
        return (
          <View key={row} style={styles.week}>
            <WeekShading days={week} month={month} />
            {week.map((day, column) => (
              <GridDay
                key={day.date}
                day={day}
                spokenLabel={wording.spokenDay(day, today)}
                inMonth={monthOf(day.date) === month}
                isToday={day.date === today}
                selected={day.date === selected}
                showsInitials={hasTransfer ? day.transfers.length > 0 : column === 0}
                onSelect={onSelect}
              />
            ))}
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { alignSelf: 'center', gap: 4 },
  weekdays: { flexDirection: 'row', paddingTop: 8, paddingBottom: 2 },
  weekday: { flex: 1 },
  week: { flexDirection: 'row', borderRadius: 16, overflow: 'hidden' },
});
