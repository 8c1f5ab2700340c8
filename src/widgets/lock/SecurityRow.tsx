import { useTranslation } from 'react-i18next';

import { selectLockSettings } from '../../features/lock/lockSlice.ts';
import { useRouter } from '../../features/navigation/useRouter.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { swatches } from '../../shared/theme.ts';
import { IconBadge } from '../../shared/ui/Badge.tsx';
import { Row } from '../../shared/ui/Row.tsx';
import { biometryIcon } from './biometryIcon.ts';

export const SecurityRow = () => {
  const { t } = useTranslation('lock');
  const router = useRouter();
  const { lockEnabled, lockDelayMin } = useSelect(selectLockSettings);
  const biometry = useSelect(state => state.lock.biometry);

  return (
    <Row
      leading={<IconBadge icon={biometryIcon(biometry)} swatch={swatches.teal} />}
      title={t('security')}
      detail={lockEnabled ? t('locksAfter', { count: lockDelayMin }) : t('lockOff')}
      onPress={() => router.navigate('Security')}
    />
  );
};
