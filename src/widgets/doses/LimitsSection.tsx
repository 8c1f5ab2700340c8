import { useTranslation } from 'react-i18next';

import { Columns } from '../../shared/ui/Columns.tsx';
import { Hint } from '../../shared/ui/Field.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { FormText } from '../fields/FormFields.tsx';
import type { MedicationControl } from './ScheduleSection.tsx';

export const LimitsSection = ({ control }: { control: MedicationControl }) => {
  const { t } = useTranslation('doses');
  return (
    <FormSection>
      <Columns>
        <FormText
          control={control}
          name="minGapHours"
          label={t('editor.minGap')}
          suffix={t('editor.hours')}
          inputMode="decimal"
        />
        <FormText
          control={control}
          name="maxDosesPerDay"
          label={t('editor.maxDoses')}
          suffix={t('editor.doses')}
          inputMode="numeric"
        />
      </Columns>
      <Hint>{t('editor.limitsHint')}</Hint>
    </FormSection>
  );
};
