import type { IsoInstant } from '../time/instants.ts';

export type TaskStatus = 'open' | 'done';

export type Task = {
  id: string;
  familyId: string;
  title: string;
  assigneeId: string;
  childId: string | null;
  dueAt: IsoInstant;
  /** Null for no reminder. */
  reminderOffsetMin: number | null;
  notes: string;
  status: TaskStatus;
  completedBy: string | null;
  completedAt: IsoInstant | null;
  updatedAt: IsoInstant;
};
