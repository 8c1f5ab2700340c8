import type { Slot } from '@twinporch/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '../../shared/ui/Group.tsx';
import { LogDoseSheet } from '../doses/LogDoseSheet.tsx';
import { SlotRow } from '../doses/SlotRow.tsx';

/** The sheet outlasts its row: when the other home fills the slot, it stays open and warns. */
export const DosesGroup = ({ slots }: { slots: Slot[] }) => {
  const { t } = useTranslation('today');
  const [loggingId, setLoggingId] = useState<string | null>(null);

  return (
    <>
      {slots.length > 0 && (
        <Group title={t('doses.title')} detail={t('doses.detail')}>
          {slots.map(slot => (
            <SlotRow key={`${slot.medication.id} ${slot.at}`} slot={slot} onLog={setLoggingId} />
          ))}
        </Group>
      )}
      {loggingId && <LogDoseSheet medicationId={loggingId} onClose={() => setLoggingId(null)} />}
    </>
  );
};
