import { dateAt, daysFrom, HOUR } from '@twinporch/domain';
import type { Dose, DoseUnit, Instant, Medication, PlainDate } from '@twinporch/domain';
import { t } from 'i18next';

import { formatDuration, type TimeFormat } from '../time/timeFormat.ts';
import { dotted } from '../translations/phrases.ts';

export const unitName = (unit: DoseUnit, amount: number): string =>
  t(`doses:unit.${unit}`, { count: Math.ceil(amount) });

/** "0.5 mL" and "5 mL". A bare ".5" or a "5.0" is easily misread as ten times as much. */
export const formatAmount = (amount: number, unit: DoseUnit): string =>
  t('doses:amount', { amount, unit: unitName(unit, amount) });

export const usualAmount = ({ doseAmount, doseUnit }: Medication): string =>
  formatAmount(doseAmount, doseUnit);

/** "Amoxicillin, 250 mg". */
export const medicationTitle = (medication: Medication): string =>
  t('doses:named', { name: medication.name, amount: usualAmount(medication) });

export const doseTitle = ({ medicationName, amount, unit }: Dose): string =>
  t('doses:named', { name: medicationName, amount: formatAmount(amount, unit) });

/** To follow "at": "8:05 AM", "11:30 PM yesterday" or "8:05 AM on Mon, Jan 4". */
export const timeAndDay = (instant: Instant, zone: string, format: TimeFormat): string => {
  const time = format.time(instant);
  if (format.moment(instant) === time) return time;
  const day = dateAt(instant, zone);
  const nearbyDay = format.nearbyDay(day)?.toLowerCase();
  return nearbyDay
    ? `${time} ${nearbyDay}`
    : t('doses:warning.onDay', { time, date: format.date(day) });
};

const courseStage = (
  { active, startDate, endDate }: Medication,
  today: PlainDate,
  format: TimeFormat,
): string | null => {
  if (!active) return t('doses:list.stopped');
  if (today < startDate) return t('doses:list.starts', { date: format.date(startDate) });
  if (!endDate) return null;
  if (today > endDate) return t('doses:list.finished', { date: format.date(endDate) });
  return t('doses:list.dayOf', {
    day: daysFrom(startDate, today) + 1,
    days: daysFrom(startDate, endDate) + 1,
  });
};

/** "250 mg · day 4 of 10" or "7.5 mL · as needed · 6 hours apart". */
export const medicationSummary = (
  medication: Medication,
  today: PlainDate,
  format: TimeFormat,
): string => {
  const { asNeeded, minGapHours } = medication;
  return dotted(
    usualAmount(medication),
    asNeeded && t('doses:list.asNeeded'),
    minGapHours !== null && t('doses:list.apart', { gap: formatDuration(minGapHours * HOUR) }),
    courseStage(medication, today, format),
  );
};
