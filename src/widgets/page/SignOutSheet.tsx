import { useTranslation } from 'react-i18next';

import { signOut } from '../../features/session/signInAndOut.ts';
import { useSelect, useStoreDispatch } from '../../features/store/hooks.ts';
import { Notice } from '../../shared/ui/Notice.tsx';
import { ConfirmSheet } from './ConfirmSheet.tsx';

export const SignOutSheet = ({ onClose }: { onClose: () => void }) => {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const count = useSelect(
    state => state.queue.filter(entry => entry.progress === 'waiting').length,
  );

  return (
    <ConfirmSheet
      title={t('signOut.title')}
      text={t('signOut.text')}
      confirmLabel={t('signOut.label')}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    >
      {count > 0 && (
        <Notice
          tone="warning"
          title={t('signOut.waiting', { count })}
          text={t('signOut.waitingText')}
        />
      )}
    </ConfirmSheet>
  );
};
