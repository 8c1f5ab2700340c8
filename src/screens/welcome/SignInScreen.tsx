import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelect } from '../../features/store/hooks.ts';
import { CodeStep } from '../../widgets/welcome/CodeStep.tsx';
import { EmailStep } from '../../widgets/welcome/EmailStep.tsx';
import { WelcomePage } from '../../widgets/welcome/WelcomePage.tsx';

export const SignInScreen = () => {
  const { t } = useTranslation('welcome');
  const isInvited = useSelect(state => state.session.inviteToken !== null);
  const [{ email, codeSent }, setStep] = useState({ email: '', codeSent: false });

  return (
    <WelcomePage line={t(isInvited ? 'signIn.invited' : 'tagline')}>
      {codeSent ? (
        <CodeStep email={email} onChangeEmail={() => setStep({ email, codeSent: false })} />
      ) : (
        <EmailStep
          initialEmail={email}
          onSent={sentTo => setStep({ email: sentTo, codeSent: true })}
        />
      )}
    </WelcomePage>
  );
};
