import { useTranslation } from 'react-i18next';

import { closeAccount } from '../../features/session/leave.ts';
import { selectMyFamilies } from '../../features/session/sessionSlice.ts';
import { useSelect, useStoreDispatch } from '../../features/store/hooks.ts';
import { listOf } from '../../features/translations/phrases.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Sheet } from '../../shared/ui/Sheet.tsx';
import { Consequences } from '../members/Consequences.tsx';
import { ConfirmSheet } from '../page/ConfirmSheet.tsx';

type DeleteAccountSheetProps = { userId: string; onClose: () => void };

export const DeleteAccountSheet = ({ userId, onClose }: DeleteAccountSheetProps) => {
  const { t } = useTranslation('family');
  const dispatch = useStoreDispatch();
  const owned = useSelect(selectMyFamilies).filter(family => family.role === 'owner');

  if (owned.length > 0) {
    const families = listOf(owned.map(family => family.name));
    return (
      <Sheet
        title={t('account.ownerTitle')}
        text={t('account.ownerText', { families })}
        onClose={onClose}
      >
        <Button look="quiet" label={t('account.understood')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      title={t('account.deleteTitle')}
      text={t('account.deleteText')}
      confirmLabel={t('account.delete')}
      onConfirm={() => dispatch(closeAccount(userId))}
      onClose={onClose}
    >
      <Consequences
        tasks={t('afterLeaving.tasks')}
        custody={t('afterLeaving.custody')}
        doses={t('afterLeaving.doses')}
      />
    </ConfirmSheet>
  );
};
