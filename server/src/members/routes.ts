import { accessSchema, childIdsField, idField, profileSchema } from '@twinporch/domain';
import { z } from 'zod';

import { idParams, type Routes } from '../http/routes.ts';
import { setChildrenOf } from './assignChildren.ts';
import { changeRole, transferOwnership } from './changeRole.ts';
import { removeMember } from './removeMember.ts';
import { saveProfile } from './saveProfile.ts';

const memberParams = idParams.extend({ userId: idField });

export const memberRoutes: Routes = async server => {
  const { store } = server;

  server.put(
    '/families/:id/profile',
    { schema: { params: idParams, body: profileSchema } },
    async ({ userId, params: { id: familyId }, body }, reply) => {
      await store.write({ userId, familyId, by: 'members' }, writer => saveProfile(writer, body));
      return reply.code(204).send();
    },
  );

  server.put(
    '/families/:id/owner',
    { schema: { params: idParams, body: z.object({ userId: idField }) } },
    async ({ userId, params: { id: familyId }, body }, reply) => {
      await store.write({ userId, familyId, by: 'owner', evenAfterTrial: true }, writer =>
        transferOwnership(writer, body.userId),
      );
      return reply.code(204).send();
    },
  );

  server.put(
    '/families/:id/members/:userId/role',
    { schema: { params: memberParams, body: accessSchema } },
    async ({ userId, params, body }, reply) => {
      await store.write({ userId, familyId: params.id, by: 'owner' }, writer =>
        changeRole(writer, params.userId, body),
      );
      return reply.code(204).send();
    },
  );

  server.put(
    '/families/:id/members/:userId/children',
    { schema: { params: memberParams, body: z.object({ childIds: childIdsField }) } },
    async ({ userId, params, body }, reply) => {
      await store.write({ userId, familyId: params.id }, writer =>
        setChildrenOf(writer, params.userId, body.childIds),
      );
      return reply.code(204).send();
    },
  );

  server.delete(
    '/families/:id/members/:userId',
    { schema: { params: memberParams } },
    async ({ userId, params }, reply) => {
      const by = params.userId === userId ? 'members' : 'owner';
      await store.write({ userId, familyId: params.id, by, evenAfterTrial: true }, writer =>
        removeMember(writer, params.userId),
      );
      return reply.code(204).send();
    },
  );
};
