import { z } from 'zod';

import { dateField, idField, instantField, notesField, timeField, titleField } from '../fields.ts';
import { isParent, type Member } from '../people/member.ts';
import { toIso, type IsoInstant } from '../time/instants.ts';
import { instantAt } from '../time/zones.ts';

export const DEFAULT_TASK_REMINDER_MIN = 60;

const EARLIEST_REMINDER_MIN = 28 * 24 * 60;
const NOT_A_REMINDER = 'Choose a reminder at most 4 weeks before';
const NO_ASSIGNEE = 'Choose who does this';

export const taskSchema = z.object({
  title: titleField,
  assigneeId: z.string(NO_ASSIGNEE).min(1, NO_ASSIGNEE).pipe(idField),
  childId: idField.nullable().default(null),
  dueAt: instantField,
  /** Null for no reminder. */
  reminderOffsetMin: z
    .int(NOT_A_REMINDER)
    .min(0, NOT_A_REMINDER)
    .max(EARLIEST_REMINDER_MIN, NOT_A_REMINDER)
    .nullable()
    .default(DEFAULT_TASK_REMINDER_MIN),
  notes: notesField,
});

export type TaskFields = z.output<typeof taskSchema>;

/** The same fields as a person enters them: with a day and a time in the family's zone. */
export const typedTaskSchema = (zone: string) =>
  taskSchema
    .omit({ dueAt: true })
    .extend({ dueDate: dateField, dueTime: timeField })
    .transform(({ dueDate, dueTime, ...fields }): TaskFields => ({
      ...fields,
      dueAt: toIso(instantAt(dueDate, dueTime, zone)),
    }));

export type TypedTask = z.input<ReturnType<typeof typedTaskSchema>>;

export type TaskStatus = 'open' | 'done';

export type Task = TaskFields & {
  id: string;
  familyId: string;
  status: TaskStatus;
  completedBy: string | null;
  completedAt: IsoInstant | null;
  updatedAt: IsoInstant;
};

/** A task about a child can go only to someone who may see that child. */
export const mayTakeTask = (
  member: Pick<Member, 'role' | 'childIds'>,
  childId: string | null,
): boolean => childId === null || isParent(member.role) || member.childIds.includes(childId);
