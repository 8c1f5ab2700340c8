import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAction } from '../../features/api/useAction.ts';
import { dropInvite, followInviteInto } from '../../features/invites/heldInvite.ts';
import { useInviteLookup } from '../../features/invites/useInviteLookup.ts';
import { useStoreDispatch } from '../../features/store/hooks.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Heading } from '../../shared/ui/Heading.tsx';
import { LoadingRows } from '../../shared/ui/LoadingRows.tsx';
import { useBackButton } from '../../shared/ui/useBackButton.ts';
import { InviteAnswer } from '../../widgets/invites/InviteAnswer.tsx';
import { WelcomePage } from '../../widgets/welcome/WelcomePage.tsx';

const GoneInvite = ({ familyId }: { familyId?: string }) => {
  const { t } = useTranslation('welcome');
  const dispatch = useStoreDispatch();
  const open = useAction((id: string) => dispatch(followInviteInto(id)));

  return (
    <>
      <Heading
        large
        title={t('join.gone')}
        text={t(familyId ? 'join.goneForMember' : 'join.goneText')}
      />
      {familyId && (
        <Button label={t('join.openFamily')} onPress={() => open.run(familyId)} busy={open.busy} />
      )}
    </>
  );
};

export const JoinFamilyScreen = ({ token }: { token: string }) => {
  const { t } = useTranslation(['welcome', 'common']);
  const dispatch = useStoreDispatch();
  const [lookup, lookAgain] = useInviteLookup(token);
  const close = (): Promise<void> => dispatch(dropInvite());
  useBackButton(close);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <WelcomePage line={t('tagline')}>
      {lookup.state === 'loading' && <LoadingRows label={t('common:loading')} count={2} />}
      {lookup.state === 'gone' && <GoneInvite familyId={lookup.familyId} />}
      {lookup.state === 'unreachable' && (
        <>
          <Heading large title={t('join.unreachable')} text={t('common:unreachable')} />
          <Button label={t('common:tryAgain')} onPress={lookAgain} />
        </>
      )}
      {lookup.state === 'pending' ? (
        <InviteAnswer token={token} invite={lookup.invite} onGone={lookAgain} onClose={close} />
      ) : (
        <Button look="quiet" label={t('join.close')} onPress={close} />
      )}
    </WelcomePage>
  );
};
