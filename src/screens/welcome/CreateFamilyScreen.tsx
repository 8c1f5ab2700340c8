import { nanoid } from '@reduxjs/toolkit';
import { newFamilySchema, pastedInviteSchema, TRIAL_DAYS } from '@twinporch/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createFamily } from '../../features/api/families.ts';
import { useSchemaForm } from '../../features/forms/useSchemaForm.ts';
import { holdInvite } from '../../features/invites/heldInvite.ts';
import { enterFamily } from '../../features/session/chooseFamily.ts';
import { useSelect, useStoreDispatch } from '../../features/store/hooks.ts';
import { zoneName } from '../../features/time/timeFormat.ts';
import { useServices } from '../../shared/device/ServicesContext.ts';
import { useLocale } from '../../shared/device/useLocale.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Hint } from '../../shared/ui/Field.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { Segments } from '../../shared/ui/Segments.tsx';
import { AccountActions } from '../../widgets/account/AccountActions.tsx';
import { DisplayNameField } from '../../widgets/account/DisplayNameField.tsx';
import { RefusedDoses } from '../../widgets/doses/RefusedDoses.tsx';
import { FormText } from '../../widgets/fields/FormFields.tsx';
import { FormPage } from '../../widgets/page/FormPage.tsx';

const WAYS_IN = ['create', 'paste'] as const;

export const CreateFamilyScreen = () => {
  const { t } = useTranslation('welcome');
  const dispatch = useStoreDispatch();
  const { network } = useServices();
  const displayName = useSelect(state => state.session.account?.user.displayName ?? '');
  const hasFamily = useSelect(state => state.session.familyId !== null);
  const [way, setWay] = useState<(typeof WAYS_IN)[number]>('create');
  const [clientId] = useState(nanoid);
  const timezone = useLocale().timeZone;

  const create = useSchemaForm({
    schema: newFamilySchema,
    initial: { name: '', displayName, timezone, clientId },
    onSubmit: async fields => {
      const family = await createFamily(network.http, fields);
      await dispatch(enterFamily(family.id));
    },
  });
  const paste = useSchemaForm({
    schema: pastedInviteSchema,
    initial: { link: '' },
    onSubmit: ({ token }) => dispatch(holdInvite(token)),
  });
  const { submit, submitting } = way === 'create' ? create : paste;

  return (
    <FormPage
      title={t(hasFamily ? 'anotherFamily' : 'firstFamily')}
      withoutBanners
      panel={
        <Segments
          choices={WAYS_IN.map(value => ({ value, label: t(`${value}.tab`) }))}
          value={way}
          onChange={setWay}
        />
      }
      footer={<Button label={t(`${way}.submit`)} onPress={submit} busy={submitting} />}
    >
      {!hasFamily && <RefusedDoses />}
      {way === 'create' && (
        <FormSection>
          <Hint>{t('create.intro', { days: TRIAL_DAYS })}</Hint>
          <FormText
            control={create.form.control}
            name="name"
            label={t('create.name')}
            placeholder={t('create.nameExample')}
            autoCapitalize="words"
          />
          <DisplayNameField control={create.form.control} name="displayName" />
          <Hint>
            {create.form.formState.errors.timezone?.message ??
              t('create.zone', { zone: zoneName(timezone) })}
          </Hint>
        </FormSection>
      )}
      {way === 'paste' && (
        <FormSection>
          <Hint>{t('paste.intro')}</Hint>
          <FormText
            control={paste.form.control}
            name="link"
            label={t('paste.link')}
            placeholder={t('paste.linkExample')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={submit}
          />
        </FormSection>
      )}
      {!hasFamily && <AccountActions />}
    </FormPage>
  );
};
