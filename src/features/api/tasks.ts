import type { IsoInstant, Task, TaskStatus } from '@twinporch/domain';

import { bodyOf, type Http } from './http.ts';

type StatusChange = { taskId: string; clientId: string; status: TaskStatus; changedAt: IsoInstant };

export const putTaskStatus = (
  http: Http,
  { taskId, clientId, status, changedAt }: StatusChange,
): Promise<Task> => bodyOf(http.put(`/tasks/${taskId}/status`, { clientId, status, changedAt }));
