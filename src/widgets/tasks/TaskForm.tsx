import { distinct, mayTakeTask, type TaskFields, type TypedTask } from '@twinporch/domain';
import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { selectChildren, selectMembers } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { reminderLabel } from '../../features/tasks/reminderLabel.ts';
import { Columns } from '../../shared/ui/Columns.tsx';
import { Hint } from '../../shared/ui/Field.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { FormDate, FormRadioChips, FormText, FormTime } from '../fields/FormFields.tsx';
import { ZoneNote } from '../time/ZoneNote.tsx';

const USUAL_REMINDERS_MIN = [null, 0, 15, 60, 3 * 60, 24 * 60];

type TaskFormProps = { form: UseFormReturn<TypedTask, unknown, TaskFields> };

const ChildAndAssignee = ({ form: { control, setValue } }: TaskFormProps) => {
  const { t } = useTranslation('tasks');
  const children = useSelect(selectChildren);
  const members = useSelect(selectMembers);
  const [childId = null, assigneeId] = useWatch({ control, name: ['childId', 'assigneeId'] });
  const offered = members.filter(member => mayTakeTask(member, childId));

  const isAssigneeOffered = offered.some(member => member.userId === assigneeId);
  useEffect(() => {
    if (!isAssigneeOffered) setValue('assigneeId', '');
  }, [isAssigneeOffered, setValue]);

  return (
    <>
      {(children.length > 0 || childId) && (
        <FormRadioChips
          control={control}
          name="childId"
          label={t('fields.child')}
          choices={[
            { value: null, label: t('fields.noChild') },
            ...children.map(child => ({ value: child.id, label: child.name })),
          ]}
        />
      )}
      <FormRadioChips
        control={control}
        name="assigneeId"
        label={t('fields.assignee')}
        choices={offered.map(member => ({ value: member.userId, label: member.displayName }))}
      />
      {offered.length < members.length && <Hint>{t('editor.leftOut')}</Hint>}
    </>
  );
};

export const TaskForm = ({ form }: TaskFormProps) => {
  const { t } = useTranslation(['tasks', 'common']);
  const { control, formState } = form;
  const savedReminder = formState.defaultValues?.reminderOffsetMin ?? null;
  const reminders = distinct([...USUAL_REMINDERS_MIN, savedReminder]);

  return (
    <>
      <FormSection>
        <FormText
          control={control}
          name="title"
          label={t('fields.title')}
          placeholder={t('fields.titlePrompt')}
        />
        <ChildAndAssignee form={form} />
      </FormSection>
      <FormSection>
        <Columns>
          <FormDate control={control} name="dueDate" label={t('fields.dueDate')} />
          <FormTime control={control} name="dueTime" label={t('fields.dueTime')} />
        </Columns>
        <ZoneNote />
        <FormRadioChips
          control={control}
          name="reminderOffsetMin"
          label={t('fields.reminder')}
          choices={reminders.map(value => ({ value, label: reminderLabel(value) }))}
        />
      </FormSection>
      <FormSection>
        <FormText
          control={control}
          name="notes"
          label={t('fields.notes')}
          placeholder={t('common:optional')}
          multiline
        />
      </FormSection>
    </>
  );
};
