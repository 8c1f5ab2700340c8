import { z } from 'zod';

import { idField, instantField } from '../fields.ts';
import { DAY, type Instant, type IsoInstant } from '../time/instants.ts';
import type { Task, TaskStatus } from './task.ts';

const LONGEST_BELIEVED_WAIT = 7 * DAY;

export const statusChangeSchema = z.object({
  status: z.enum(['open', 'done'], 'Choose open or done'),
  /** A change is applied once, however often it is sent. */
  clientId: z
    .string()
    .regex(/^[!-~]{1,100}$/, 'Use 1 to 100 ASCII characters without spaces')
    .optional(),
  changedAt: instantField.optional(),
  seenCompletedBy: idField.nullish(),
});

export type StatusChange = {
  status: TaskStatus;
  changedAt: IsoInstant;
  /** For a reopening: whose completion the person was looking at. It undoes no one else's. */
  seenCompletedBy?: string | null;
};

/** The task itself when the change has no effect. So of two completions, the first one stays. */
export const afterStatusChange = (task: Task, change: StatusChange, userId: string): Task => {
  const { status, changedAt, seenCompletedBy } = change;
  if (status === task.status) return task;
  if (status === 'done') return { ...task, status, completedBy: userId, completedAt: changedAt };
  if (seenCompletedBy && seenCompletedBy !== task.completedBy) return task;
  return { ...task, status, completedBy: null, completedAt: null };
};

/** A change can wait on a phone without a network, but a phone's clock can also be wrong. */
export const believedChangeTime = (claimed: Instant, now: Instant): Instant =>
  Math.min(Math.max(claimed, now - LONGEST_BELIEVED_WAIT), now);
