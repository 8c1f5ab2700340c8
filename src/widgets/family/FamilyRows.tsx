import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRouter } from '../../features/navigation/useRouter.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { selectMyFamilies } from '../../features/session/sessionSlice.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { neutralSwatch, swatches } from '../../shared/theme.ts';
import { IconBadge } from '../../shared/ui/Badge.tsx';
import { Button } from '../../shared/ui/Button.tsx';
import { Row } from '../../shared/ui/Row.tsx';
import { SwitchFamilySheet } from './SwitchFamilySheet.tsx';

export const MyFamiliesRow = () => {
  const { t } = useTranslation('family');
  const router = useRouter();
  const count = useSelect(selectMyFamilies).length;
  const [switching, setSwitching] = useState(false);

  const addFamily = (): void => {
    setSwitching(false);
    router.navigate('CreateFamily');
  };

  return (
    <>
      <Row
        leading={<IconBadge icon={ArrowLeftRight} swatch={swatches.green} />}
        title={t('families.title')}
        detail={t('families.summary', { count })}
        onPress={() => setSwitching(true)}
      />
      {switching && (
        <SwitchFamilySheet onClose={() => setSwitching(false)}>
          <Button look="link" icon={Plus} label={t('families.add')} onPress={addFamily} />
        </SwitchFamilySheet>
      )}
    </>
  );
};

export const FamilySettingsRow = () => {
  const { t } = useTranslation('family');
  const router = useRouter();
  const { isOwner } = useAccess();

  return (
    <Row
      leading={<IconBadge icon={Settings} swatch={neutralSwatch} />}
      title={t('settings.title')}
      detail={t(isOwner ? 'settings.summaryForOwner' : 'settings.summary')}
      onPress={() => router.navigate('FamilySettings')}
    />
  );
};
