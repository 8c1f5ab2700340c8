import { firstDayOf, monthOf, type PlainDate, type PlainMonth } from '@twinporch/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '../../features/navigation/routes.ts';
import { useRouter } from '../../features/navigation/useRouter.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { useChildFilter } from '../../features/records/useChildFilter.ts';
import { useToday } from '../../features/time/useNow.ts';
import { colours, sizes } from '../../shared/theme.ts';
import { AddButton } from '../../shared/ui/AddButton.tsx';
import { Button } from '../../shared/ui/Button.tsx';
import { Segments } from '../../shared/ui/Segments.tsx';
import { AgendaView } from '../../widgets/calendar/AgendaView.tsx';
import { MonthTitle } from '../../widgets/calendar/MonthTitle.tsx';
import { MonthView } from '../../widgets/calendar/MonthView.tsx';
import { Page } from '../../widgets/page/Page.tsx';
import { ChildFilter } from '../../widgets/people/ChildFilter.tsx';
import { ZoneNote } from '../../widgets/time/ZoneNote.tsx';

const VIEWS = ['month', 'agenda'] as const;

export const CalendarScreen = ({ route: { params } }: ScreenProps<'Calendar'>) => {
  const { t } = useTranslation(['calendar', 'common']);
  const router = useRouter();
  const today = useToday();
  const { isParent, readOnly } = useAccess();
  const [view, setView] = useState<(typeof VIEWS)[number]>('month');
  const [childId, setChildId] = useChildFilter();
  // Null follows today, also over midnight.
  const [chosenDate, setChosenDate] = useState<PlainDate | null>(null);
  useEffect(() => {
    if (params) setChosenDate(params.date);
  }, [params]);

  const date = chosenDate ?? today;
  const canEdit = isParent && !readOnly;
  const showMonth = (month: PlainMonth): void =>
    setChosenDate(month === monthOf(today) ? null : firstDayOf(month));
  const openSchedule = canEdit ? () => router.navigate('CustodySchedule') : undefined;
  const hasLeftToday = view === 'month' ? monthOf(date) !== monthOf(today) : date !== today;

  return (
    <Page
      flush={view === 'month'}
      title={<MonthTitle month={monthOf(date)} onChange={showMonth} />}
      action={
        <Segments
          choices={VIEWS.map(value => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }
      panel={
        <>
          <ChildFilter childId={childId} onChange={setChildId} />
          <ZoneNote />
        </>
      }
    >
      {view === 'month' ? (
        <MonthView
          date={date}
          childId={childId}
          onSelectDate={setChosenDate}
          onSelectMonth={showMonth}
          onOpenSchedule={openSchedule}
        />
      ) : (
        <AgendaView key={date} from={date} childId={childId} onOpenSchedule={openSchedule} />
      )}
      {hasLeftToday && (
        <Button
          small
          look="accent"
          icon={CalendarCheck}
          label={t('common:time.today')}
          spokenLabel={t('backToToday')}
          onPress={() => setChosenDate(null)}
          style={styles.today}
        />
      )}
      {isParent && (
        <AddButton
          label={t('addEvent')}
          onPress={() => router.navigate('EventEditor', { date, childId: childId ?? undefined })}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  today: {
    position: 'absolute',
    left: sizes.gap,
    bottom: sizes.gap + 6,
    borderWidth: 1,
    borderColor: colours.accent,
  },
});
