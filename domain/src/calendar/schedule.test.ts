import fc from 'fast-check';

import { aBlock, afterChange, wallText, withSchedule } from '../../../tests/support/events.ts';
import { at, NEW_YORK } from '../../../tests/support/time.ts';
import { daysFrom, plusDays } from '../time/dates.ts';
import { spanOfDays } from '../time/zones.ts';
import { currentSchedule, mondayOf, nightsFromNewStart } from './currentSchedule.ts';
import { planDeletion, planEdit, planNewEvent } from './edits.ts';
import { fieldsOfForm, formOfOccurrence } from './eventForm.ts';
import { occurrencesIn } from './occurrences.ts';
import { findOverlap } from './overlap.ts';
import { nightsOfPattern } from './schedule.ts';
import { custodyTimeline, parentAt } from './timeline.ts';

const BOTH = ['mia', 'leo'];

const staysOf = (childId, events, span) =>
  custodyTimeline(events, span, NEW_YORK)
    .filter(stay => stay.childId === childId)
    .map(({ parentId, start, end }) => ({ parentId, start, end }));

const miasStays = (events, first, last) =>
  staysOf('mia', events, spanOfDays(first, last, NEW_YORK)).map(
    ({ parentId, start, end }) =>
      `${parentId} ${wallText(start).slice(5)} to ${wallText(end).slice(5)}`,
  );

test('2-2-3 is saved as six blocks that repeat every 2 weeks', () => {
  const blocks = withSchedule([], '2-2-3', '2027-01-04');

  expect(blocks.map(block => block.rrule)).toEqual(Array(6).fill('FREQ=WEEKLY;INTERVAL=2'));
});

test('a pattern whose two weeks are alike repeats weekly', () => {
  expect(withSchedule([], '4-3', '2027-01-04')).toMatchObject([
    { title: 'With alex', rrule: 'FREQ=WEEKLY' },
    { title: 'With sam', rrule: 'FREQ=WEEKLY' },
  ]);
});

test('a schedule that starts on a Thursday keeps each night on its weekday', () => {
  expect(miasStays(withSchedule([], '2-2-3', '2027-01-07'), '2027-01-01', '2027-01-11')).toEqual([
    'sam 01-07 17:00 to 01-08 17:00',
    'alex 01-08 17:00 to 01-11 17:00',
    'sam 01-11 17:00 to 01-12 00:00',
  ]);
});

describe('a later schedule', () => {
  const earlier = withSchedule([], 'alternatingWeeks', '2027-01-04', { childIds: BOTH });

  test('cuts the block that is under way at its first transfer', () => {
    const events = withSchedule(earlier, '4-3', '2027-01-13', { transferTime: '08:00' });

    expect(miasStays(events, '2027-01-01', '2027-01-14')).toEqual([
      'alex 01-04 17:00 to 01-11 17:00',
      'sam 01-11 17:00 to 01-13 08:00',
      'alex 01-13 08:00 to 01-15 00:00',
    ]);
  });

  test('leaves the swaps', () => {
    const swap = aBlock('sam', '2027-02-01 10:00', '2027-02-03 10:00', { isSwap: true });

    expect(withSchedule([...earlier, swap], '4-3', '2027-01-13')).toContain(swap);
  });
});

describe('the current schedule', () => {
  const events = withSchedule([], 'alternatingWeeks', '2027-01-07', { transferTime: '08:30' });

  test('is read back from its blocks, with the start date’s week first', () => {
    expect(currentSchedule(events, BOTH, '2027-01-13', NEW_YORK)).toMatchObject({
      nights: [...Array(7).fill('sam'), ...Array(7).fill('alex')],
      transferTime: '08:30',
      childIds: ['mia'],
    });
  });

  test.each([
    ['2027-01-20', 'alex'],
    ['2027-01-27', 'sam'],
  ])('moved to start on %s leaves that week with %s', (newStart, parentId) => {
    const current = currentSchedule(events, BOTH, '2027-01-13', NEW_YORK);

    expect(nightsFromNewStart(events, current, newStart, NEW_YORK)[0]).toBe(parentId);
  });

  test('has no say in the weeks of a different pattern', () => {
    const nights = nightsOfPattern('2-2-3', ['alex', 'sam']);
    const schedule = { nights, childIds: ['mia'], startDate: '2027-01-13' };

    expect(nightsFromNewStart(events, schedule, '2027-01-20', NEW_YORK)).toEqual(nights);
  });

  test('is null while some nights are not scheduled', () => {
    const samsOnly = events.filter(block => block.custodyParentId === 'sam');

    expect(currentSchedule(samsOnly, BOTH, '2027-01-13', NEW_YORK)).toBeNull();
  });
});

