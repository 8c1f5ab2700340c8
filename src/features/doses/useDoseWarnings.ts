import {
  DAY,
  dosesInBusiestDay,
  dosesOfMedicine,
  dosesTooClose,
  HOUR,
  slotsIn,
  toInstant,
} from '@twinporch/domain';
import type { Dose, DoseLog, Instant, Medication } from '@twinporch/domain';
import { useTranslation } from 'react-i18next';

import { selectZone } from '../records/selectors.ts';
import { useSelect } from '../store/hooks.ts';
import { formatAgo, formatDuration } from '../time/timeFormat.ts';
import { useNow } from '../time/useNow.ts';
import { useTimeFormat } from '../time/useTimeFormat.ts';
import { formatAmount, medicationTitle, timeAndDay, usualAmount } from './wording.ts';

/** The key changes when there is something new to read, and not as the minutes pass. */
export type DoseWarning = { key: string; title: string; text: string };

/** The doses too close to `givenAt`, with those that the server reported and this phone lacks. */
export const clashesAt = (
  medication: Medication,
  log: DoseLog,
  givenAt: Instant,
  reported: Dose[],
): Dose[] => {
  const known = dosesTooClose(medication, log, givenAt);
  const settled = [...known, ...log.doses.filter(dose => dose.errorAt)].map(dose => dose.clientId);
  return [...known, ...reported.filter(dose => !settled.includes(dose.clientId))];
};

/** The next slot, unless a dose then would clash too: naming it would read as calling it safe. */
const nextClearSlot = (
  medication: Medication,
  log: DoseLog,
  clashes: Dose[],
  now: Instant,
  zone: string,
): Instant | null => {
  const slots = slotsIn(medication, log.doses, { start: now, end: now + DAY }, now, zone);
  const next = slots.find(slot => slot.status === 'upcoming');
  if (!next) return null;
  const withReported = { ...log, doses: [...log.doses, ...clashes] };
  return dosesTooClose(medication, withReported, next.at).length === 0 ? next.at : null;
};

/** Names every clashing dose, since a confirmation covers only what was shown. */
export const useClashWarning = (
  medication: Medication,
  log: DoseLog,
  clashes: Dose[],
): DoseWarning | null => {
  const { t } = useTranslation('doses');
  const format = useTimeFormat();
  const zone = useSelect(selectZone);
  const now = useNow();
  const [nearest, ...others] = clashes;
  if (!nearest) return null;

  const factsOf = (
    dose: Dose,
  ): Record<'amount' | 'time' | 'ago' | 'name' | 'household', string> => ({
    amount: formatAmount(dose.amount, dose.unit),
    time: timeAndDay(toInstant(dose.givenAt), zone, format),
    ago: formatAgo(toInstant(dose.givenAt), now),
    name: dose.giverName,
    household: dose.household,
  });
  const { minGapHours } = medication;
  const nextAt = nextClearSlot(medication, log, clashes, now, zone);
  const sentences = [
    t('warning.tooCloseText', factsOf(nearest)),
    ...others.map(dose => t('warning.alsoClose', factsOf(dose))),
    minGapHours && t('warning.gap', { gap: formatDuration(minGapHours * HOUR) }),
    nextAt && t('warning.nextDue', { time: timeAndDay(nextAt, zone, format) }),
  ];
  return {
    key: clashes
      .map(dose => dose.clientId)
      .sort()
      .join(),
    title: t('warning.tooClose', factsOf(nearest)),
    text: sentences.filter(Boolean).join(' '),
  };
};

type PlannedDose = {
  /** The medication as it was when the sheet opened. The amount is in its unit. */
  opened: Medication;
  amount: number;
  givenAt: Instant;
};

/** Warnings about the daily maximum, the usual amount, and an edit made since the sheet opened. */
export const useLimitWarnings = (
  medication: Medication,
  log: DoseLog,
  { opened, amount, givenAt }: PlannedDose,
): DoseWarning[] => {
  const { t } = useTranslation('doses');
  const { name, doseAmount, doseUnit, maxDosesPerDay } = medication;
  const count = dosesInBusiestDay(dosesOfMedicine(medication, log), givenAt);
  const warnings: DoseWarning[] = [];

  if (maxDosesPerDay && count > maxDosesPerDay) {
    warnings.push({
      key: `count ${count}`,
      title: t('warning.overCount', { count }),
      text: t('warning.overCountText', { name, most: maxDosesPerDay }),
    });
  }
  if (opened.doseUnit === doseUnit && amount > doseAmount) {
    warnings.push({
      key: 'amount',
      title: t('warning.overAmount', { amount: formatAmount(amount, doseUnit) }),
      text: t('warning.usualText', { amount: usualAmount(medication) }),
    });
  }
  if (medicationTitle(opened) !== medicationTitle(medication)) {
    warnings.push({
      key: 'edited',
      title: t('warning.changed'),
      text: t('warning.changedText', { medication: medicationTitle(medication) }),
    });
  }
  return warnings;
};
