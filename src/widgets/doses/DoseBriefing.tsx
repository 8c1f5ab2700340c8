import { isCurrentMedication, type Medication } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DoseWarning } from '../../features/doses/useDoseWarnings.ts';
import { usualAmount } from '../../features/doses/wording.ts';
import { useNames } from '../../features/records/useNames.ts';
import { useToday } from '../../features/time/useNow.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { dotted } from '../../features/translations/phrases.ts';
import { sizes } from '../../shared/theme.ts';
import { Notice } from '../../shared/ui/Notice.tsx';
import { Text } from '../../shared/ui/Text.tsx';
import { LastDoseLines } from './LastDoseLines.tsx';
import { MedicationBadge } from './MedicationBadge.tsx';
import { BehindNotice, WrongClockNotice } from './SyncNotices.tsx';

const EndedNotice = ({ medication: { active, endDate } }: { medication: Medication }) => {
  const { t } = useTranslation('doses');
  const format = useTimeFormat();
  const title =
    active && endDate
      ? t('warning.finished', { date: format.date(endDate) })
      : t('warning.stopped');
  return <Notice tone="accent" title={title} text={t('warning.pastText')} />;
};

type DoseBriefingProps = { medication: Medication; warnings: DoseWarning[] };

/** The top of the Log dose sheet: what to know before giving the medicine. */
export const DoseBriefing = ({ medication, warnings }: DoseBriefingProps) => {
  const { t } = useTranslation('doses');
  const child = useNames().children([medication.childId]);
  const isCurrent = isCurrentMedication(medication, useToday());

  return (
    <>
      <View style={[styles.inset, styles.heading]}>
        <MedicationBadge unit={medication.doseUnit} />
        <View style={styles.titles}>
          <Text role="heading" variant="header">
            {t('log.title', { name: medication.name })}
          </Text>
          <Text colour="secondary">
            {dotted(child, t('log.usual', { amount: usualAmount(medication) }))}
          </Text>
        </View>
      </View>
      {warnings.map(({ key, title, text }) => (
        <Notice key={key} tone="warning" title={title} text={text} />
      ))}
      {!isCurrent && <EndedNotice medication={medication} />}
      <BehindNotice />
      <WrongClockNotice />
      <View style={styles.inset}>
        <LastDoseLines medication={medication} />
      </View>
      {medication.instructions ? (
        <Text colour="secondary" style={styles.inset}>
          {t('log.instructions', { instructions: medication.instructions })}
        </Text>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  inset: { paddingHorizontal: sizes.inset - sizes.edge },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  titles: { flex: 1 },
});
