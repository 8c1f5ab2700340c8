import CircleOff from 'lucide-react-native/icons/circle-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '../../features/navigation/routes.ts';
import { useRouter } from '../../features/navigation/useRouter.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { selectIsWaitingToSync, selectTasksById } from '../../features/tasks/selectors.ts';
import { sizes } from '../../shared/theme.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { EmptyState } from '../../shared/ui/EmptyState.tsx';
import { Heading } from '../../shared/ui/Heading.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { Sections } from '../../shared/ui/Sections.tsx';
import { Text } from '../../shared/ui/Text.tsx';
import { Page } from '../../widgets/page/Page.tsx';
import { RefusedTaskNotices } from '../../widgets/tasks/RefusedTaskNotices.tsx';
import { TaskActions } from '../../widgets/tasks/TaskActions.tsx';
import { TaskFacts } from '../../widgets/tasks/TaskFacts.tsx';

export const TaskDetailScreen = ({ route }: ScreenProps<'TaskDetail'>) => {
  const { taskId } = route.params;
  const { t } = useTranslation('tasks');
  const router = useRouter();
  const { isParent } = useAccess();
  const task = useSelect(state => selectTasksById(state)[taskId]);
  const isWaiting = useSelect(state => selectIsWaitingToSync(state, taskId));

  const editButton = (
    <Button
      small
      look="accent"
      icon={Pencil}
      label={t('detail.edit')}
      onPress={() => router.navigate('TaskEditor', { taskId })}
    />
  );

  return (
    <Page title={t('detail.title')} action={task && isParent && editButton}>
      <Sections>
        <RefusedTaskNotices />
        {task ? (
          <>
            <FormSection>
              <Heading large title={task.title} text={isWaiting ? t('waiting') : undefined} />
              {task.notes !== '' && (
                <Text selectable variant="row" weight="regular" style={styles.notes}>
                  {task.notes}
                </Text>
              )}
            </FormSection>
            <TaskFacts task={task} />
            <TaskActions task={task} />
          </>
        ) : (
          <EmptyState icon={CircleOff} text={t('detail.gone')} />
        )}
      </Sections>
    </Page>
  );
};

const styles = StyleSheet.create({
  notes: { paddingHorizontal: sizes.inset - sizes.edge },
});
