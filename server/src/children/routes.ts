import { randomUUID } from 'node:crypto';

import { childSchema, idField } from '@twinporch/domain';

import { idParams, type Routes } from '../http/routes.ts';
import { checkRoomForChild, saveChild } from './queries.ts';

export const childRoutes: Routes = async server => {
  const { store } = server;

  server.post(
    '/children',
    { schema: { body: childSchema.extend({ familyId: idField }) } },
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
    { schema: { params: idParams, body: childSchema } },
    ({ userId, params: { id }, body }) =>
      store.write({ userId, table: 'children', id }, writer => saveChild(writer, id, body)),
  );
};
