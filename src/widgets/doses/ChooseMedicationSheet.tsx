import { isCurrentMedication } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectMedications } from '../../features/doses/selectors.ts';
import { medicationTitle } from '../../features/doses/wording.ts';
import { useRouter } from '../../features/navigation/useRouter.ts';
import { selectChildren } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useToday } from '../../features/time/useNow.ts';
import { sizes } from '../../shared/theme.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Row } from '../../shared/ui/Row.tsx';
import { Sheet } from '../../shared/ui/Sheet.tsx';
import { LastDosePhrase } from './LastDosePhrase.tsx';
import { MedicationBadge } from './MedicationBadge.tsx';

type ChooseMedicationSheetProps = { onChoose: (medicationId: string) => void; onClose: () => void };

export const ChooseMedicationSheet = ({ onChoose, onClose }: ChooseMedicationSheetProps) => {
  const { t } = useTranslation(['doses', 'common']);
  const router = useRouter();
  const today = useToday();
  const children = useSelect(selectChildren);
  const current = useSelect(selectMedications).filter(medication =>
    isCurrentMedication(medication, today),
  );
  const choices = children.flatMap(child =>
    current
      .filter(({ childId }) => childId === child.id)
      .map(medication => ({ child, medication })),
  );
  const seeMedications = (): void => {
    onClose();
    router.navigate('Tabs', {
      screen: 'MedicationsTab',
      params: { screen: 'Medications', pop: true },
    });
  };

  return (
    <Sheet
      title={t('choose.title')}
      text={choices.length === 0 ? t('choose.none') : undefined}
      onClose={onClose}
    >
      <View style={styles.rows}>
        {choices.map(({ child, medication }) => (
          <Row
            key={medication.id}
            leading={<MedicationBadge unit={medication.doseUnit} />}
            title={medicationTitle(medication)}
            detail={<LastDosePhrase medication={medication} after={child.name} />}
            onPress={() => onChoose(medication.id)}
          />
        ))}
      </View>
      {choices.length === 0 && <Button label={t('list.see')} onPress={seeMedications} />}
      <Button look="quiet" label={t('common:cancel')} onPress={onClose} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  rows: { marginHorizontal: -sizes.edge },
});
