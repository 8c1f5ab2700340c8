import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { selectLockSettings } from '../../features/lock/lockSlice.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useServices } from '../../shared/device/ServicesContext.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Icon } from '../../shared/ui/Icon.tsx';
import { Notice } from '../../shared/ui/Notice.tsx';
import { Row } from '../../shared/ui/Row.tsx';
import { Section } from '../../shared/ui/Section.tsx';
import { Sections } from '../../shared/ui/Sections.tsx';
import { LockDelay } from '../../widgets/lock/LockDelay.tsx';
import { LockSwitch } from '../../widgets/lock/LockSwitch.tsx';
import { Page } from '../../widgets/page/Page.tsx';

const NoBiometrics = () => {
  const { t } = useTranslation('lock', { keyPrefix: 'noBiometrics' });
  const { lockPrompt } = useServices();
  return (
    <Notice tone="accent" title={t('title')} text={t('text')}>
      <Button small look="onTint" label={t('openSettings')} onPress={lockPrompt.openSettings} />
    </Notice>
  );
};

export const SecurityScreen = () => {
  const { t } = useTranslation('lock');
  const { lockEnabled } = useSelect(selectLockSettings);
  const biometry = useSelect(state => state.lock.biometry);

  return (
    <Page title={t('security')} panel={!biometry && <NoBiometrics />}>
      <Sections>
        <Section>
          <LockSwitch />
        </Section>
        {lockEnabled && <LockDelay />}
        <Section>
          <Row
            leading={<Icon icon={Users} colour="quietIcon" size={22} />}
            title={t('sharedPhone.title')}
            detail={t('sharedPhone.text')}
          />
          <Row
            leading={<Icon icon={Smartphone} colour="quietIcon" size={22} />}
            title={t('storage.title')}
            detail={t('storage.text')}
          />
        </Section>
      </Sections>
    </Page>
  );
};
