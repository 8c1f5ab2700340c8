import { StackActions } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { useRouter } from '../../features/navigation/useRouter.ts';
import { EmptyState } from '../../shared/ui/EmptyState.tsx';

export const EmptyHistory = ({ childId, text }: { childId: string; text: string }) => {
  const { t } = useTranslation('doses');
  const router = useRouter();
  const seeMedications = {
    label: t('list.see'),
    onPress: () => router.dispatch(StackActions.popTo('Medications', { childId })),
  };
  return <EmptyState icon={History} text={text} action={seeMedications} />;
};
