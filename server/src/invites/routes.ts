import { accessSchema, displayNameField, idField } from '@twinporch/domain';
import { z } from 'zod';

import { randomToken } from '../auth/tokens.ts';
import { idParams, type Routes } from '../http/routes.ts';
import { acceptInvite, declineInvite, previewInvite } from './answerInvite.ts';
import { revokeInvite } from './closeInvite.ts';
import { createInvite } from './createInvite.ts';

// A token travels in a body, where no proxy logs it.
const tokenBody = z.object({ token: z.string().trim() });

export const inviteRoutes: Routes = async server => {
  const { settings, store } = server;

  server.post(
    '/invites',
    { schema: { body: accessSchema.extend({ familyId: idField }) } },
    async ({ userId, body: { familyId, ...access } }, reply) => {
      const token = randomToken();
      const invite = await store.write({ userId, familyId }, writer =>
        createInvite(writer, access, token),
      );
      return reply.code(201).send({ ...invite, link: `${settings.PUBLIC_URL}/invite/${token}` });
    },
  );

  server.delete(
    '/invites/:id',
    { schema: { params: idParams } },
    async ({ userId, params: { id } }, reply) => {
      await store.write({ userId, table: 'invites', id, evenAfterTrial: true }, writer =>
        revokeInvite(writer, id),
      );
      return reply.code(204).send();
    },
  );

  server.post('/invites/preview', { schema: { body: tokenBody } }, ({ userId, body }) =>
    store.withoutPolicies(userId, guest => previewInvite(guest, body.token)),
  );

  server.post(
    '/invites/accept',
    { schema: { body: tokenBody.extend({ displayName: displayNameField }) } },
    ({ userId, body }) =>
      store.withoutPolicies(userId, async guest => ({
        familyId: await acceptInvite(guest, body.token, body.displayName),
      })),
  );

  server.post(
    '/invites/decline',
    { schema: { body: tokenBody } },
    async ({ userId, body }, reply) => {
      await store.withoutPolicies(userId, guest => declineInvite(guest, body.token));
      return reply.code(204).send();
    },
  );
};
