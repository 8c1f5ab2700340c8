import { DOSE_UNITS, medicationSchema } from '@twinporch/domain';
import type { Medication, MedicationFields, PlainDate } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { createMedication, updateMedication } from '../../features/api/medications.ts';
import { useWrite } from '../../features/api/useWrite.ts';
import { useEditor } from '../../features/forms/useEditor.ts';
import type { ScreenProps } from '../../features/navigation/routes.ts';
import { selectFamilyId } from '../../features/records/selectors.ts';
import { useNames } from '../../features/records/useNames.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useToday } from '../../features/time/useNow.ts';
import { FormSection } from '../../shared/ui/Section.tsx';
import { LimitsSection } from '../../widgets/doses/LimitsSection.tsx';
import { NamesakeNotice } from '../../widgets/doses/NamesakeNotice.tsx';
import { ScheduleSection } from '../../widgets/doses/ScheduleSection.tsx';
import { StopOrRestart } from '../../widgets/doses/StopOrRestart.tsx';
import { USUAL_TIMES } from '../../widgets/doses/TimesField.tsx';
import { FormRadioChips, FormText } from '../../widgets/fields/FormFields.tsx';
import { EditorPage } from '../../widgets/page/EditorPage.tsx';

type Typed = z.input<typeof medicationSchema>;

// No unit is chosen in advance: mg left standing for mL is a classic dosing mistake.
const blankMedication = (today: PlainDate): Partial<Typed> => ({
  name: '',
  doseAmount: '',
  doseUnit: undefined,
  instructions: '',
  asNeeded: false,
  times: [USUAL_TIMES[0]],
  startDate: today,
  endDate: null,
  minGapHours: '',
  maxDosesPerDay: '',
});

const asTyped = (medication: Medication): Typed => ({
  ...medication,
  doseAmount: String(medication.doseAmount),
  minGapHours: String(medication.minGapHours ?? ''),
  maxDosesPerDay: String(medication.maxDosesPerDay ?? ''),
});

export const MedicationEditorScreen = ({ route }: ScreenProps<'MedicationEditor'>) => {
  const { childId, medicationId } = route.params;
  const { t } = useTranslation('doses');
  const write = useWrite();
  const today = useToday();
  const familyId = useSelect(selectFamilyId);
  const medication = useSelect(state => state.records.medications[medicationId ?? '']);
  const child = useNames().children([childId]);

  const editor = useEditor<Typed, MedicationFields>({
    schema: medicationSchema,
    initial: medication ? asTyped(medication) : blankMedication(today),
    onSubmit: async fields => {
      await write(http =>
        medicationId
          ? updateMedication(http, medicationId, fields)
          : createMedication(http, { familyId, childId, ...fields }),
      );
      editor.close();
    },
  });
  const { control, formState } = editor.form;
  const units = DOSE_UNITS.map(unit => ({ value: unit, label: t(`unitChoice.${unit}`) }));
  const closeUnlessEdited = (): void => {
    if (!formState.isDirty) editor.close();
  };

  return (
    <EditorPage title={t(medicationId ? 'editor.edit' : 'editor.new', { child })} editor={editor}>
      <FormSection>
        <FormText control={control} name="name" label={t('editor.name')} autoCorrect={false} />
        {!editor.submitting && <NamesakeNotice control={control} {...route.params} />}
        <FormText
          control={control}
          name="doseAmount"
          label={t('editor.amount')}
          inputMode="decimal"
        />
        <FormRadioChips
          control={control}
          name="doseUnit"
          label={t('editor.unit')}
          choices={units}
        />
        <FormText
          control={control}
          name="instructions"
          label={t('editor.instructions')}
          placeholder={t('editor.instructionsExample')}
          multiline
        />
      </FormSection>
      <ScheduleSection control={control} isNew={!medicationId} />
      <LimitsSection control={control} />
      {medication && <StopOrRestart medication={medication} onDone={closeUnlessEdited} />}
    </EditorPage>
  );
};
