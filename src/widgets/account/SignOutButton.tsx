import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../shared/ui/Button.tsx';
import { SignOutSheet } from '../page/SignOutSheet.tsx';

export const SignOutButton = (looks: Pick<ButtonProps, 'icon' | 'look' | 'small'>) => {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button {...looks} label={t('signOut.label')} onPress={() => setAsking(true)} />
      {asking && <SignOutSheet onClose={() => setAsking(false)} />}
    </>
  );
};
