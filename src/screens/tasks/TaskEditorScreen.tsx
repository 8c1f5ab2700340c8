import {
  dateAt,
  DEFAULT_TASK_REMINDER_MIN,
  plusDays,
  timeAt,
  toInstant,
  typedTaskSchema,
} from '@twinporch/domain';
import type { Task, TypedTask } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';

import { createTask, updateTask } from '../../features/api/tasks.ts';
import { useWrite } from '../../features/api/useWrite.ts';
import { useEditor } from '../../features/forms/useEditor.ts';
import type { ScreenProps } from '../../features/navigation/routes.ts';
import { selectFamilyId, selectMe, selectZone } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useToday } from '../../features/time/useNow.ts';
import { showToast } from '../../shared/ui/Toasts.tsx';
import { EditorPage } from '../../widgets/page/EditorPage.tsx';
import { TaskForm } from '../../widgets/tasks/TaskForm.tsx';

const asTyped = ({ dueAt, ...fields }: Task, zone: string): TypedTask => ({
  ...fields,
  dueDate: dateAt(toInstant(dueAt), zone),
  dueTime: timeAt(toInstant(dueAt), zone),
});

export const TaskEditorScreen = ({ route }: ScreenProps<'TaskEditor'>) => {
  const { taskId, childId = null } = route.params;
  const { t } = useTranslation('tasks');
  const write = useWrite();
  const today = useToday();
  const zone = useSelect(selectZone);
  const familyId = useSelect(selectFamilyId);
  const me = useSelect(selectMe);
  const task = useSelect(state => (taskId ? state.records.tasks[taskId] : undefined));

  const blank: TypedTask = {
    title: '',
    childId,
    assigneeId: me.userId,
    dueDate: plusDays(today, 1),
    dueTime: '09:00',
    reminderOffsetMin: DEFAULT_TASK_REMINDER_MIN,
    notes: '',
  };
  const editor = useEditor({
    schema: typedTaskSchema(zone),
    initial: task ? asTyped(task, zone) : blank,
    onSubmit: async fields => {
      await write(http =>
        taskId ? updateTask(http, taskId, fields) : createTask(http, familyId, fields),
      );
      showToast(t('editor.saved'));
      editor.close();
    },
  });

  return (
    <EditorPage title={t(taskId ? 'editor.edit' : 'editor.new')} editor={editor}>
      <TaskForm form={editor.form} />
    </EditorPage>
  );
};
