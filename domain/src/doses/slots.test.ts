import { aDose, aMedication } from '../../../tests/support/doses.ts';
import { at, isoAt, NEW_YORK, TODAY } from '../../../tests/support/time.ts';
import { spanOfDays, timeAt } from '../time/zones.ts';
import { revisedMedication } from './schedule.ts';
import { slotsForToday, slotsIn } from './slots.ts';

const readSlots = slots => slots.map(slot => `${timeAt(slot.at, NEW_YORK)} ${slot.status}`);

const daySlots = (medication, doses, now, day = TODAY) =>
  readSlots(slotsIn(medication, doses, spanOfDays(day, day, NEW_YORK), at(now), NEW_YORK));

test.each([
  ['07:59', 'upcoming'],
  ['08:00', 'due'],
  ['09:30', 'due'],
  ['09:31', 'missed'],
])('at %s an empty 08:00 slot is %s', (now, status) => {
  expect(daySlots(aMedication(), [], now)).toEqual([`08:00 ${status}`]);
});

test.each([
  ['06:29', 'missed'],
  ['06:30', 'given'],
  ['09:30', 'given'],
  ['09:31', 'missed'],
])('a dose at %s leaves the 08:00 slot %s', (time, status) => {
  expect(daySlots(aMedication(), [aDose(time)], '12:00')).toEqual([`08:00 ${status}`]);
});

test.each([
  ['08:50', ['08:00 given', '10:00 due']],
  ['09:00', ['08:00 given', '10:00 due']],
  ['09:01', ['08:00 missed', '10:00 given']],
])('a dose at %s fills the nearer of two slots, or the earlier on a tie', (time, slots) => {
  expect(daySlots(aMedication({ times: ['08:00', '10:00'] }), [aDose(time)], '10:00')).toEqual(
    slots,
  );
});

test("a 23:30 slot logged at 00:20 is filled, and the next day's is not", () => {
  const nightly = aMedication({ times: ['23:30'] });

  expect(daySlots(nightly, [aDose('00:20')], '00:21', '2027-01-06')).toEqual(['23:30 given']);
  expect(daySlots(nightly, [aDose('00:20')], '00:21')).toEqual(['23:30 upcoming']);
});

test('a dose that is nearer to a slot outside the span fills none inside it', () => {
  const medication = aMedication({ times: ['01:00', '23:30'] });

  expect(daySlots(medication, [aDose('00:10')], '01:00')).toEqual(['01:00 due', '23:30 upcoming']);
});

test('a dose given at 08:10 and entered at 14:00 fills the 08:00 slot', () => {
  const late = aDose('08:10', { createdAt: isoAt('14:00') });

  expect(daySlots(aMedication(), [late], '14:00')).toEqual(['08:00 given']);
});

test.each([
  ['marked in error', { errorAt: isoAt('08:30') }],
  ['of another medication', { medicationId: 'ibuprofen' }],
])('a dose %s leaves the slot due', (_, fields) => {
  expect(daySlots(aMedication(), [aDose('08:10', fields)], '09:00')).toEqual(['08:00 due']);
});

test.each([
  ['2027-01-09', 0],
  ['2027-01-10', 1],
  ['2027-01-12', 1],
  ['2027-01-13', 0],
])('on %s a course from 10 to 12 January has %i slots', (day, count) => {
  const course = aMedication({ startDate: '2027-01-10', endDate: '2027-01-12' });

  expect(daySlots(course, [], '09:00', day)).toHaveLength(count);
});

test('a time that the spring clock change skips moves forward, onto one slot', () => {
  const medication = aMedication({ times: ['02:30', '03:30'] });

  expect(daySlots(medication, [], '09:00', '2027-03-14')).toEqual(['03:30 upcoming']);
});

test('a time that occurs twice in November is one slot', () => {
  expect(daySlots(aMedication({ times: ['01:30'] }), [], '09:00', '2027-11-07')).toEqual([
    '01:30 upcoming',
  ]);
});

describe('on the day a medication is added', () => {
  const added = aMedication({ times: ['08:00', '14:00', '20:00'], createdAt: isoAt('15:00') });

  test('a slot that had already lapsed is not missed', () => {
    expect(daySlots(added, [], '15:00')).toEqual(['14:00 due', '20:00 upcoming']);
  });

  test('a dose entered afterwards shows its slot as given', () => {
    expect(daySlots(added, [aDose('08:10')], '15:00')[0]).toBe('08:00 given');
  });
});

describe('a change', () => {
  const twiceDaily = aMedication({ times: ['08:00', '20:00'] });
  const change = (time, changes, before = twiceDaily) =>
    revisedMedication(before, changes, at(time));

  test('of times keeps the slots before it and adds no missed one', () => {
    const changed = change('12:00', { times: ['06:00', '18:00'] });

    expect(daySlots(changed, [aDose('08:05')], '12:00')).toEqual(['08:00 given', '18:00 upcoming']);
  });

  test('leaves a slot that was already missed as missed', () => {
    expect(daySlots(change('12:00', { times: ['18:00'] }), [], '12:00')[0]).toBe('08:00 missed');
  });

  test('calls off an open slot whose time it removes', () => {
    expect(daySlots(change('08:30', { times: ['11:00'] }), [], '10:00')).toEqual([
      '11:00 upcoming',
    ]);
  });

  test('keeps an open slot whose time stays', () => {
    expect(daySlots(change('08:30', { times: ['08:00'] }), [], '09:00')).toEqual(['08:00 due']);
  });

  test('to an earlier start date adds no missed slot', () => {
    const changed = change('12:00', { startDate: TODAY }, aMedication({ startDate: '2027-01-09' }));

    expect(daySlots(changed, [], '12:00')).toEqual([]);
  });

  test('that stops the medication calls off its open and coming slots', () => {
    expect(daySlots(change('08:30', { active: false }), [], '10:00')).toEqual([]);
  });

  test('that restarts it misses nothing from while it was stopped', () => {
    const restarted = change('12:00', { active: true }, change('07:00', { active: false }));

    expect(daySlots(restarted, [], '12:00')).toEqual(['20:00 upcoming']);
  });

  test('forgets schedules that ended more than three days ago', () => {
    const first = change('2027-01-04 11:00', { times: ['09:00'] });

    expect(change('12:00', { times: ['10:00'] }, first).formerSchedules).toMatchObject([
      { times: ['09:00'] },
    ]);
  });
});

describe('Today', () => {
  const listed = (medications, doses, now) =>
    readSlots(slotsForToday(medications, doses, at(now), NEW_YORK));

  test("lists the day's missed slots, those due, and the next 12 hours", () => {
    const medications = [
      aMedication({ times: ['02:00', '05:00', '21:00', '21:01'] }),
      aMedication({ id: 'inhaler' }),
    ];

    expect(listed(medications, [aDose('05:00')], '09:00')).toEqual([
      '02:00 missed',
      '08:00 due',
      '21:00 upcoming',
    ]);
  });

  test("lists last night's slot only while it is due", () => {
    const nightly = [aMedication({ times: ['23:30'] })];

    expect([listed(nightly, [], '01:00'), listed(nightly, [], '01:01')]).toEqual([
      ['23:30 due'],
      [],
    ]);
  });

  test('lists no missed slot of a medication that has since been stopped', () => {
    const stopped = revisedMedication(aMedication(), { active: false }, at('12:00'));

    expect(listed([stopped], [], '13:00')).toEqual([]);
  });
});
