import fc from 'fast-check';

import { anEvent, wallText } from '../../../tests/support/events.ts';
import { aTaskDue, riveraReminders } from '../../../tests/support/reminders.ts';
import { at, isoAt, NEW_YORK } from '../../../tests/support/time.ts';
import { toWallTime } from '../time/dates.ts';
import { MINUTE } from '../time/instants.ts';
import { timeAt } from '../time/zones.ts';
import { lookAtReminders } from './queued.ts';

/** Looks at each [time, records] in turn, and gives the times at which a person's were queued. */
const queuedFor = (userId: string, looks) => {
  let remembered = [];
  return looks.flatMap(([time, records]) => {
    const look = lookAtReminders(riveraReminders(records, time), remembered, at(time));
    remembered = look.toRemember;
    const own = look.toQueue.filter(queued => queued.userId === userId);
    return own.map(({ queuedAt }) => timeAt(queuedAt, NEW_YORK));
  });
};

const task = (due: string, fields = {}) => ({ tasks: [aTaskDue(due, fields)] });

const practice = anEvent('15:30', '16:30', { reminderOffsetsMin: [60, 10] });

test('each offset is queued once, whatever other looks there are', () => {
  const minutesOfDay = fc.array(fc.integer({ min: 0, max: 1439 }), { maxLength: 20 });
  const eachOnce = fc.property(minutesOfDay, minutes => {
    const times = ['14:30', '15:20', ...minutes.map(minute => toWallTime(minute * MINUTE))].sort();
    const looks = times.map(time => [time, { events: [practice] }]);

    expect(queuedFor('sam', looks)).toEqual(['14:30', '15:20']);
  });

  fc.assert(eachOnce, { seed: 2027 });
});

test('two offsets that were both missed are queued as one', () => {
  expect(queuedFor('sam', [['15:25', { events: [practice] }]])).toEqual(['15:25']);
});

test('a task added inside its own offset is queued at once', () => {
  const looks = [
    ['11:20', {}],
    ['11:30', task('12:00')],
  ];

  expect(queuedFor('sam', looks)).toEqual(['11:30']);
});

test('a task moved inside its own offset is queued again, for its new time', () => {
  const looks = [
    ['11:00', task('12:00')],
    ['11:10', task('11:45')],
  ];

  expect(queuedFor('sam', looks)).toEqual(['11:00', '11:10']);
});

test('a task that is completed and reopened is not queued again', () => {
  const looks = [
    ['11:00', task('12:00')],
    ['11:10', task('12:00', { status: 'done' })],
    ['11:20', task('12:00')],
  ];

  expect(queuedFor('sam', looks)).toEqual(['11:00']);
});

test('a task handed over after its reminder is queued for the new assignee', () => {
  const looks = [
    ['11:00', task('12:00')],
    ['11:10', task('12:00', { assigneeId: 'alex' })],
  ];

  expect(queuedFor('alex', looks)).toEqual(['11:10']);
});

test('an occurrence that goes on as an event of its own is not queued again', () => {
  const editedAlone = { ...practice, id: 'edited alone', updatedAt: isoAt('14:40') };
  const looks = [
    ['14:30', { events: [practice] }],
    ['14:40', { events: [editedAlone] }],
  ];

  expect(queuedFor('sam', looks)).toEqual(['14:30']);
});

test('a second event at the same time is queued too', () => {
  const second = { ...practice, id: 'second', updatedAt: isoAt('14:40') };
  const looks = [
    ['14:30', { events: [practice] }],
    ['14:40', { events: [practice, second] }],
  ];

  expect(queuedFor('sam', looks)).toEqual(['14:30', '14:40']);
});

test('the next look is when the next reminder is due', () => {
  const look = lookAtReminders(riveraReminders({ events: [practice] }, '14:30'), [], at('14:30'));

  expect(wallText(look.nextLookAt)).toBe('2027-01-07 15:20');
});

test('with nothing ahead, the next look is in a day', () => {
  expect(wallText(lookAtReminders([], [], at('09:00')).nextLookAt)).toBe('2027-01-08 09:00');
});

test('what was queued is forgotten once it is well past', () => {
  const { toRemember } = lookAtReminders(riveraReminders(task('12:00'), '11:00'), [], at('11:00'));

  expect(lookAtReminders([], toRemember, at('2027-01-08 13:00')).toRemember).toEqual([]);
});
