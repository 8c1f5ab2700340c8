import { toInstant, type Dose } from '@twinporch/domain';
import { memo } from 'react';

import { doseTitle } from '../../features/doses/wording.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { dotted } from '../../features/translations/phrases.ts';
import { Row } from '../../shared/ui/Row.tsx';
import { PersonBadge } from '../people/PersonBadge.tsx';
import { TimeColumn } from '../time/TimeColumn.tsx';
import { useDoseStatus } from './useDoseStatus.ts';

type DoseRowProps = { dose: Dose; onOpen: (clientId: string) => void };

export const DoseRow = memo(({ dose, onOpen }: DoseRowProps) => {
  const format = useTimeFormat();
  const status = useDoseStatus(dose);
  return (
    <Row
      leading={<TimeColumn text={format.time(toInstant(dose.givenAt))} />}
      status={status}
      title={doseTitle(dose)}
      struck={dose.errorAt !== null}
      detail={dotted(dose.giverName, dose.household, dose.note)}
      trailing={<PersonBadge userId={dose.givenBy} />}
      onPress={() => onOpen(dose.clientId)}
    />
  );
});
