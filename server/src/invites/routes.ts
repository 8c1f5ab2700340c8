import { displayNameField, idField, inviteSchema } from '@twinporch/domain';
import { z } from 'zod';

import { randomToken } from '../auth/tokens.ts';
import type { Routes } from '../http/routes.ts';
import { acceptInvite } from './acceptInvite.ts';
import { createInvite } from './createInvite.ts';

const tokenBody = z.object({ token: z.string().trim() });

export const inviteRoutes: Routes = async server => {
  const { settings, store } = server;

  server.post(
    '/invites',
    { schema: { body: inviteSchema.extend({ familyId: idField }) } },
    async ({ userId, body: { familyId, ...fields } }, reply) => {
      const token = randomToken();
      const invite = await store.write({ userId, familyId }, writer =>
        createInvite(writer, fields, token),
      );
      return reply.code(201).send({ ...invite, link: `${settings.PUBLIC_URL}/invite/${token}` });
    },
  );

  server.post(
    '/invites/accept',
    { schema: { body: tokenBody.extend({ displayName: displayNameField }) } },
    ({ userId, body }) =>
      store.withoutPolicies(userId, async guest => ({
        familyId: await acceptInvite(guest, body.token, body.displayName),
      })),
  );
};
