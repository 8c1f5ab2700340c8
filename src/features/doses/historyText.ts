import { dateAt, groupedBy, isPossibleDouble, toInstant } from '@twinporch/domain';
import type { Child, Dose, Medication } from '@twinporch/domain';
import { t } from 'i18next';

import { formatDate, zoneName, type TimeFormat } from '../time/timeFormat.ts';
import { dotted } from '../translations/phrases.ts';
import type { DoseHistory } from './useDoseHistory.ts';
import { doseTitle } from './wording.ts';

type Subject = { child: Child; medication?: Medication };

const lines = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join('\n');

/** The history as plain text for a doctor. It says what it leaves out. */
export const historyText = (
  { child, medication }: Subject,
  { doses, earlier }: DoseHistory,
  zone: string,
  format: TimeFormat,
): string => {
  const dayOf = (dose: Dose): string =>
    formatDate(dateAt(toInstant(dose.givenAt), zone), 'cccc, LLL d, yyyy');
  const timeOf = (dose: Dose): string => format.time(toInstant(dose.givenAt));
  const lineOf = (dose: Dose): string =>
    dotted(
      dose.errorAt && t('doses:status.error').toUpperCase(),
      t('doses:shared.line', {
        time: timeOf(dose),
        dose: doseTitle(dose),
        name: dose.giverName,
        household: dose.household,
      }),
      isPossibleDouble(dose) && t('doses:status.double'),
      dose.note && t('doses:detail.note', { note: dose.note.replace(/\s+/g, ' ') }),
    );

  const oldest = doses.at(-1);
  const heading = lines(
    t('doses:shared.title', { child: child.name }),
    medication && t('doses:shared.only', { name: medication.name }),
    child.allergies && t('doses:list.allergies', { allergies: child.allergies }),
    t('zoneNote', { zone: zoneName(zone) }),
    oldest &&
      earlier !== 'none' &&
      t('doses:shared.since', { moment: `${dayOf(oldest)}, ${timeOf(oldest)}` }),
  );
  const days = [...groupedBy(doses, dayOf)].map(([day, given]) => lines(day, ...given.map(lineOf)));
  return [heading, ...days].join('\n\n');
};
