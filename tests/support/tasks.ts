import { isoAt } from './time.ts';

/** What a parent sends to add a task: for Sam, due tomorrow at 09:00, unless `fields` say otherwise. */
export const taskBody = (family, fields = {}) => ({
  familyId: family.familyId,
  title: 'Refill the inhaler',
  assigneeId: family.sam.id,
  dueAt: isoAt('2027-01-08 09:00'),
  ...fields,
});

export const addTask = (family, fields = {}) =>
  family.alex.create('/tasks', taskBody(family, fields));
