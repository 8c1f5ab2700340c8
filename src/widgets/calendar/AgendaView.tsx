import { plusDays, type PlainDate } from '@twinporch/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { dayEntries, isNewOn } from '../../features/calendar/dayEntries.ts';
import { selectEvents } from '../../features/calendar/selectors.ts';
import { useCalendarDays } from '../../features/calendar/useCalendarDays.ts';
import { useWording } from '../../features/calendar/wording.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { EmptyState } from '../../shared/ui/EmptyState.tsx';
import { GroupedList } from '../../shared/ui/GroupedList.tsx';
import { LoadingRows } from '../../shared/ui/LoadingRows.tsx';
import { Sections } from '../../shared/ui/Sections.tsx';
import { EmptyCalendar } from './EmptyCalendar.tsx';
import { EntryRow } from './EntryRow.tsx';

const WEEKS_AT_A_TIME = 8;

type AgendaViewProps = { from: PlainDate; childId: string | null; onOpenSchedule?: () => void };

/** The days on which something happens. The first also lists the stays that are under way. */
export const AgendaView = ({ from, childId, onOpenSchedule }: AgendaViewProps) => {
  const { t } = useTranslation(['calendar', 'common']);
  const format = useTimeFormat();
  const wording = useWording();
  const [weeks, setWeeks] = useState(WEEKS_AT_A_TIME);
  const { days, loaded } = useCalendarDays(from, weeks, childId);
  const isEmpty = useSelect(state => selectEvents(state).length === 0);

  if (!loaded || isEmpty) {
    return (
      <Sections>
        {loaded ? (
          <EmptyCalendar onOpenSchedule={onOpenSchedule} />
        ) : (
          <LoadingRows label={t('common:loading')} />
        )}
      </Sections>
    );
  }

  const groups = days.flatMap(day => {
    const data = dayEntries(day).filter(entry => day.date === from || isNewOn(day, entry));
    if (data.length === 0) return [];
    return { key: day.date, title: format.longDate(day.date), detail: wording.custody(day), data };
  });
  const date = format.date(plusDays(from, 7 * weeks - 1));
  const showMore = (): void => setWeeks(weeks + WEEKS_AT_A_TIME);

  return (
    <GroupedList
      groups={groups}
      keyOf={entry => entry.key}
      renderRow={entry => <EntryRow entry={entry} />}
      empty={<EmptyState icon={CalendarDays} text={t('agenda.nothing', { date })} />}
      footer={<Button look="link" small label={t('agenda.more', { date })} onPress={showMore} />}
      onEndReached={showMore}
    />
  );
};
