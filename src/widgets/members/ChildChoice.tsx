import { useTranslation } from 'react-i18next';

import { selectChildren } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { CheckChips } from '../../shared/ui/Chips.tsx';
import { Field, Hint } from '../../shared/ui/Field.tsx';

type ChildChoiceProps = { childIds: string[]; onChange: (childIds: string[]) => void };

/** Picks the children that a caregiver may see. */
export const ChildChoice = ({ childIds, onChange }: ChildChoiceProps) => {
  const { t } = useTranslation('family');
  const choices = useSelect(selectChildren).map(({ id, name }) => ({ value: id, label: name }));

  return (
    <Field label={t('member.children')}>
      <CheckChips choices={choices} value={childIds} onChange={onChange} />
      {childIds.length === 0 && <Hint>{t('member.noChildrenHint')}</Hint>}
    </Field>
  );
};
