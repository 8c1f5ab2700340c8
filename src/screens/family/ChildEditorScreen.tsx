import { childEditSchema, isParent, type Member } from '@twinporch/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createChild, updateChild } from '../../features/api/children.ts';
import { useWrite } from '../../features/api/useWrite.ts';
import { useEditor } from '../../features/forms/useEditor.ts';
import type { ScreenProps } from '../../features/navigation/routes.ts';
import { selectChildren, selectFamilyId, selectMembers } from '../../features/records/selectors.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { Hint } from '../../shared/ui/Field.tsx';
import { IconButton } from '../../shared/ui/IconButton.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { DeleteChildSheet } from '../../widgets/children/ChildSheets.tsx';
import { FormCheckChips, FormDate, FormText } from '../../widgets/fields/FormFields.tsx';
import { EditorPage } from '../../widgets/page/EditorPage.tsx';

const idsOf = (members: Member[]): string[] => members.map(member => member.userId);

export const ChildEditorScreen = ({ route }: ScreenProps<'ChildEditor'>) => {
  const { childId } = route.params;
  const { t } = useTranslation(['family', 'common']);
  const write = useWrite();
  const familyId = useSelect(selectFamilyId);
  const child = useSelect(selectChildren).find(({ id }) => id === childId);
  const caregivers = useSelect(selectMembers).filter(member => !isParent(member.role));
  const { readOnly } = useAccess();
  const [deleting, setDeleting] = useState(false);

  const editor = useEditor({
    schema: childEditSchema,
    initial: {
      ...(child ?? { name: '', birthDate: null, allergies: '', notes: '' }),
      caregiverIds: idsOf(
        caregivers.filter(({ childIds }) => childId && childIds.includes(childId)),
      ),
    },
    onSubmit: async ({ caregiverIds, ...details }) => {
      // Sent only when touched, so that an edit to a note cannot undo the other parent's choice.
      const touched = editor.form.getFieldState('caregiverIds').isDirty;
      const chosen = caregivers.filter(({ userId }) => caregiverIds?.includes(userId));
      const fields = { ...details, caregiverIds: touched ? idsOf(chosen) : undefined };
      await write(http =>
        childId ? updateChild(http, childId, fields) : createChild(http, familyId, fields),
      );
      editor.close();
    },
  });
  const { control } = editor.form;

  return (
    <EditorPage
      title={t(childId ? 'child.edit' : 'child.new')}
      editor={editor}
      action={
        child &&
        !readOnly && (
          <IconButton
            icon={Trash}
            colour="error"
            label={t('deleteChild.label')}
            onPress={() => setDeleting(true)}
          />
        )
      }
    >
      <FormSection>
        <FormText control={control} name="name" label={t('child.name')} autoCapitalize="words" />
        <FormDate control={control} name="birthDate" label={t('child.birthDate')} optional />
      </FormSection>
      <FormSection>
        <FormText
          control={control}
          name="allergies"
          label={t('child.allergies')}
          placeholder={t('common:optional')}
        />
        <FormText
          control={control}
          name="notes"
          label={t('child.notes')}
          placeholder={t('common:optional')}
          multiline
        />
      </FormSection>
      {caregivers.length > 0 && (
        <FormSection>
          <FormCheckChips
            control={control}
            name="caregiverIds"
            label={t('child.caregivers')}
            choices={caregivers.map(member => ({
              value: member.userId,
              label: member.displayName,
            }))}
          />
          <Hint>{t('child.caregiversHint')}</Hint>
        </FormSection>
      )}
      {deleting && child && (
        <DeleteChildSheet
          child={child}
          onDeleted={editor.close}
          onClose={() => setDeleting(false)}
        />
      )}
    </EditorPage>
  );
};