describe('whatever schedules, blocks and swaps came before', () => {
  const SPRING = spanOfDays('2027-02-01', '2027-05-31', NEW_YORK);
  const SEEDED = { seed: 2027, numRuns: 100 };

  const aParent = fc.constantFrom('alex', 'sam');
  const aDate = fc.nat(30).map(days => plusDays('2027-02-26', days));
  const aTime = fc.constantFrom('00:00', '02:30', '03:00', '17:00');
  const someChildren = fc.subarray(BOTH, { minLength: 1 });
  const aSchedule = fc.record({
    nights: fc.array(aParent, { minLength: 14, maxLength: 14 }),
    startDate: aDate,
    transferTime: aTime,
    childIds: someChildren,
  });
  const aKind = fc.constantFrom({}, { isSwap: true }, { rrule: 'FREQ=WEEKLY' });
  const anyBlock = fc
    .tuple(aParent, aDate, aTime, fc.integer({ min: 1, max: 9 }), someChildren, aKind)
    .map(([parent, date, time, days, childIds, kind]) =>
      aBlock(parent, `${date} ${time}`, `${plusDays(date, days)} ${time}`, { childIds, ...kind }),
    );

  const save = (events, entry) => {
    if (entry.nights) return withSchedule(events, null, entry.startDate, entry);
    const change = planNewEvent(entry);
    return findOverlap(events, change, NEW_YORK) ? events : afterChange(events, change);
  };
  const aCalendar = fc
    .array(fc.oneof(aSchedule, anyBlock), { maxLength: 6 })
    .map(entries => entries.reduce(save, []));
  const aRegularCalendar = aCalendar.map(events => events.filter(event => !event.isSwap));

  test('no child has two parents at one instant', () => {
    const holds = fc.property(aCalendar, events => {
      const stays = staysOf('mia', events, SPRING);

      expect(stays.filter((stay, index) => stay.start < stays[index - 1]?.end)).toEqual([]);
    });
    fc.assert(holds, SEEDED);
  });

  test('a new schedule changes nothing before its start, or for another child', () => {
    const holds = fc.property(aCalendar, aSchedule, (before, schedule) => {
      const after = save(before, { ...schedule, childIds: ['mia'] });
      const past = {
        start: SPRING.start,
        end: at(`${schedule.startDate} ${schedule.transferTime}`),
      };

      expect(staysOf('mia', after, past)).toEqual(staysOf('mia', before, past));
      expect(staysOf('leo', after, SPRING)).toEqual(staysOf('leo', before, SPRING));
    });
    fc.assert(holds, SEEDED);
  });

  const aScope = fc.constantFrom('this', 'following', 'all');
  const anOpenedBlock = aCalendar
    .filter(events => events.length > 0)
    .chain(events =>
      fc.constantFrom(...occurrencesIn(events, SPRING, NEW_YORK)).map(block => ({ events, block })),
    );

  test('a block saved unchanged, in any scope, clashes with nothing and moves no stay', () => {
    const holds = fc.property(anOpenedBlock, aScope, ({ events, block }, scope) => {
      const fields = fieldsOfForm(formOfOccurrence(block, NEW_YORK), NEW_YORK);

      const change = planEdit(block.event, fields, { scope, date: block.date }, NEW_YORK);

      expect(findOverlap(events, change, NEW_YORK)).toBeNull();
      expect(staysOf('mia', afterChange(events, change), SPRING)).toEqual(
        staysOf('mia', events, SPRING),
      );
    });
    fc.assert(holds, SEEDED);
  });

  test('a deletion takes the occurrences in its scope and no others', () => {
    const namesOf = blocks => blocks.map(({ event, date }) => `${event.id} ${date}`).sort();
    const holds = fc.property(anOpenedBlock, aScope, ({ events, block }, scope) => {
      const isInScope = ({ event, date }) =>
        event === block.event &&
        { this: date === block.date, following: date >= block.date, all: true }[scope];

      const change = planDeletion(block.event, { scope, date: block.date }, NEW_YORK);

      expect(namesOf(occurrencesIn(afterChange(events, change), SPRING, NEW_YORK))).toEqual(
        namesOf(occurrencesIn(events, SPRING, NEW_YORK).filter(each => !isInScope(each))),
      );
    });
    fc.assert(holds, SEEDED);
  });

  test('a new schedule leaves no gap, and gives each night to the parent chosen for it', () => {
    const holds = fc.property(aRegularCalendar, aSchedule, fc.nat(40), (before, schedule, days) => {
      const {
        nights,
        startDate,
        transferTime,
        childIds: [childId],
      } = schedule;
      const after = save(before, schedule);
      const start = at(`${startDate} ${transferTime}`);
      const stays = staysOf(childId, after, { start, end: SPRING.end });
      const date = plusDays(startDate, days);

      expect([...stays.map(stay => stay.start), SPRING.end]).toEqual([
        start,
        ...stays.map(stay => stay.end),
      ]);
      expect(parentAt(after, childId, at(`${date} 23:59`), NEW_YORK)).toBe(
        nights[daysFrom(mondayOf(startDate), date) % 14],
      );
    });
    fc.assert(holds, SEEDED);
  });
});
