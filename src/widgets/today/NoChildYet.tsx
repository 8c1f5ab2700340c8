import Baby from 'lucide-react-native/icons/baby';
import { useTranslation } from 'react-i18next';

import { useRouter } from '../../features/navigation/useRouter.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { EmptyState } from '../../shared/ui/EmptyState.tsx';

export const NoChildYet = () => {
  const { t } = useTranslation('today');
  const router = useRouter();
  const { isParent } = useAccess();
  if (!isParent) return <EmptyState icon={Baby} text={t('empty.noSharedChild')} />;

  return (
    <EmptyState
      icon={Baby}
      text={t('empty.noChild')}
      action={{ label: t('empty.addChild'), onPress: () => router.navigate('ChildEditor', {}) }}
    />
  );
};
