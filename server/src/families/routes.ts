import { familyNameSchema, newFamilySchema } from '@twinporch/domain';

import { idParams, type Routes } from '../http/routes.ts';
import { foundFamily } from './foundFamily.ts';
import { deleteFamily, renameFamily } from './queries.ts';

export const familyRoutes: Routes = async server => {
  const { store } = server;

  server.post(
    '/families',
    { schema: { body: newFamilySchema } },
    async ({ userId, body }, reply) => {
      const family = await store.withoutPolicies(userId, founder => foundFamily(founder, body));
      return reply.code(201).send(family);
    },
  );

  server.put(
    '/families/:id',
    { schema: { params: idParams, body: familyNameSchema } },
    ({ userId, params, body }) =>
      store.write({ userId, familyId: params.id }, writer => renameFamily(writer, body.name)),
  );

  server.delete(
    '/families/:id',
    { schema: { params: idParams } },
    async ({ userId, params: { id: familyId } }, reply) => {
      await store.write({ userId, familyId, by: 'owner', evenAfterTrial: true }, deleteFamily);
      return reply.code(204).send();
    },
  );
};
