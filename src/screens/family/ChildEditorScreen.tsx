import { childSchema } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';

import { createChild, updateChild } from '../../features/api/children.ts';
import { useWrite } from '../../features/api/useWrite.ts';
import { useEditor } from '../../features/forms/useEditor.ts';
import type { ScreenProps } from '../../features/navigation/routes.ts';
import { selectChildren, selectFamilyId } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { FormSection } from '../../shared/ui/Section.tsx';
import { FormDate, FormText } from '../../widgets/fields/FormFields.tsx';
import { EditorPage } from '../../widgets/page/EditorPage.tsx';

export const ChildEditorScreen = ({ route }: ScreenProps<'ChildEditor'>) => {
  const { childId } = route.params;
  const { t } = useTranslation(['family', 'common']);
  const write = useWrite();
  const familyId = useSelect(selectFamilyId);
  const child = useSelect(selectChildren).find(({ id }) => id === childId);

  const editor = useEditor({
    schema: childSchema,
    initial: child ?? { name: '', birthDate: null, allergies: '', notes: '' },
    onSubmit: async fields => {
      await write(http =>
        childId ? updateChild(http, childId, fields) : createChild(http, familyId, fields),
      );
      editor.close();
    },
  });
  const { control } = editor.form;

  return (
    <EditorPage title={t(childId ? 'child.edit' : 'child.new')} editor={editor}>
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
    </EditorPage>
  );
};
