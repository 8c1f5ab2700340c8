import { doseCounts, isPossibleDouble, mayMarkInError, toInstant } from '@twinporch/domain';
import type { Dose, IsoInstant } from '@twinporch/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { markDoseInError } from '../../features/api/doses.ts';
import { useAction } from '../../features/api/useAction.ts';
import { useWrite } from '../../features/api/useWrite.ts';
import { isOnlyOnThisPhone } from '../../features/doses/selectors.ts';
import { doseTitle } from '../../features/doses/wording.ts';
import { selectMe } from '../../features/records/selectors.ts';
import { useNames } from '../../features/records/useNames.ts';
import { useSelect } from '../../features/store/hooks.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { dotted } from '../../features/translations/phrases.ts';
import { Button } from '../../shared/ui/Button.tsx';
import { Hint } from '../../shared/ui/Field.tsx';
import { Notice } from '../../shared/ui/Notice.tsx';
import { Sheet } from '../../shared/ui/Sheet.tsx';
import { useRefusalReason } from './useDoseStatus.ts';
import { WarningButtons } from './WarningButtons.tsx';

/** All that is recorded of one dose, and the way to mark it as entered in error. */
export const DoseSheet = ({ dose, onClose }: { dose: Dose; onClose: () => void }) => {
  const { t } = useTranslation('doses');
  const write = useWrite();
  const names = useNames();
  const format = useTimeFormat();
  const me = useSelect(selectMe);
  const refusalReason = useRefusalReason(dose);
  const [marking, setMarking] = useState(false);
  const mark = useAction(async () => {
    await write(http => markDoseInError(http, dose.id));
    onClose();
  });

  const momentOf = (instant: IsoInstant): string => format.moment(toInstant(instant));
  const given = { moment: momentOf(dose.givenAt), name: dose.giverName, household: dose.household };
  const canMark = doseCounts(dose) && !isOnlyOnThisPhone(dose) && mayMarkInError(me, dose);

  if (marking) {
    return (
      <Sheet
        key="marking"
        title={t('detail.markTitle')}
        text={t('detail.markText', { dose: doseTitle(dose), moment: given.moment })}
        onClose={onClose}
      >
        <WarningButtons
          confirmLabel={t('detail.markConfirm')}
          busy={mark.busy}
          onConfirm={mark.run}
          onCancel={onClose}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={doseTitle(dose)} text={t('detail.given', given)} onClose={onClose}>
      {refusalReason && <Notice tone="error" title={t('status.refused')} text={refusalReason} />}
      {isOnlyOnThisPhone(dose) && !refusalReason && (
        <Notice tone="accent" title={t('status.waiting')} text={t('detail.waitingText')} />
      )}
      {isPossibleDouble(dose) && (
        <Notice tone="error" title={t('status.double')} text={t('detail.doubleText')} />
      )}
      {dose.errorAt && (
        <Notice
          tone="accent"
          title={t('status.error')}
          text={t('detail.marked', {
            name: names.person(dose.errorBy),
            moment: momentOf(dose.errorAt),
          })}
        />
      )}
      {dose.note ? <Hint>{t('detail.note', { note: dose.note })}</Hint> : null}
      <Hint>
        {dotted(
          t('detail.entered', { moment: momentOf(dose.createdAt) }),
          dose.confirmedDoseIds.length > 0 && t('detail.confirmed'),
        )}
      </Hint>
      {canMark && (
        <Button look="danger" label={t('detail.mark')} onPress={() => setMarking(true)} />
      )}
      <Button look="quiet" label={t('detail.close')} onPress={onClose} />
    </Sheet>
  );
};
