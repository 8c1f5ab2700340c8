import { randomUUID } from 'node:crypto';

import { afterStatusChange, toIso } from '@twinporch/domain';
import type { StatusChange, Task, TaskFields } from '@twinporch/domain';
import type { Updateable } from 'kysely';

import { changedAfter, type Cursor } from '../changes/cursor.ts';
import { withdraw } from '../changes/deletions.ts';
import type { Reader, Writer } from '../database/store.ts';
import { toRecord } from '../database/toRecord.ts';
import { notFound } from '../http/refusal.ts';
import { announce } from '../live/broadcast.ts';
import { assigneeCanSee, checkChildAndAssignee } from './checks.ts';
import type { TaskTables } from './tables.ts';

export const tasksSince = async ({ db, vault }: Reader, cursor: Cursor): Promise<Task[]> => {
  const rows = await db.selectFrom('tasks').selectAll().where(changedAfter(cursor)).execute();
  return rows.map(row => toRecord(vault, row));
};

const readTask = async ({ db, vault }: Reader, id: string): Promise<Task> => {
  const row = await db
    .selectFrom('tasks')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return toRecord(vault, row);
};

const setColumns = async (
  { db, vault, revision, now }: Writer,
  id: string,
  columns: Updateable<TaskTables['tasks']>,
): Promise<Task> => {
  const row = await db
    .updateTable('tasks')
    .set({ ...columns, revision, updatedAt: toIso(now) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return toRecord(vault, row);
};

export const addTask = async (writer: Writer, fields: TaskFields): Promise<Task> => {
  const { db, vault, familyId, revision, now } = writer;
  const { title, notes, ...columns } = fields;
  await checkChildAndAssignee(writer, fields);

  const id = randomUUID();
  const sealed = vault.seal(id, { title, notes });
  const row = await db
    .insertInto('tasks')
    .values({ ...columns, id, familyId, status: 'open', updatedAt: toIso(now), revision, sealed })
    .returningAll()
    .executeTakeFirstOrThrow();
  await announce(writer, 'task.changed', { userIds: [fields.assigneeId] });
  return toRecord(vault, row);
};

/** Leaves the status alone, so that an editor left open cannot undo a completion. */
export const editTask = async (writer: Writer, id: string, fields: TaskFields): Promise<Task> => {
  const { title, notes, ...columns } = fields;
  const before = await readTask(writer, id);
  await checkChildAndAssignee(writer, fields);

  const sealed = writer.vault.seal(id, { title, notes });
  const task = await setColumns(writer, id, { ...columns, sealed });
  if (task.assigneeId !== before.assigneeId) {
    await withdraw(writer, { kind: 'tasks', id }, { userIds: [before.assigneeId] });
  }
  await announce(writer, 'task.changed', { userIds: [before.assigneeId, task.assigneeId] });
  return task;
};

export const deleteTask = async (writer: Writer, id: string): Promise<void> => {
  const { assigneeId } = await writer.db
    .deleteFrom('tasks')
    .where('id', '=', id)
    .returning('assigneeId')
    .executeTakeFirstOrThrow(notFound);
  await withdraw(writer, { kind: 'tasks', id }, { userIds: [assigneeId] });
  await announce(writer, 'task.changed', { userIds: [assigneeId] });
};

/** Notes that the change has arrived. False when it had arrived before. */
const noteArrival = async ({ db }: Writer, taskId: string, clientId: string): Promise<boolean> => {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('taskStatusChanges')
    .values({ taskId, clientId })
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
};

export const changeTaskStatus = async (
  writer: Writer,
  id: string,
  { clientId, ...change }: StatusChange & { clientId?: string },
): Promise<Task> => {
  const task = await readTask(writer, id);
  const isReplay = clientId !== undefined && !(await noteArrival(writer, id, clientId));
  const { status, completedBy, completedAt } = afterStatusChange(task, change, writer.userId);
  if (isReplay || status === task.status) return task;

  // A done task keeps an assignee who has left or lost the child. An open one needs someone.
  const needsSomeone = status === 'open' && !(await assigneeCanSee(writer, task));
  const assigneeId = needsSomeone ? writer.userId : task.assigneeId;
  await announce(writer, 'task.changed', { userIds: [assigneeId] });
  return setColumns(writer, id, { status, completedBy, completedAt, assigneeId });
};
