import fc from 'fast-check';

import { aBlock, wallText } from '../../../tests/support/events.ts';
import { NEW_YORK } from '../../../tests/support/time.ts';
import { plusDays, toDayNumber } from '../time/dates.ts';
import { DAY, MINUTE } from '../time/instants.ts';
import { wallToInstant } from '../time/zones.ts';
import { firstClash } from './clashes.ts';
import { planNewEvent } from './edits.ts';
import { findOverlap } from './overlap.ts';
import { DAILY, everyWeeks, WEEKLY } from './repeat.ts';
import { timingFrom } from './timing.ts';

const overlapOf = (added, ...stored) => findOverlap(stored, planNewEvent(added), NEW_YORK);
const weekend = aBlock('alex', '2027-01-08 17:00', '2027-01-10 17:00');

test('an overlap names the shared child and the block in the way', () => {
  const added = aBlock('sam', '2027-01-09 10:00', '2027-01-11 10:00', { childIds: ['mia', 'leo'] });

  expect(overlapOf(added, weekend)).toMatchObject({ childIds: ['mia'], block: { event: weekend } });
});

test('a block that starts as another ends does not overlap it', () => {
  expect(overlapOf(aBlock('sam', '2027-01-10 17:00', '2027-01-11 17:00'), weekend)).toBeNull();
});

test('blocks for different children do not overlap', () => {
  expect(overlapOf({ ...weekend, childIds: ['leo'] }, weekend)).toBeNull();
});

describe('every 3 weeks against every 5 weeks', () => {
  const everyThird = { ...weekend, rrule: everyWeeks(3) };
  const everyFifth = aBlock('sam', '2027-01-22 17:00', '2027-01-24 17:00', {
    rrule: everyWeeks(5),
  });

  test('first clash in April', () => {
    expect(overlapOf(everyFifth, everyThird).block.date).toBe('2027-04-02');
  });

  test('clash 15 weeks later when that day is an exception', () => {
    expect(overlapOf(everyFifth, { ...everyThird, exceptions: ['2027-04-02'] }).block.date).toBe(
      '2027-07-16',
    );
  });

  test('do not clash when one ends the day before', () => {
    expect(overlapOf({ ...everyFifth, until: '2027-04-01' }, everyThird)).toBeNull();
  });
});

test('every 52 weeks against every 51 weeks clash after 49 years', () => {
  const added = aBlock('sam', '2027-12-24 17:00', '2027-12-26 17:00', { rrule: everyWeeks(51) });

  expect(overlapOf(added, { ...weekend, rrule: everyWeeks(52) }).block.date).toBe('2076-11-06');
});

test('a weekly block of eight days overlaps itself', () => {
  const added = aBlock('sam', '2027-01-04 17:00', '2027-01-12 17:00', { rrule: WEEKLY });

  expect(overlapOf(added)).toMatchObject({ withItself: true, block: { date: '2027-01-04' } });
});

test('blocks that only a clock change pushes together clash on that night', () => {
  const saturdays = aBlock('alex', '2027-01-09 10:00', '2027-01-10 02:30', { rrule: WEEKLY });
  const sundays = aBlock('sam', '2027-01-10 03:00', '2027-01-10 18:00', { rrule: WEEKLY });

  expect(wallText(overlapOf(sundays, saturdays).at)).toBe('2027-03-14 03:00');
});

describe.each([
  ['America/New_York', '2027-03-14'],
  ['Europe/London', '2027-03-28'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['America/Santiago', '2027-09-05'],
])('in %s', (zone, dayOfJump) => {
  const quarters = (min, max) => fc.integer({ min, max }).map(count => count * 15 * MINUTE);

  // Small hours around the day of the jump, where clock changes decide the answer.
  const aRule = fc.record({
    firstDate: fc.integer({ min: -22, max: 1 }).map(days => plusDays(dayOfJump, days)),
    time: quarters(0, 15),
    length: fc.oneof(quarters(1, 4), quarters(1, 4), quarters(90, 100), quarters(1, 800)),
    step: fc.constantFrom(null, 1, 1, 1, 7, 14, 21, 35),
    lastsDays: fc.integer({ min: 0, max: 400 }),
    skippedRepeats: fc.array(fc.nat(12), { maxLength: 8 }),
  });

  const timingOf = ({ firstDate, time, length, step, lastsDays, skippedRepeats }) => {
    const start = toDayNumber(firstDate) * DAY + time;
    const repetition = {
      allDay: false,
      rrule: step && (step === 1 ? DAILY : everyWeeks(step / 7)),
      until: plusDays(firstDate, lastsDays),
      exceptions: step ? skippedRepeats.map(repeat => plusDays(firstDate, repeat * step)) : [],
    };
    return timingFrom({ start, end: start + length }, repetition, zone);
  };

  const spansDayByDay = ({ firstDate, time, length, step, lastsDays, skippedRepeats }) => {
    const occursAfter = days =>
      step ? days % step === 0 && !skippedRepeats.includes(days / step) : days === 0;
    return [...Array(lastsDays + 1).keys()].filter(occursAfter).map(days => {
      const wall = (toDayNumber(firstDate) + days) * DAY + time;
      const [start, end] = [wallToInstant(wall, zone), wallToInstant(wall + length, zone)];
      return { start, end: end > start ? end : start + length };
    });
  };

  const firstSharedInstant = (spans, otherSpans) => {
    const shared = spans.flatMap(span =>
      otherSpans
        .filter(other => other !== span && other.start < span.end && span.start < other.end)
        .map(other => Math.max(span.start, other.start)),
    );
    return shared.length > 0 ? Math.min(...shared) : null;
  };

  test('the first clash is the one that a day-by-day comparison finds', () => {
    const agrees = fc.property(aRule, aRule, (rule, otherRule) => {
      const [timing, spans] = [timingOf(rule), spansDayByDay(rule)];

      expect(firstClash(timing, timingOf(otherRule), zone)).toBe(
        firstSharedInstant(spans, spansDayByDay(otherRule)),
      );
      expect(firstClash(timing, timing, zone)).toBe(firstSharedInstant(spans, spans));
    });
    fc.assert(agrees, { seed: 2027, numRuns: 200 });
  });
});
