import { useTranslation } from 'react-i18next';

import { setLockDelay } from '../../features/lock/changeLock.ts';
import { LOCK_DELAYS_MIN } from '../../features/lock/lockSettings.ts';
import { selectLockSettings } from '../../features/lock/lockSlice.ts';
import { useSelect, useStoreDispatch } from '../../features/store/hooks.ts';
import { RadioChips } from '../../shared/ui/Chips.tsx';
import { Field, Hint } from '../../shared/ui/Field.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { showToast } from '../../shared/ui/Toasts.tsx';

export const LockDelay = () => {
  const { t } = useTranslation('lock');
  const dispatch = useStoreDispatch();
  const { lockDelayMin } = useSelect(selectLockSettings);

  const choices = LOCK_DELAYS_MIN.map(count => ({
    value: count,
    label: t('delay.choice', { count }),
  }));
  const choose = (minutes: number): Promise<void> =>
    dispatch(setLockDelay(minutes)).catch(() => showToast(t('notSaved'), 'error'));

  return (
    <FormSection>
      <Field label={t('delay.title')}>
        <RadioChips choices={choices} value={lockDelayMin} onChange={choose} />
      </Field>
      <Hint>{t('delay.hint')}</Hint>
    </FormSection>
  );
};
