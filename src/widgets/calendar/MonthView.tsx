import { countNights, monthOf, type PlainDate, type PlainMonth } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { selectEvents } from '../../features/calendar/selectors.ts';
import { useGridDays } from '../../features/calendar/useCalendarDays.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { colours, sizes } from '../../shared/theme.ts';
import { ADD_BUTTON_CLEARANCE } from '../../shared/ui/AddButton.tsx';
import { LoadingRows } from '../../shared/ui/LoadingRows.tsx';
import { DayGroup } from './DayGroup.tsx';
import { EmptyCalendar } from './EmptyCalendar.tsx';
import { MonthGrid } from './MonthGrid.tsx';
import { MonthSwiper } from './MonthSwiper.tsx';
import { NightsLegend } from './NightsLegend.tsx';

type MonthViewProps = {
  date: PlainDate;
  childId: string | null;
  onSelectDate: (date: PlainDate) => void;
  onSelectMonth: (month: PlainMonth) => void;
  onOpenSchedule?: () => void;
};

/** The grid of the date's month, and under it that date's events. */
export const MonthView = ({
  date,
  childId,
  onSelectDate,
  onSelectMonth,
  onOpenSchedule,
}: MonthViewProps) => {
  const { t } = useTranslation();
  const month = monthOf(date);
  const { days, childIds, loaded } = useGridDays(month, childId);
  const isEmpty = useSelect(state => selectEvents(state).length === 0);
  const daysOfMonth = days.filter(day => monthOf(day.date) === month);
  const selectedDay = days.find(day => day.date === date);

  return (
    <ScrollView contentContainerStyle={styles.column}>
      <View style={styles.panel}>
        <MonthSwiper
          month={month}
          onChange={onSelectMonth}
          renderMonth={drawn => (
            <MonthGrid
              month={drawn}
              childId={childId}
              selected={drawn === month ? date : null}
              onSelect={onSelectDate}
            />
          )}
        />
        <NightsLegend counts={countNights(daysOfMonth, childIds)} onOpenSchedule={onOpenSchedule} />
      </View>
      {!loaded && <LoadingRows label={t('loading')} count={2} />}
      {loaded && isEmpty && <EmptyCalendar onOpenSchedule={onOpenSchedule} />}
      {loaded && !isEmpty && selectedDay && <DayGroup day={selectedDay} />}
    </ScrollView>
  );
};

/** White above the grid, for iOS to show when the page is pulled down. */
const OVERSCROLL = 600;

const styles = StyleSheet.create({
  column: { gap: sizes.gap, paddingBottom: ADD_BUTTON_CLEARANCE },
  panel: {
    marginTop: -OVERSCROLL,
    paddingTop: OVERSCROLL,
    paddingBottom: 10,
    borderBottomLeftRadius: sizes.radius,
    borderBottomRightRadius: sizes.radius,
    backgroundColor: colours.white,
  },
});
