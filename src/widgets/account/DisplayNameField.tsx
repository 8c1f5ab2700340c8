import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormText } from '../fields/FormFields.tsx';

export const DisplayNameField = <Values extends FieldValues>(bound: {
  control: Control<Values, unknown, unknown>;
  name: Path<Values>;
}) => {
  const { t } = useTranslation('family');
  return (
    <FormText
      {...bound}
      label={t('account.displayName')}
      placeholder={t('account.displayNameExample')}
      autoCapitalize="words"
      autoComplete="given-name"
    />
  );
};
