import { at, isoAt } from '../../../tests/support/time.ts';
import { groupTasks, isOverdue, tasksForDay } from './groups.ts';

const TODAY = { start: at('00:00'), end: at('2027-01-08 00:00') };

const due = (time, assigneeId = 'alex') => ({
  title: 'Refill the inhaler',
  assigneeId,
  dueAt: isoAt(time),
  status: 'open',
  completedAt: null,
});

const doneAt = time => ({ ...due('08:00'), status: 'done', completedAt: isoAt(time) });

test('a task is overdue once its time has passed, unless it is done', () => {
  expect(isOverdue(due('09:00'), at('09:00'))).toBe(false);
  expect(isOverdue(due('08:59'), at('09:00'))).toBe(true);
  expect(isOverdue(doneAt('08:30'), at('09:00'))).toBe(false);
});

test('open tasks are mine or the others’, soonest first', () => {
  const tasks = [due('18:00'), due('12:00', 'sam'), due('10:00')];

  expect(groupTasks(tasks, 'alex', TODAY.start)).toEqual({
    mine: [due('10:00'), due('18:00')],
    others: [due('12:00', 'sam')],
    done: [],
  });
});

test('done tasks reach back as far as asked, latest first', () => {
  const tasks = [doneAt('00:00'), doneAt('2027-01-06 23:59'), doneAt('08:00')];

  expect(groupTasks(tasks, 'alex', TODAY.start).done).toEqual([doneAt('08:00'), doneAt('00:00')]);
});

test('my day has what is overdue or due before midnight, and nothing of anyone else’s', () => {
  const tasks = [
    due('2027-01-08 00:00'),
    due('23:59'),
    due('12:00', 'sam'),
    due('2026-11-01 09:00'),
  ];

  expect(tasksForDay(tasks, 'alex', TODAY)).toEqual([due('2026-11-01 09:00'), due('23:59')]);
});

test('a done task stays in my day until midnight', () => {
  const tasks = [doneAt('2027-01-06 23:59'), doneAt('07:00')];

  expect(tasksForDay(tasks, 'alex', TODAY)).toEqual([doneAt('07:00')]);
});
