import type { Task } from '@twinporch/domain';
import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRouter } from '../../features/navigation/useRouter.ts';
import { selectMe } from '../../features/records/selectors.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { useNames } from '../../features/records/useNames.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { selectIsWaitingToSync } from '../../features/tasks/selectors.ts';
import { useToggleTask } from '../../features/tasks/useToggleTask.ts';
import { Checkbox } from '../../shared/ui/Checkbox.tsx';
import { Row } from '../../shared/ui/Row.tsx';
import { SwipeAction } from '../../shared/ui/SwipeAction.tsx';
import { PersonBadge } from '../people/PersonBadge.tsx';
import { TaskStanding } from './TaskStanding.tsx';

const SWIPE_LOOKS = {
  open: { icon: Check, ground: 'success' },
  done: { icon: Undo, ground: 'secondary' },
} as const;

/** Who did the task, or who is to do it. The reader's own open tasks need no badge. */
const WhoBadge = ({ task }: { task: Task }) => {
  const { t } = useTranslation('tasks');
  const names = useNames();
  const isMine = useSelect(state => selectMe(state).userId === task.assigneeId);
  if (task.completedBy) return <PersonBadge userId={task.completedBy} />;
  if (isMine) return null;

  return (
    <View role="img" aria-label={t('assignedTo', { name: names.person(task.assigneeId) })}>
      <PersonBadge userId={task.assigneeId} />
    </View>
  );
};

export const TaskRow = memo(({ task }: { task: Task }) => {
  const { t } = useTranslation('tasks');
  const router = useRouter();
  const { readOnly } = useAccess();
  const toggle = useToggleTask(task);
  const isWaiting = useSelect(state => selectIsWaitingToSync(state, task.id));
  const isDone = task.status === 'done';

  return (
    <SwipeAction
      {...SWIPE_LOOKS[task.status]}
      label={t(`swipe.${task.status}`)}
      onSwipe={toggle}
      disabled={readOnly}
    >
      <Row
        title={task.title}
        quiet={isDone}
        status={isWaiting ? { text: t('waiting'), colour: 'secondary' } : null}
        detail={<TaskStanding task={task} />}
        leadingControl={
          <Checkbox
            label={t('checkbox', { title: task.title })}
            checked={isDone}
            onPress={toggle}
            disabled={readOnly}
          />
        }
        trailing={<WhoBadge task={task} />}
        onPress={() => router.navigate('TaskDetail', { taskId: task.id })}
      />
    </SwipeAction>
  );
});
