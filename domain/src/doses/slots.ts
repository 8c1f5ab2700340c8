import { sortedBy } from '../lists.ts';
import { HOUR, MINUTE, toInstant, type Instant, type Span } from '../time/instants.ts';
import { dateAt, instantAt } from '../time/zones.ts';
import { dosesBetween, type Dose } from './dose.ts';
import type { Medication } from './medication.ts';
import { scheduledInstants, scheduleOf } from './schedule.ts';

/** How far from its time, either way and inclusive, a dose fills a slot. */
export const SLOT_REACH = 90 * MINUTE;

const TODAY_LOOKS_AHEAD = 12 * HOUR;

export type SlotStatus = 'upcoming' | 'due' | 'given' | 'missed';

/** One scheduled time of a medication on one day. */
export type Slot = { medication: Medication; at: Instant; status: SlotStatus };

/** A slot that is not owed shows only if a dose fills it, and so is never due or missed. */
type PlannedSlot = { at: Instant; isOwed: boolean };

const plannedSlots = (medication: Medication, span: Span, zone: string): PlannedSlot[] => {
  const { scheduleFrom, formerSchedules, createdAt } = medication;
  const current = scheduledInstants(scheduleOf(medication), span, zone);
  const lapsedBefore = (at: Instant, moment: string): boolean =>
    at + SLOT_REACH < toInstant(moment);

  const earlier = formerSchedules.flatMap(({ from, until, ...schedule }) =>
    scheduledInstants(schedule, span, zone)
      .filter(at => (!from || at >= toInstant(from)) && at < toInstant(until))
      // A slot that was still open when its time left the schedule is called off.
      .map(at => ({ at, isOwed: lapsedBefore(at, until) || current.includes(at) })),
  );
  const later = current
    .filter(at => !scheduleFrom || at >= toInstant(scheduleFrom))
    .map(at => ({ at, isOwed: true }));

  return [...earlier, ...later].map(({ at, isOwed }) => ({
    at,
    isOwed: isOwed && !lapsedBefore(at, createdAt),
  }));
};

/** The nearest slot within reach. The sort is stable, so a tie goes to the earlier one. */
const slotFilledAt = (givenAt: Instant, planned: PlannedSlot[]): PlannedSlot | undefined => {
  const distanceTo = (slot: PlannedSlot): number => Math.abs(slot.at - givenAt);
  const inReach = planned.filter(slot => distanceTo(slot) <= SLOT_REACH);
  return sortedBy(inReach, distanceTo)[0];
};

const unfilledStatus = (at: Instant, now: Instant): SlotStatus => {
  if (now < at) return 'upcoming';
  return now <= at + SLOT_REACH ? 'due' : 'missed';
};

/**
 * A medication's slots in a span, in order. `doses` may hold other medications' too, and must
 * reach `SLOT_REACH` past both ends of the span.
 */
export const slotsIn = (
  medication: Medication,
  doses: readonly Dose[],
  span: Span,
  now: Instant,
  zone: string,
): Slot[] => {
  // A dose in reach of the span may be nearer to a slot outside it.
  const around = { start: span.start - 2 * SLOT_REACH, end: span.end + 2 * SLOT_REACH };
  const planned = plannedSlots(medication, around, zone);
  const filled = new Set(
    dosesBetween(doses, around.start, around.end)
      .filter(dose => dose.medicationId === medication.id)
      .map(dose => slotFilledAt(toInstant(dose.givenAt), planned)),
  );

  return planned
    .filter(slot => slot.at >= span.start && slot.at < span.end)
    .filter(slot => slot.isOwed || filled.has(slot))
    .map(slot => ({
      medication,
      at: slot.at,
      status: filled.has(slot) ? 'given' : unfilledStatus(slot.at, now),
    }));
};

/** Today's missed slots, those due now, and those of the next 12 hours, in order. */
export const slotsForToday = (
  medications: readonly Medication[],
  doses: readonly Dose[],
  now: Instant,
  zone: string,
): Slot[] => {
  const midnight = instantAt(dateAt(now, zone), '00:00', zone);
  const span = { start: Math.min(midnight, now - SLOT_REACH), end: now + TODAY_LOOKS_AHEAD + 1 };
  const slots = medications
    .filter(medication => medication.active)
    .flatMap(medication => slotsIn(medication, doses, span, now, zone))
    .filter(slot => slot.status !== 'given');
  return sortedBy(slots, slot => slot.at);
};
