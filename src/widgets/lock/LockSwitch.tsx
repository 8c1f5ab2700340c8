import { useTranslation } from 'react-i18next';

import { switchLock } from '../../features/lock/changeLock.ts';
import { selectLockSettings } from '../../features/lock/lockSlice.ts';
import { useSelect, useStoreDispatch } from '../../features/store/hooks.ts';
import { Icon } from '../../shared/ui/Icon.tsx';
import { Row } from '../../shared/ui/Row.tsx';
import { showToast } from '../../shared/ui/Toasts.tsx';
import { Toggle } from '../../shared/ui/Toggle.tsx';
import { biometryIcon } from './biometryIcon.ts';

export const LockSwitch = () => {
  const { t } = useTranslation('lock');
  const dispatch = useStoreDispatch();
  const { lockEnabled } = useSelect(selectLockSettings);
  const { asking, biometry } = useSelect(state => state.lock);
  // A lock that outlived its biometrics can still be turned off, with the passcode.
  const canSwitch = lockEnabled || biometry !== null;

  const flip = async (turnOn: boolean): Promise<void> => {
    try {
      const switched = await dispatch(switchLock(turnOn));
      if (!switched) showToast(t(turnOn ? 'notSwitchedOn' : 'notSwitchedOff'), 'error');
    } catch {
      showToast(t('notSaved'), 'error');
    }
  };

  return (
    <Row
      leading={<Icon icon={biometryIcon(biometry)} colour="quietIcon" size={22} />}
      title={t('appLock')}
      detail={
        biometry
          ? t('asksFor', { biometry: t(`biometry.${biometry}`) })
          : lockEnabled && t('asksForPasscode')
      }
      control={
        <Toggle
          label={t('appLock')}
          value={lockEnabled}
          onChange={flip}
          disabled={asking || !canSwitch}
        />
      }
    />
  );
};
