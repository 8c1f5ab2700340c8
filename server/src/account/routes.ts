import { renewSession } from '../auth/sessions.ts';
import type { Routes } from '../http/routes.ts';
import { deleteAccount } from './deleteAccount.ts';
import { readAccessRevisions, readAccount } from './queries.ts';

export const accountRoutes: Routes = async server => {
  const { database, services, store, vault } = server;

  server.get('/me', async ({ sessionId, userId }) => {
    await renewSession(database, sessionId, services.clock.now());
    const account = await readAccount(database, vault, userId);
    return { ...account, accessRevisions: await readAccessRevisions(database, userId) };
  });

  server.delete('/me', async ({ userId }, reply) => {
    await store.withoutPolicies(userId, deleteAccount);
    return reply.code(204).send();
  });
};
