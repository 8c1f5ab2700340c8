import { isCurrentMedication } from '@twinporch/domain';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectMedications } from '../../features/doses/selectors.ts';
import { useRouter } from '../../features/navigation/useRouter.ts';
import { selectChildren } from '../../features/records/selectors.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useToday } from '../../features/time/useNow.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Columns } from '../../shared/ui/Columns.tsx';
import { ChooseMedicationSheet } from '../doses/ChooseMedicationSheet.tsx';
import { LogDoseSheet } from '../doses/LogDoseSheet.tsx';

const LogDoseButton = () => {
  const { t } = useTranslation('today');
  const today = useToday();
  const medications = useSelect(selectMedications);
  const [isChoosing, setIsChoosing] = useState(false);
  const [chosenId, setChosenId] = useState<string | null>(null);

  const start = (): void => {
    const [first, second] = medications.filter(each => isCurrentMedication(each, today));
    if (first && !second) setChosenId(first.id);
    else setIsChoosing(true);
  };
  const choose = (medicationId: string): void => {
    setIsChoosing(false);
    setChosenId(medicationId);
  };

  return (
    <>
      <Button look="onGradient" icon={Pill} label={t('logDose')} onPress={start} />
      {isChoosing && (
        <ChooseMedicationSheet onChoose={choose} onClose={() => setIsChoosing(false)} />
      )}
      {chosenId && <LogDoseSheet medicationId={chosenId} onClose={() => setChosenId(null)} />}
    </>
  );
};

export const QuickActions = () => {
  const { t } = useTranslation('tasks');
  const router = useRouter();
  const { isParent, readOnly } = useAccess();
  const hasChildren = useSelect(selectChildren).length > 0;
  const addTask = (): void => router.navigate('TaskEditor', {});

  return (
    <Columns>
      {hasChildren && <LogDoseButton />}
      {isParent && !readOnly && (
        <Button look="onGradient" icon={Plus} label={t('add')} onPress={addTask} />
      )}
    </Columns>
  );
};
