import { aDose, aMedication } from '../../../tests/support/doses.ts';
import { aBlock, anEvent, wallText } from '../../../tests/support/events.ts';
import { aTaskDue, riveraReminders } from '../../../tests/support/reminders.ts';
import { at, isoAt, NEW_YORK } from '../../../tests/support/time.ts';
import { reminderText } from './wording.ts';

const dueAt = (records, time: string) =>
  riveraReminders(records, time).filter(reminder => reminder.dueAt <= at(time));

const remindedAt = (records, time: string) => dueAt(records, time).map(({ userId }) => userId);

const practice = (fields = {}) =>
  anEvent('15:30', '16:30', { reminderOffsetsMin: [30], ...fields });

describe('a custody transfer', () => {
  const withAlex = aBlock('alex', '2027-01-04 17:00', '17:00', { childIds: ['leo'] });
  const withSam = aBlock('sam', '17:00', '2027-01-11 17:00', { childIds: ['leo'] });

  test('reminds the parents and no caregiver, from its offset on', () => {
    const events = [withAlex, withSam];

    expect(remindedAt({ events }, '15:59')).toEqual([]);
    expect(remindedAt({ events }, '16:00')).toEqual(['alex', 'sam']);
  });

  test('is not made by two adjoining blocks of one parent', () => {
    const events = [withAlex, { ...withSam, custodyParentId: 'alex' }];

    expect(riveraReminders({ events }, '16:00')).toEqual([]);
  });

  test('at the end of a swap uses the offsets of the block that resumes', () => {
    const swap = { childIds: ['leo'], isSwap: true, reminderOffsetsMin: [] };
    const events = [withAlex, aBlock('sam', '10:00', '14:00', swap)];

    expect(wallText(riveraReminders({ events }, '09:00')[0].dueAt)).toBe('2027-01-07 13:00');
  });
});

describe('a dose', () => {
  const medications = [aMedication()];

  test("reminds the parents and that child's caregivers", () => {
    const leos = [aMedication({ childId: 'leo' })];

    expect(remindedAt({ medications }, '08:00')).toEqual(['alex', 'sam']);
    expect(remindedAt({ medications: leos }, '08:00')).toEqual(['alex', 'sam', 'rosa']);
  });

  test('reminds for 90 minutes', () => {
    expect(remindedAt({ medications }, '09:30')).toEqual(['alex', 'sam']);
    expect(remindedAt({ medications }, '09:31')).toEqual([]);
  });

  test("cancels only its own slot's reminder", () => {
    const records = {
      medications: [aMedication({ times: ['08:00', '10:00'] })],
      doses: [aDose('08:50')],
    };

    expect(remindedAt(records, '09:00')).toEqual([]);
    expect(remindedAt(records, '10:00')).toEqual(['alex', 'sam']);
  });

  test('that was entered in error cancels nothing', () => {
    const doses = [aDose('07:50', { errorAt: isoAt('07:55') })];

    expect(remindedAt({ medications, doses }, '08:00')).toEqual(['alex', 'sam']);
  });

  test('from before its medication was added reminds nobody', () => {
    const added = [aMedication({ createdAt: isoAt('08:20') })];

    expect(remindedAt({ medications: added }, '08:20')).toEqual([]);
  });
});

describe('a task', () => {
  test('reminds its assignee alone', () => {
    expect(remindedAt({ tasks: [aTaskDue('12:00')] }, '11:00')).toEqual(['sam']);
  });

  test.each([
    ['is done', { status: 'done' }],
    ['has no reminder', { reminderOffsetMin: null }],
    ['belongs to someone who left', { assigneeId: 'kim' }],
    ['is about a child whom its assignee no longer sees', { assigneeId: 'rosa', childId: 'mia' }],
  ])('that %s reminds nobody', (_, fields) => {
    expect(remindedAt({ tasks: [aTaskDue('12:00', fields)] }, '11:00')).toEqual([]);
  });

  test('stops reminding once it is due', () => {
    expect(remindedAt({ tasks: [aTaskDue('12:00')] }, '12:00')).toEqual([]);
  });

  test('with an offset of 0 has five minutes to go out', () => {
    const tasks = [aTaskDue('12:00', { reminderOffsetMin: 0 })];

    expect(remindedAt({ tasks }, '12:04')).toEqual(['sam']);
    expect(remindedAt({ tasks }, '12:05')).toEqual([]);
  });

  test('that is entered after it was due reminds nobody', () => {
    const tasks = [aTaskDue('12:00', { reminderOffsetMin: 0, updatedAt: isoAt('12:01') })];

    expect(remindedAt({ tasks }, '12:01')).toEqual([]);
  });
});

describe('an event', () => {
  test('names to each reader only the children whom they may see', () => {
    const events = [practice({ childIds: ['mia', 'leo'] })];

    expect(dueAt({ events }, '15:00')).toMatchObject([
      { userId: 'alex', childIds: ['mia', 'leo'] },
      { userId: 'sam', childIds: ['mia', 'leo'] },
      { userId: 'rosa', childIds: ['leo'] },
    ]);
  });

  test('without a child reminds the parents alone', () => {
    expect(remindedAt({ events: [practice({ childIds: [] })] }, '15:00')).toEqual(['alex', 'sam']);
  });

  test('reminds a week ahead', () => {
    const events = [practice({ reminderOffsetsMin: [10_080] })];

    expect(remindedAt({ events }, '2026-12-31 15:30')).toEqual(['alex', 'sam']);
  });

  test('that repeats reminds of each occurrence but a removed one', () => {
    const events = [practice({ rrule: 'FREQ=DAILY', exceptions: ['2027-01-08'] })];

    expect(remindedAt({ events }, '2027-01-08 15:00')).toEqual([]);
    expect(dueAt({ events }, '2027-01-09 15:00')[0].target.date).toBe('2027-01-09');
  });
});

describe('the text', () => {
  const textAt = (event, time: string, children = 'Mia') =>
    reminderText(dueAt({ events: [event] }, time)[0], children, at(time), NEW_YORK);

  test.each([
    ['15:00', 'Event for Mia at 15:30'],
    ['2027-01-06 15:30', 'Event for Mia at 15:30 tomorrow'],
    ['2027-01-05 15:30', 'Event for Mia at 15:30 on Thursday, Jan 7'],
  ])('sent at %s is "%s"', (time, text) => {
    expect(textAt(practice({ reminderOffsetsMin: [2880] }), time)).toBe(text);
  });

  test('of an all-day event gives its day and no time', () => {
    const trip = anEvent('00:00', '2027-01-08 00:00', { allDay: true, reminderOffsetsMin: [900] });

    expect(textAt(trip, '2027-01-06 09:00')).toBe('Event for Mia tomorrow');
    expect(textAt(trip, '07:00')).toBe('Event for Mia today');
  });

  test('of an event without a child names nobody', () => {
    expect(textAt(practice({ childIds: [] }), '15:00', '')).toBe('Event at 15:30');
  });
});
