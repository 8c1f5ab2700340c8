import { profileSchema } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';

import { saveProfile } from '../../features/api/members.ts';
import { useWrite } from '../../features/api/useWrite.ts';
import { useEditor } from '../../features/forms/useEditor.ts';
import { selectMe } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { Hint } from '../../shared/ui/Field.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { AccountActions } from '../../widgets/account/AccountActions.tsx';
import { ColourField } from '../../widgets/account/ColourField.tsx';
import { DisplayNameField } from '../../widgets/account/DisplayNameField.tsx';
import { FormText } from '../../widgets/fields/FormFields.tsx';
import { EditorPage } from '../../widgets/page/EditorPage.tsx';

export const AccountScreen = () => {
  const { t } = useTranslation('family');
  const write = useWrite();
  const { familyId, displayName, colour, household } = useSelect(selectMe);

  const editor = useEditor({
    schema: profileSchema,
    initial: { displayName, colour, household },
    onSubmit: async profile => {
      await write(http => saveProfile(http, familyId, profile));
      editor.close();
    },
  });
  const { control } = editor.form;

  return (
    <EditorPage title={t('account.title')} editor={editor}>
      <FormSection>
        <DisplayNameField control={control} name="displayName" />
        <ColourField control={control} />
      </FormSection>
      <FormSection>
        <FormText control={control} name="household" label={t('account.household')} />
        <Hint>{t('account.householdHint')}</Hint>
      </FormSection>
      <AccountActions />
    </EditorPage>
  );
};
