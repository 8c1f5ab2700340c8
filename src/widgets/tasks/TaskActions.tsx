import type { Task } from '@twinporch/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteTask } from '../../features/api/tasks.ts';
import { useWrite } from '../../features/api/useWrite.ts';
import { useRouter } from '../../features/navigation/useRouter.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { useToggleTask } from '../../features/tasks/useToggleTask.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { ConfirmSheet } from '../page/ConfirmSheet.tsx';

export const TaskActions = ({ task }: { task: Task }) => {
  const { t } = useTranslation('tasks');
  const router = useRouter();
  const write = useWrite();
  const toggle = useToggleTask(task);
  const { isParent, readOnly } = useAccess();
  const [isDeleting, setIsDeleting] = useState(false);

  // Leaves before the catch-up, which would first turn this screen into "This task was deleted".
  const deleteAndLeave = (): Promise<void> =>
    write(async http => {
      await deleteTask(http, task.id);
      if (router.isFocused()) router.goBack();
    });

  return (
    <FormSection>
      <Button
        look={task.status === 'open' ? 'main' : 'accent'}
        label={t(`toggle.${task.status}`)}
        onPress={toggle}
        disabled={readOnly}
      />
      {isParent && (
        <Button
          look="danger"
          label={t('delete.label')}
          onPress={() => setIsDeleting(true)}
          disabled={readOnly}
        />
      )}
      {isDeleting && (
        <ConfirmSheet
          title={t('delete.title')}
          text={t('delete.text', { title: task.title })}
          confirmLabel={t('delete.label')}
          onConfirm={deleteAndLeave}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormSection>
  );
};
