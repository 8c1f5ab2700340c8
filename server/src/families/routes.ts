import { newFamilySchema } from '@twinporch/domain';

import type { Routes } from '../http/routes.ts';
import { foundFamily } from './queries.ts';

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
};
