import type { Task } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAccess } from '../../features/records/useAccess.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { selectIsWaitingToSync } from '../../features/tasks/selectors.ts';
import { useToggleTask } from '../../features/tasks/useToggleTask.ts';
import { sizes } from '../../shared/theme.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Heading } from '../../shared/ui/Heading.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { Text } from '../../shared/ui/Text.tsx';

/** What is to be done, and the button that completes or reopens it. */
export const TaskSummary = ({ task }: { task: Task }) => {
  const { t } = useTranslation('tasks');
  const { readOnly } = useAccess();
  const toggle = useToggleTask(task);
  const isWaiting = useSelect(state => selectIsWaitingToSync(state, task.id));
  const look = task.status === 'open' ? 'main' : 'accent';

  return (
    <FormSection>
      <Heading large title={task.title} text={isWaiting ? t('waiting') : undefined} />
      {task.notes !== '' && (
        <Text selectable variant="row" weight="regular" style={styles.notes}>
          {task.notes}
        </Text>
      )}
      {!readOnly && <Button look={look} label={t(`toggle.${task.status}`)} onPress={toggle} />}
    </FormSection>
  );
};

const styles = StyleSheet.create({
  notes: { paddingHorizontal: sizes.inset - sizes.edge },
});
