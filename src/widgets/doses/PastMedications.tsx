import { sortedBy, type Medication } from '@twinporch/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { medicationSummary } from '../../features/doses/wording.ts';
import { useToday } from '../../features/time/useNow.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Group } from '../../shared/ui/Group.tsx';
import { Row } from '../../shared/ui/Row.tsx';
import { LastDosePhrase } from './LastDosePhrase.tsx';
import { MedicationBadge } from './MedicationBadge.tsx';
import type { MedicationActions } from './MedicationCard.tsx';

const SHOWN_AT_FIRST = 5;

const endOf = ({ active, endDate, updatedAt }: Medication): string =>
  active && endDate ? endDate : updatedAt;

/** Stopped medications and finished courses, the latest first. They still take a late dose. */
export const PastMedications = ({
  medications,
  onOpen,
  onLog,
}: MedicationActions & { medications: Medication[] }) => {
  const { t } = useTranslation('doses');
  const today = useToday();
  const format = useTimeFormat();
  const [count, setCount] = useState(SHOWN_AT_FIRST);
  const shown = sortedBy(medications, endOf).reverse().slice(0, count);

  return (
    <Group title={t('list.past')} detail={String(medications.length)}>
      {shown.map(medication => (
        <Row
          key={medication.id}
          leading={<MedicationBadge unit={medication.doseUnit} faded />}
          title={medication.name}
          detail={
            <LastDosePhrase
              medication={medication}
              after={medicationSummary(medication, today, format)}
            />
          }
          onPress={() => onOpen(medication.id)}
          trailing={null}
          control={
            <Button
              small
              look="quiet"
              label={t('slot.log')}
              spokenLabel={t('list.logDoseOf', { name: medication.name })}
              onPress={() => onLog(medication.id)}
            />
          }
        />
      ))}
      {medications.length > count && (
        <Button small look="link" label={t('list.showAll')} onPress={() => setCount(Infinity)} />
      )}
    </Group>
  );
};
