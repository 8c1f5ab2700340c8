import { toInstant, type Medication } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLastDose } from '../../features/doses/useLastDose.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { Text } from '../../shared/ui/Text.tsx';
import { useDoseStatus } from './useDoseStatus.ts';

export const LastDoseLines = ({ medication }: { medication: Medication }) => {
  const { t } = useTranslation('doses');
  const format = useTimeFormat();
  const last = useLastDose(medication);
  const status = useDoseStatus(last?.dose);
  if (!last) return <Text colour="secondary">{t('last.never')}</Text>;

  const { dose, countInDay } = last;
  return (
    <View accessible>
      <Text>
        {t('last.given', { moment: format.moment(toInstant(dose.givenAt)), name: dose.giverName })}
      </Text>
      {countInDay > 0 && <Text colour="secondary">{t('last.inDay', { count: countInDay })}</Text>}
      {status && (
        <Text variant="caption" weight="medium" colour={status.colour}>
          {status.text}
        </Text>
      )}
    </View>
  );
};
