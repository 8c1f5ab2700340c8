import { dateAt, type Occurrence } from '@twinporch/domain';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { reminderText, repeatText } from '../../features/calendar/wording.ts';
import { selectZone } from '../../features/records/selectors.ts';
import { useNames } from '../../features/records/useNames.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { Icon } from '../../shared/ui/Icon.tsx';
import { Row } from '../../shared/ui/Row.tsx';
import { Section } from '../../shared/ui/Section.tsx';

type FactProps = { icon: LucideIcon; title: string; detail?: string | null };

const Fact = ({ icon, title, detail }: FactProps) =>
  title ? (
    <Row
      leading={<Icon icon={icon} colour="quietIcon" size={22} />}
      title={title}
      detail={detail}
    />
  ) : null;

const WhenFact = ({ occurrence: { event, date, start, end } }: { occurrence: Occurrence }) => {
  const { t } = useTranslation('calendar');
  const format = useTimeFormat();
  const zone = useSelect(selectZone);
  const lastDate = dateAt(event.allDay ? end - 1 : end, zone);
  const [firstDay, lastDay] = [format.longDate(date), format.longDate(lastDate)];
  const times = { start: format.time(start), end: format.time(end) };

  if (event.allDay) {
    const days = lastDate === date ? firstDay : t('detail.span', { start: firstDay, end: lastDay });
    return <Fact icon={Clock} title={days} detail={t('allDay')} />;
  }
  if (lastDate === date)
    return <Fact icon={Clock} title={firstDay} detail={t('detail.span', times)} />;
  return (
    <Fact
      icon={Clock}
      title={`${firstDay}, ${times.start}`}
      detail={t('detail.to', { end: `${lastDay}, ${times.end}` })}
    />
  );
};

/** When, how often, for whom and where an occurrence is. */
export const EventFacts = ({ occurrence }: { occurrence: Occurrence }) => {
  const { t } = useTranslation('calendar');
  const names = useNames();
  const format = useTimeFormat();
  const { rrule, until, childIds, custodyParentId, location, reminderOffsetsMin } =
    occurrence.event;

  return (
    <Section>
      <WhenFact occurrence={occurrence} />
      {rrule !== null && (
        <Fact
          icon={Repeat}
          title={repeatText(rrule)}
          detail={until ? t('repeat.untilDate', { date: format.date(until) }) : t('repeat.noEnd')}
        />
      )}
      <Fact
        icon={Users}
        title={names.children(childIds)}
        detail={custodyParentId && t('custody.with', { parent: names.person(custodyParentId) })}
      />
      <Fact icon={MapPin} title={location} />
      <Fact
        icon={Bell}
        title={reminderOffsetsMin.map(reminderText).join(', ') || t('reminders.none')}
      />
    </Section>
  );
};
