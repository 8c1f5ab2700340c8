import { sortedBy } from '../lists.ts';
import { toInstant, type Instant, type Span } from '../time/instants.ts';
import type { Task } from './task.ts';

export type TaskGroups = Record<'mine' | 'others' | 'done', Task[]>;

const soonestFirst = (tasks: Task[]): Task[] => sortedBy(tasks, task => task.dueAt + task.title);

const isDoneSince = ({ completedAt }: Task, since: Instant): boolean =>
  completedAt !== null && toInstant(completedAt) >= since;

export const isOverdue = (task: Task, now: Instant): boolean =>
  task.status === 'open' && toInstant(task.dueAt) < now;

/** Open tasks come soonest due first, and done ones latest done first. */
export const groupTasks = (
  tasks: readonly Task[],
  userId: string,
  doneSince: Instant,
): TaskGroups => {
  const open = soonestFirst(tasks.filter(task => task.status === 'open'));
  const done = tasks.filter(task => isDoneSince(task, doneSince));
  return {
    mine: open.filter(task => task.assigneeId === userId),
    others: open.filter(task => task.assigneeId !== userId),
    done: sortedBy(done, task => `${task.completedAt}${task.title}`).reverse(),
  };
};

/** A person's tasks due by the day's end. One done that day keeps its place, to be unticked. */
export const tasksForDay = (tasks: readonly Task[], userId: string, day: Span): Task[] =>
  soonestFirst(
    tasks
      .filter(task => task.assigneeId === userId && toInstant(task.dueAt) < day.end)
      .filter(task => task.status === 'open' || isDoneSince(task, day.start)),
  );
