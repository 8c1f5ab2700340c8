import { distinct, type medicationSchema } from '@twinporch/domain';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { Columns } from '../../shared/ui/Columns.tsx';
import { Hint } from '../../shared/ui/Field.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { Segments } from '../../shared/ui/Segments.tsx';
import { FormDate } from '../fields/FormFields.tsx';
import { ZoneNote } from '../time/ZoneNote.tsx';
import { TimesField, USUAL_TIMES } from './TimesField.tsx';

export type MedicationControl = Control<z.input<typeof medicationSchema>, unknown, unknown>;

export const ScheduleSection = ({
  control,
  isNew,
}: {
  control: MedicationControl;
  isNew: boolean;
}) => {
  const { t } = useTranslation('doses');
  const { field: asNeeded } = useController({ control, name: 'asNeeded' });
  const { field, fieldState } = useController({ control, name: 'times' });
  const times = field.value ?? [];

  const chooseKind = (kind: 'scheduled' | 'asNeeded'): void => {
    asNeeded.onChange(kind === 'asNeeded');
    // The times stay for a change of mind, but a repeated one would be a fault that nobody can see.
    field.onChange(times.length === 0 ? [USUAL_TIMES[0]] : distinct(times));
  };

  return (
    <FormSection>
      <Segments
        choices={[
          { value: 'scheduled', label: t('editor.scheduled') },
          { value: 'asNeeded', label: t('editor.asNeeded') },
        ]}
        value={asNeeded.value ? 'asNeeded' : 'scheduled'}
        onChange={chooseKind}
      />
      {!asNeeded.value && (
        <>
          <TimesField times={times} error={fieldState.error?.message} onChange={field.onChange} />
          <ZoneNote />
        </>
      )}
      <Columns>
        <FormDate control={control} name="startDate" label={t('editor.startDate')} />
        <FormDate
          control={control}
          name="endDate"
          label={t('editor.endDate')}
          placeholder={t('editor.noEnd')}
          optional
        />
      </Columns>
      {!isNew && <Hint>{t('editor.fromNowOn')}</Hint>}
    </FormSection>
  );
};
