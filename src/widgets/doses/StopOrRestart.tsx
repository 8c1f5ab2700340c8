import type { Medication } from '@twinporch/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { setMedicationActive } from '../../features/api/medications.ts';
import { useWrite } from '../../features/api/useWrite.ts';
import { useAccess } from '../../features/records/useAccess.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { FormSection } from '../../shared/ui/Section.tsx';
import { ConfirmSheet } from '../page/ConfirmSheet.tsx';

type Change = 'stop' | 'restart';

/** For safety, stopping stays open while the family is read-only. */
export const StopOrRestart = ({
  medication,
  onDone,
}: {
  medication: Medication;
  onDone: () => void;
}) => {
  const { t } = useTranslation('doses');
  const write = useWrite();
  const { readOnly } = useAccess();
  // Kept apart from the record, so that the question does not flip if the other parent acts first.
  const [asked, setAsked] = useState<Change | null>(null);
  const offered: Change = medication.active ? 'stop' : 'restart';
  if (readOnly && offered === 'restart') return null;

  const apply = async (): Promise<void> => {
    await write(http => setMedicationActive(http, medication.id, asked === 'restart'));
    onDone();
  };

  return (
    <FormSection>
      <Button
        look={offered === 'stop' ? 'danger' : 'accent'}
        label={t(`editor.${offered}`)}
        onPress={() => setAsked(offered)}
      />
      {asked && (
        <ConfirmSheet
          title={t(`editor.${asked}Title`, { name: medication.name })}
          text={t(`editor.${asked}Text`)}
          confirmLabel={t(`editor.${asked}Confirm`)}
          look={asked === 'stop' ? 'danger' : 'main'}
          onConfirm={apply}
          onClose={() => setAsked(null)}
        />
      )}
    </FormSection>
  );
};
