import {
  believedChangeTime,
  idField,
  statusChangeSchema,
  taskSchema,
  toInstant,
  toIso,
} from '@twinporch/domain';

import { idParams, type Routes } from '../http/routes.ts';
import { addTask, changeTaskStatus, deleteTask, editTask } from './queries.ts';

const editSchema = taskSchema.extend({ status: statusChangeSchema.shape.status.optional() });

export const taskRoutes: Routes = async server => {
  const { store, services } = server;

  server.post(
    '/tasks',
    { schema: { body: taskSchema.extend({ familyId: idField }) } },
    async ({ userId, body: { familyId, ...fields } }, reply) => {
      const task = await store.write({ userId, familyId }, writer => addTask(writer, fields));
      return reply.code(201).send(task);
    },
  );

  server.put(
    '/tasks/:id',
    { schema: { params: idParams, body: editSchema } },
    ({ userId, params: { id }, body: { status, ...fields } }) =>
      store.write({ userId, table: 'tasks', id }, async writer => {
        const task = await editTask(writer, id, fields);
        // An edit made from an older copy of the task must not undo its completion.
        if (status !== 'done') return task;
        return changeTaskStatus(writer, id, { status, changedAt: toIso(writer.now) });
      }),
  );

  server.delete(
    '/tasks/:id',
    { schema: { params: idParams } },
    async ({ userId, params: { id } }, reply) => {
      await store.write({ userId, table: 'tasks', id }, writer => deleteTask(writer, id));
      return reply.code(204).send();
    },
  );

  server.put(
    '/tasks/:id/status',
    { schema: { params: idParams, body: statusChangeSchema } },
    ({ userId, params: { id }, body }) => {
      const now = services.clock.now();
      const madeAt = body.changedAt ? believedChangeTime(toInstant(body.changedAt), now) : now;
      return store.write({ userId, table: 'tasks', id, by: 'members', madeAt }, writer =>
        changeTaskStatus(writer, id, { ...body, changedAt: toIso(madeAt) }),
      );
    },
  );
};
