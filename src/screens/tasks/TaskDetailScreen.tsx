import CircleOff from 'lucide-react-native/icons/circle-off';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../features/navigation/routes.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { selectTasksById } from '../../features/tasks/selectors.ts';
import { EmptyState } from '../../shared/ui/EmptyState.tsx';
import { Sections } from '../../shared/ui/Sections.tsx';
import { Page } from '../../widgets/page/Page.tsx';
import { RefusedTaskNotices } from '../../widgets/tasks/RefusedTaskNotices.tsx';
import { TaskActions } from '../../widgets/tasks/TaskActions.tsx';
import { TaskFacts } from '../../widgets/tasks/TaskFacts.tsx';
import { TaskSummary } from '../../widgets/tasks/TaskSummary.tsx';

export const TaskDetailScreen = ({ route }: ScreenProps<'TaskDetail'>) => {
  const { t } = useTranslation('tasks');
  const { isParent, readOnly } = useAccess();
  const task = useSelect(state => selectTasksById(state)[route.params.taskId]);
  const canEdit = isParent && !readOnly;

  return (
    <Page title={t('detail.title')} action={task && canEdit && <TaskActions task={task} />}>
      <Sections>
        <RefusedTaskNotices />
        {task ? (
          <>
            <TaskSummary task={task} />
            <TaskFacts task={task} />
          </>
        ) : (
          <EmptyState icon={CircleOff} text={t('detail.gone')} />
        )}
      </Sections>
    </Page>
  );
};
