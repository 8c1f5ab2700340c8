import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { useEntitlement } from '../../features/billing/useEntitlement.ts';
import { useRouter } from '../../features/navigation/useRouter.ts';
import { swatches } from '../../shared/theme.ts';
import { IconBadge } from '../../shared/ui/Badge.tsx';
import { Row } from '../../shared/ui/Row.tsx';
import { TrialBar } from './TrialBar.tsx';

export const SubscriptionRow = () => {
  const { t } = useTranslation('family');
  const router = useRouter();
  const { entitlement, daysLeft } = useEntitlement();

  return (
    <>
      <Row
        leading={<IconBadge icon={Sparkles} swatch={swatches.blue} />}
        title={t('subscription.title')}
        detail={t(`subscription.${entitlement}`, { count: daysLeft })}
        onPress={() => router.navigate('Subscription')}
      />
      {entitlement === 'trial' && <TrialBar daysLeft={daysLeft} />}
    </>
  );
};
