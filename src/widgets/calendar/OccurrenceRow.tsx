import { dateAt, type Occurrence, type PlainDate } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';

import { repeatText } from '../../features/calendar/wording.ts';
import { useRouter } from '../../features/navigation/useRouter.ts';
import { selectZone } from '../../features/records/selectors.ts';
import { useNames } from '../../features/records/useNames.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { dotted } from '../../features/translations/phrases.ts';
import { Row } from '../../shared/ui/Row.tsx';
import { TimeColumn } from '../time/TimeColumn.tsx';
import { EventBadge } from './EventBadge.tsx';

type OccurrenceRowProps = {
  occurrence: Occurrence;
  /** The day whose list the row is in. An occurrence can span several. */
  day: PlainDate;
};

export const OccurrenceRow = ({ occurrence, day }: OccurrenceRowProps) => {
  const { t } = useTranslation('calendar');
  const router = useRouter();
  const names = useNames();
  const format = useTimeFormat();
  const zone = useSelect(selectZone);
  const { event, date, start, end } = occurrence;

  const startsOnDay = !event.allDay && date === day;
  const onlyEndsOnDay = !event.allDay && !startsOnDay && dateAt(end, zone) === day;
  const time = format.time(startsOnDay ? start : end);

  return (
    <Row
      leading={<TimeColumn text={startsOnDay || onlyEndsOnDay ? time : t('allDay')} />}
      status={onlyEndsOnDay ? { text: t('row.ends'), colour: 'secondary' } : null}
      title={event.title}
      detail={dotted(
        names.children(event.childIds),
        event.location || (event.rrule && repeatText(event.rrule).toLowerCase()),
      )}
      trailing={<EventBadge event={event} />}
      onPress={() => router.navigate('EventDetail', { eventId: event.id, date })}
    />
  );
};
