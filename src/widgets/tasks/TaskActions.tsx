import type { Task } from '@twinporch/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteTask } from '../../features/api/tasks.ts';
import { useWrite } from '../../features/api/useWrite.ts';
import { useRouter } from '../../features/navigation/useRouter.ts';
import { IconButton } from '../../shared/ui/IconButton.tsx';
import { ConfirmSheet } from '../page/ConfirmSheet.tsx';

/** A parent's Edit and Delete. */
export const TaskActions = ({ task }: { task: Task }) => {
  const { t } = useTranslation('tasks');
  const router = useRouter();
  const write = useWrite();
  const [isAsking, setIsAsking] = useState(false);

  const edit = (): void => router.navigate('TaskEditor', { taskId: task.id });
  const askToDelete = (): void => setIsAsking(true);
  // Leaves before the catch-up, which would first turn this screen into "This task was deleted".
  const deleteAndLeave = (): Promise<void> =>
    write(async http => {
      await deleteTask(http, task.id);
      if (router.isFocused()) router.goBack();
    });

  return (
    <>
      <IconButton icon={Pencil} colour="accent" label={t('editor.edit')} onPress={edit} />
      <IconButton icon={Trash} colour="error" label={t('delete.label')} onPress={askToDelete} />
      {isAsking && (
        <ConfirmSheet
          title={t('delete.title')}
          text={t('delete.text', { title: task.title })}
          confirmLabel={t('delete.label')}
          onConfirm={deleteAndLeave}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
};
