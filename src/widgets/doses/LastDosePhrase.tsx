import { toInstant, type Medication } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';

import { useLastDose } from '../../features/doses/useLastDose.ts';
import { useTimeFormat } from '../../features/time/useTimeFormat.ts';
import { dotted } from '../../features/translations/phrases.ts';

type LastDosePhraseProps = { medication: Medication; after: string; withCount?: boolean };

/** For a row's detail: "Mia · last given 8:05 AM by Sam · 2 in 24 hours". */
export const LastDosePhrase = ({ medication, after, withCount = true }: LastDosePhraseProps) => {
  const { t } = useTranslation('doses');
  const format = useTimeFormat();
  const last = useLastDose(medication);
  if (!last) return dotted(after, t('slot.neverGiven'));

  const moment = format.moment(toInstant(last.dose.givenAt));
  return dotted(
    after,
    t('slot.lastGiven', { moment, name: last.dose.giverName }),
    withCount && last.countInDay > 0 && t('slot.inDay', { count: last.countInDay }),
  );
};
