import { randomUUID } from 'node:crypto';

import { childEditSchema, idField } from '@twinporch/domain';

import { idParams, type Routes } from '../http/routes.ts';
import { deleteChild } from './deleteChild.ts';
import { checkRoomForChild, saveChild } from './queries.ts';

export const childRoutes: Routes = async server => {
  const { store } = server;

  server.post(
    '/children',
    { schema: { body: childEditSchema.extend({ familyId: idField }) } },
    async ({ userId, body: { familyId, ...fields } }, reply) => {
      const child = await store.write({ userId, familyId }, async writer => {
        await checkRoomForChild(writer);
        return saveChild(writer, randomUUID(), fields);
      });
      return reply.code(201).send(child);
    },
  );

  server.put(
    '/children/:id',
    { schema: { params: idParams, body: childEditSchema } },
    ({ userId, params: { id }, body }) =>
      store.write({ userId, table: 'children', id }, writer => saveChild(writer, id, body)),
  );

  server.delete(
    '/children/:id',
    { schema: { params: idParams } },
    async ({ userId, params: { id } }, reply) => {
      await store.write({ userId, table: 'children', id }, writer => deleteChild(writer, id));
      return reply.code(204).send();
    },
  );
};
