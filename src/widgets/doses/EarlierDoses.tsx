import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoseHistory } from '../../features/doses/useDoseHistory.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { EmptyState } from '../../shared/ui/EmptyState.tsx';
import { LoadingRows } from '../../shared/ui/LoadingRows.tsx';
import { Text } from '../../shared/ui/Text.tsx';

type EarlierDosesProps = { history: DoseHistory; whenEmpty: ReactNode };

/** The foot of the history. It claims that there is nothing more only when the server said so. */
export const EarlierDoses = ({ history, whenEmpty }: EarlierDosesProps) => {
  const { t } = useTranslation(['doses', 'common']);
  const { doses, earlier, loadEarlier } = history;

  if (earlier === 'loading') return <LoadingRows label={t('common:loading')} count={2} />;
  if (earlier === 'unread')
    return <Button look="link" label={t('history.earlier')} onPress={loadEarlier} />;
  if (earlier === 'failed') {
    const action = { label: t('common:tryAgain'), look: 'accent', onPress: loadEarlier } as const;
    return <EmptyState icon={CloudOff} text={t('history.earlierFailed')} action={action} />;
  }
  if (doses.length === 0) return whenEmpty;
  return (
    <Text variant="caption" colour="secondary" centred>
      {t('history.complete')}
    </Text>
  );
};
