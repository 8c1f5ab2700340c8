import type { Task } from '@twinporch/domain';

import type { Sealed } from '../database/vault.ts';

type Secret = 'title' | 'notes';

export type TaskTables = {
  tasks: Omit<Task, Secret> & { revision: number; sealed: Sealed<Pick<Task, Secret>> };
  taskStatusChanges: { taskId: string; clientId: string };
};
