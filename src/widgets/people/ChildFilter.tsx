import { useTranslation } from 'react-i18next';

import { selectChildren } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { RadioChips } from '../../shared/ui/Chips.tsx';

type ChildFilterProps = { childId: string | null; onChange: (childId: string | null) => void };

/** Null stands for all children. With fewer than two there is nothing to choose, or to draw. */
export const ChildFilter = ({ childId, onChange }: ChildFilterProps) => {
  const { t } = useTranslation();
  const children = useSelect(selectChildren);
  if (children.length < 2) return null;

  const choices = [
    { value: null, label: t('allChildren') },
    ...children.map(child => ({ value: child.id, label: child.name })),
  ];
  return <RadioChips oneLine choices={choices} value={childId} onChange={onChange} />;
};
