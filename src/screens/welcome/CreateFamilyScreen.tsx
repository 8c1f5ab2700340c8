import { newFamilySchema } from '@twinporch/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createFamily } from '../../features/api/families.ts';
import { useSchemaForm } from '../../features/forms/useSchemaForm.ts';
import { enterFamily } from '../../features/session/chooseFamily.ts';
import { useSelect, useStoreDispatch } from '../../features/store/hooks.ts';
import { zoneName } from '../../features/time/timeFormat.ts';
import { useServices } from '../../shared/device/ServicesContext.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Hint } from '../../shared/ui/Field.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { FormText } from '../../widgets/fields/FormFields.tsx';
import { FormPage } from '../../widgets/page/FormPage.tsx';
import { SignOutSheet } from '../../widgets/page/SignOutSheet.tsx';

export const CreateFamilyScreen = () => {
  const { t } = useTranslation(['welcome', 'common']);
  const dispatch = useStoreDispatch();
  const { network, locale } = useServices();
  const displayName = useSelect(state => state.session.account?.user.displayName ?? '');
  const [signingOut, setSigningOut] = useState(false);
  const timezone = locale().timeZone;

  const { form, submit, submitting } = useSchemaForm({
    schema: newFamilySchema,
    initial: { name: '', displayName, timezone },
    onSubmit: async fields => {
      const family = await createFamily(network.http, fields);
      await dispatch(enterFamily(family.id));
    },
  });

  return (
    <FormPage
      title={t('create.title')}
      action={
        <Button
          small
          look="link"
          label={t('common:signOut.label')}
          onPress={() => setSigningOut(true)}
        />
      }
      panel={<Hint>{t('create.intro')}</Hint>}
      footer={<Button label={t('create.submit')} onPress={submit} busy={submitting} />}
    >
      <FormSection>
        <FormText
          control={form.control}
          name="name"
          label={t('create.name')}
          placeholder={t('create.nameExample')}
          autoCapitalize="words"
        />
        <FormText
          control={form.control}
          name="displayName"
          label={t('create.displayName')}
          placeholder={t('create.displayNameExample')}
          autoCapitalize="words"
          autoComplete="given-name"
        />
        <Hint>{t('create.zone', { zone: zoneName(timezone) })}</Hint>
      </FormSection>
      {signingOut && <SignOutSheet onClose={() => setSigningOut(false)} />}
    </FormPage>
  );
};
