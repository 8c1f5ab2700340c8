import { dateAt, toInstant, type Dose } from '@twinporch/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectRefusedDoses } from '../../features/doses/selectors.ts';
import { doseTitle } from '../../features/doses/wording.ts';
import { removeEntry } from '../../features/queue/entries.ts';
import type { QueueEntry } from '../../features/queue/queueSlice.ts';
import { useSelect, useStoreDispatch } from '../../features/store/hooks.ts';
import { createTimeFormat } from '../../features/time/timeFormat.ts';
import { useNow } from '../../features/time/useNow.ts';
import { useServices } from '../../shared/device/ServicesContext.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Notice } from '../../shared/ui/Notice.tsx';
import { ConfirmSheet } from '../page/ConfirmSheet.tsx';

const RefusedDose = ({ entry }: { entry: QueueEntry & { dose: Dose } }) => {
  const { t } = useTranslation('doses');
  const dispatch = useStoreDispatch();
  const { timeZone, uses24HourClock } = useServices().locale();
  const zone = useSelect(state => state.records.overview?.family.timezone ?? timeZone);
  const format = createTimeFormat(zone, dateAt(useNow(), zone), uses24HourClock);
  const [removing, setRemoving] = useState(false);
  const { dose, reason } = entry;
  const moment = format.moment(toInstant(dose.givenAt));

  return (
    <Notice
      tone="error"
      title={t('notice.refused')}
      text={t('notice.refusedText', { dose: doseTitle(dose), moment, reason })}
    >
      <Button small look="onTint" label={t('notice.remove')} onPress={() => setRemoving(true)} />
      {removing && (
        <ConfirmSheet
          title={t('notice.removeTitle')}
          text={t('notice.removeText')}
          confirmLabel={t('notice.removeConfirm')}
          onConfirm={() => dispatch(removeEntry(entry))}
          onClose={() => setRemoving(false)}
        />
      )}
    </Notice>
  );
};

/** It needs no loaded family, because losing one is the usual reason for a refusal. */
export const RefusedDoses = () =>
  useSelect(selectRefusedDoses).map(entry => <RefusedDose key={entry.clientId} entry={entry} />);
