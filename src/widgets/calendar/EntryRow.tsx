import { custodyTitle, type Occurrence } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';

import type { DayEntry, DayStay } from '../../features/calendar/dayEntries.ts';
import { useRouter } from '../../features/navigation/useRouter.ts';
import { useNames } from '../../features/records/useNames.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { dotted } from '../../features/translations/phrases.ts';
import { Row } from '../../shared/ui/Row.tsx';
import { TimeColumn } from '../time/TimeColumn.tsx';
import { EventBadge } from './EventBadge.tsx';
import { OccurrenceRow } from './OccurrenceRow.tsx';

const StayRow = ({ stay, block: { event, date } }: { stay: DayStay; block: Occurrence }) => {
  const { t } = useTranslation('calendar');
  const router = useRouter();
  const names = useNames();
  const format = useTimeFormat();
  const { childIds, start, end, transfer } = stay;
  const parent = names.person(stay.parentId);
  const status = dotted(transfer && t('row.transfer'), event.isSwap && t('custody.swap'));
  const carriedOver = t(end ? 'row.partOfDay' : 'allDay');

  return (
    <Row
      leading={<TimeColumn text={start ? format.time(start) : carriedOver} />}
      status={status ? { text: status, colour: 'accent' } : null}
      title={event.title}
      detail={dotted(
        names.children(childIds),
        event.title !== custodyTitle(parent) && t('custody.with', { parent }),
        transfer?.fromParentId && t('row.from', { parent: names.person(transfer.fromParentId) }),
        end !== null && t('row.until', { time: format.time(end) }),
      )}
      trailing={<EventBadge event={event} />}
      onPress={() => router.navigate('EventDetail', { eventId: event.id, date })}
    />
  );
};

export const EntryRow = ({ entry: { stay, occurrence, date } }: { entry: DayEntry }) =>
  stay ? (
    <StayRow stay={stay} block={occurrence} />
  ) : (
    <OccurrenceRow occurrence={occurrence} day={date} />
  );
