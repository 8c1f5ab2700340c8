import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { chooseFamily } from '../../features/session/chooseFamily.ts';
import { selectMyFamilies } from '../../features/session/sessionSlice.ts';
import { useSelect, useStoreDispatch } from '../../features/store/hooks.ts';
import { RadioRow } from '../../shared/ui/RadioRow.tsx';
import { Sheet } from '../../shared/ui/Sheet.tsx';

type SwitchFamilySheetProps = { onClose: () => void; children?: ReactNode };

export const SwitchFamilySheet = ({ onClose, children }: SwitchFamilySheetProps) => {
  const { t } = useTranslation('family');
  const dispatch = useStoreDispatch();
  const families = useSelect(selectMyFamilies);
  const currentId = useSelect(state => state.session.familyId);

  const choose = (familyId: string): void => {
    onClose();
    dispatch(chooseFamily(familyId));
  };

  return (
    <Sheet title={t('families.title')} text={t('families.text')} onClose={onClose}>
      {families.map(({ id, name, role }) => (
        <RadioRow
          key={id}
          title={name}
          detail={t(`roles.${role}`)}
          checked={id === currentId}
          onPress={() => choose(id)}
        />
      ))}
      {children}
    </Sheet>
  );
};
