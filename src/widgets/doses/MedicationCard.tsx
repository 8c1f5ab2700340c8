import type { Medication } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { medicationSummary } from '../../features/doses/wording.ts';
import { useToday } from '../../features/time/useNow.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { dotted } from '../../features/translations/phrases.ts';
import { sizes } from '../../shared/theme.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Row } from '../../shared/ui/Row.tsx';
import { Section } from '../../shared/ui/Section.tsx';
import { LastDoseLines } from './LastDoseLines.tsx';
import { MedicationBadge } from './MedicationBadge.tsx';
import { SlotTiles } from './SlotTiles.tsx';

export type MedicationActions = {
  onOpen: (medicationId: string) => void;
  onLog: (medicationId: string) => void;
};

export const MedicationCard = ({
  medication,
  onOpen,
  onLog,
}: MedicationActions & { medication: Medication }) => {
  const { t } = useTranslation('doses');
  const summary = medicationSummary(medication, useToday(), useTimeFormat());
  const { id, name, doseUnit, instructions } = medication;

  return (
    <Section>
      <Row
        leading={<MedicationBadge unit={doseUnit} />}
        title={name}
        detail={dotted(summary, instructions)}
        onPress={() => onOpen(id)}
      />
      <SlotTiles medication={medication} />
      <View style={styles.foot}>
        <View style={styles.lastDose}>
          <LastDoseLines medication={medication} />
        </View>
        <Button
          small
          look="accent"
          label={t('list.logDose')}
          spokenLabel={t('list.logDoseOf', { name })}
          onPress={() => onLog(id)}
        />
      </View>
    </Section>
  );
};

const styles = StyleSheet.create({
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: sizes.inset,
    paddingRight: sizes.edge,
    paddingBottom: 6,
  },
  lastDose: { flex: 1 },
});
