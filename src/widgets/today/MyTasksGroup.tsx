import type { Task } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';

import { useRouter } from '../../features/navigation/useRouter.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Group } from '../../shared/ui/Group.tsx';
import { TaskRow } from '../tasks/TaskRow.tsx';

const MOST_ROWS = 10;

/** Of a long backlog it shows those due last, so that today's are always in sight. */
export const MyTasksGroup = ({ tasks }: { tasks: Task[] }) => {
  const { t } = useTranslation('today');
  const router = useRouter();
  const count = tasks.filter(task => task.status === 'open').length;
  if (tasks.length === 0) return null;

  return (
    <Group title={t('tasks.title')} detail={t('tasks.detail', { count })}>
      {tasks.slice(-MOST_ROWS).map(task => (
        <TaskRow key={task.id} task={task} />
      ))}
      {tasks.length > MOST_ROWS && (
        <Button
          small
          look="link"
          label={t('tasks.more', { count: tasks.length - MOST_ROWS })}
          onPress={() => router.navigate('Tabs', { screen: 'TasksTab' })}
        />
      )}
    </Group>
  );
};
