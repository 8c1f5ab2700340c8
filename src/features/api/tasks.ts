import type { StatusChange, Task, TaskFields } from '@twinporch/domain';

import { bodyOf, type Http } from './http.ts';

/** The title stays on the phone. It names the task if the change is refused after the task has gone. */
export type TaskStatusWrite = StatusChange & { taskId: string; title: string };

export const createTask = (http: Http, familyId: string, fields: TaskFields): Promise<Task> =>
  bodyOf(http.post('/tasks', { familyId, ...fields }));

export const updateTask = (http: Http, id: string, fields: TaskFields): Promise<Task> =>
  bodyOf(http.put(`/tasks/${id}`, fields));

export const deleteTask = (http: Http, id: string): Promise<void> =>
  bodyOf(http.delete(`/tasks/${id}`));

export const putTaskStatus = (
  http: Http,
  change: StatusChange & { taskId: string; clientId: string },
): Promise<Task> => {
  const { taskId, clientId, status, changedAt, seenCompletedBy } = change;
  return bodyOf(
    http.put(`/tasks/${taskId}/status`, { clientId, status, changedAt, seenCompletedBy }),
  );
};
