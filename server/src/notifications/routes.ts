import { deviceSchema, notificationPrefsSchema } from '@twinporch/domain';

import { idParams, type Routes } from '../http/routes.ts';
import { forgetDevice, registerDevice } from './devices.ts';
import { savePrefs } from './queries.ts';

export const notificationRoutes: Routes = async server => {
  const { database, services, store } = server;

  server.put(
    '/families/:id/notification-prefs',
    { schema: { params: idParams, body: notificationPrefsSchema } },
    ({ userId, params, body }) =>
      store.write({ userId, familyId: params.id, by: 'members', evenAfterTrial: true }, writer =>
        savePrefs(writer, body),
      ),
  );

  server.put('/device', { schema: { body: deviceSchema } }, async ({ sessionId, body }, reply) => {
    await registerDevice(database, sessionId, body, services.clock.now());
    return reply.code(204).send();
  });

  server.delete('/device', async ({ sessionId }, reply) => {
    await forgetDevice(database, sessionId);
    return reply.code(204).send();
  });
};
