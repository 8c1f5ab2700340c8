import { useTranslation } from 'react-i18next';

import { CheckChips, type Choice } from '../../shared/ui/Chips.tsx';
import { Field, Hint } from '../../shared/ui/Field.tsx';

export type ChildChoiceProps = {
  choices: Choice<string>[];
  childIds: string[];
  onChange: (childIds: string[]) => void;
};

/** Picks the children that a caregiver may see. */
export const ChildChoice = ({ choices, childIds, onChange }: ChildChoiceProps) => {
  const { t } = useTranslation('family');

  return (
    <Field label={t('member.children')}>
      <CheckChips choices={choices} value={childIds} onChange={onChange} />
      {childIds.length === 0 && <Hint>{t('member.noChildrenHint')}</Hint>}
    </Field>
  );
};
