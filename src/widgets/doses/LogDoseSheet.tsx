import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoseForm, type DoseFormProps } from '../../features/doses/useDoseForm.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Sheet } from '../../shared/ui/Sheet.tsx';
import { FormText } from '../fields/FormFields.tsx';
import { ZoneNote } from '../time/ZoneNote.tsx';
import { DoseBriefing } from './DoseBriefing.tsx';
import { GivenAtFields } from './GivenAtFields.tsx';
import { WarningButtons } from './WarningButtons.tsx';

const DoseForm = (props: DoseFormProps) => {
  const { medication, onClose } = props;
  const { t } = useTranslation(['doses', 'common']);
  const { form, submit, submitting, warnings, ...dose } = useDoseForm(props);

  return (
    <>
      <DoseBriefing medication={medication} warnings={warnings} />
      <GivenAtFields
        value={dose.givenAt}
        error={dose.givenAtError}
        onChange={dose.pickGivenAt}
        beside={
          <FormText
            control={form.control}
            name="amount"
            label={t('log.amount')}
            suffix={dose.unit}
            inputMode="decimal"
          />
        }
      />
      <ZoneNote />
      <FormText
        control={form.control}
        name="note"
        label={t('log.note')}
        placeholder={t('common:optional')}
      />
      {warnings.length > 0 ? (
        <WarningButtons
          key={warnings.map(({ key }) => key).join()}
          confirmLabel={t(dose.isTooClose ? 'log.anotherAnyway' : 'log.anyway')}
          busy={submitting}
          onConfirm={submit}
          onCancel={onClose}
        />
      ) : (
        <>
          <Button label={t('log.save')} onPress={submit} busy={submitting} />
          <Button look="quiet" label={t('common:cancel')} onPress={onClose} disabled={submitting} />
        </>
      )}
    </>
  );
};

type LogDoseSheetProps = { medicationId: string; onClose: () => void };

export const LogDoseSheet = ({ medicationId, onClose }: LogDoseSheetProps) => {
  const medication = useSelect(state => state.records.medications[medicationId]);
  const [isSaving, setIsSaving] = useState(false);
  if (!medication) return null;

  return (
    <Sheet held={isSaving} onClose={onClose}>
      <DoseForm
        key={medicationId}
        medication={medication}
        onSaving={setIsSaving}
        onClose={onClose}
      />
    </Sheet>
  );
};
