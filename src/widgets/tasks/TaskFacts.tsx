import { isOverdue, toInstant, type Task } from '@twinporch/domain';
import Baby from 'lucide-react-native/icons/baby';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { useNames } from '../../features/records/useNames.ts';
import { reminderLabel } from '../../features/tasks/reminderLabel.ts';
import { useClockValue } from '../../features/time/useNow.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { dotted } from '../../features/translations/phrases.ts';
import { neutralSwatch, swatches } from '../../shared/theme.ts';
import { IconBadge } from '../../shared/ui/Badge.tsx';
import { Row } from '../../shared/ui/Row.tsx';
import { Section } from '../../shared/ui/Section.tsx';
import { PersonBadge } from '../people/PersonBadge.tsx';
import { useZoneNote } from '../time/ZoneNote.tsx';

export const TaskFacts = ({ task }: { task: Task }) => {
  const { t } = useTranslation('tasks');
  const format = useTimeFormat();
  const names = useNames();
  const zoneNote = useZoneNote();
  const overdue = useClockValue(now => isOverdue(task, now));

  return (
    <Section>
      {task.completedAt && (
        <Row
          leading={<IconBadge icon={Check} swatch={swatches.green} />}
          title={t('doneBy', { name: names.person(task.completedBy) })}
          detail={format.dayAndTime(toInstant(task.completedAt))}
        />
      )}
      <Row
        leading={<IconBadge icon={Clock} swatch={overdue ? swatches.red : swatches.blue} />}
        title={format.dayAndTime(toInstant(task.dueAt))}
        detail={dotted(t(overdue ? 'overdue' : 'fields.due'), zoneNote)}
      />
      <Row
        leading={<PersonBadge userId={task.assigneeId} />}
        title={t('assignedTo', { name: names.person(task.assigneeId) })}
      />
      {task.childId && (
        <Row
          leading={<IconBadge icon={Baby} swatch={swatches.magenta} />}
          title={t('forChild', { name: names.children([task.childId]) })}
        />
      )}
      {task.status === 'open' && (
        <Row
          leading={<IconBadge icon={Bell} swatch={neutralSwatch} />}
          title={reminderLabel(task.reminderOffsetMin)}
          detail={task.reminderOffsetMin !== null && t('fields.reminder')}
        />
      )}
    </Section>
  );
};
