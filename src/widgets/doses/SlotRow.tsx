import { dateAt, SLOT_REACH, type Slot } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';

import { medicationTitle } from '../../features/doses/wording.ts';
import { selectZone } from '../../features/records/selectors.ts';
import { useNames } from '../../features/records/useNames.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useNow, useToday } from '../../features/time/useNow.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Row } from '../../shared/ui/Row.tsx';
import { TimeColumn } from '../time/TimeColumn.tsx';
import { LastDosePhrase } from './LastDosePhrase.tsx';
import { SLOT_LOOKS } from './SlotTiles.tsx';

type SlotRowProps = { slot: Slot; onLog: (medicationId: string) => void };

/** It offers Log from the time at which a dose would fill the slot. */
export const SlotRow = ({ slot: { medication, at, status }, onLog }: SlotRowProps) => {
  const { t } = useTranslation(['doses', 'common']);
  const format = useTimeFormat();
  const child = useNames().children([medication.childId]);
  const canLog = useNow() >= at - SLOT_REACH;
  const zone = useSelect(selectZone);
  const isTomorrow = dateAt(at, zone) > useToday();
  const statusText = isTomorrow ? t('common:time.tomorrow') : t(`slot.${status}`);
  const isLaterToday = status === 'upcoming' && !isTomorrow;

  return (
    <Row
      leading={<TimeColumn text={format.time(at)} />}
      status={isLaterToday ? null : { text: statusText, colour: SLOT_LOOKS[status].ink }}
      title={medicationTitle(medication)}
      detail={<LastDosePhrase medication={medication} after={child} withCount={canLog} />}
      control={
        canLog && (
          <Button
            small
            look="accent"
            label={t('slot.log')}
            spokenLabel={t('slot.logFor', { medication: medication.name, child })}
            onPress={() => onLog(medication.id)}
          />
        )
      }
    />
  );
};
