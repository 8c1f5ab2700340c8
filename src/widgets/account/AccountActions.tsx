import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelect } from '../../features/store/hooks.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Columns } from '../../shared/ui/Columns.tsx';
import { Hint } from '../../shared/ui/Field.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { DeleteAccountSheet } from './DeleteAccountSheet.tsx';
import { SignOutButton } from './SignOutButton.tsx';

/** Needs no family, so that someone who has left their last one can still delete their account. */
export const AccountActions = () => {
  const { t } = useTranslation('family');
  const user = useSelect(state => state.session.account?.user);
  const [deleting, setDeleting] = useState(false);
  if (!user) return null;

  return (
    <FormSection>
      <Hint>{t('account.signedInAs', { email: user.email })}</Hint>
      <Columns>
        <SignOutButton small look="quiet" icon={LogOut} />
        <Button small look="quiet" label={t('account.delete')} onPress={() => setDeleting(true)} />
      </Columns>
      {deleting && <DeleteAccountSheet userId={user.id} onClose={() => setDeleting(false)} />}
    </FormSection>
  );
};
