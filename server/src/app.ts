import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { accountRoutes } from './account/routes.ts';
import { requireSession } from './auth/requireSession.ts';
import { signInRoutes, signOutRoutes } from './auth/routes.ts';
import type { ReceiptChecker } from './billing/receiptChecker.ts';
import { billingRoutes } from './billing/routes.ts';
import { changeRoutes } from './changes/routes.ts';
import { childRoutes } from './children/routes.ts';
import type { Clock } from './clock.ts';
import { connect, type Database } from './database/connect.ts';
import { createStore, type Store } from './database/store.ts';
import { createVault, type Vault } from './database/vault.ts';
import { doseRoutes } from './doses/routes.ts';
import { eventRoutes } from './events/routes.ts';
import { familyRoutes } from './families/routes.ts';
import { closeConnectionsInTime } from './http/closing.ts';
import { healthRoutes } from './http/health.ts';
import { limitRequestRates, MAX_BODY_BYTES, MAX_UPLOAD_MS } from './http/limits.ts';
import { logSerializers } from './http/logging.ts';
import { replyToError, replyToUnknownRoute } from './http/replyToError.ts';
import { invitePageRoutes } from './invites/page.ts';
import { inviteRoutes } from './invites/routes.ts';
import type { PushService } from './live/push.ts';
import { liveRoutes } from './live/routes.ts';
import type { Mailer } from './mail/mailer.ts';
import { medicationRoutes } from './medications/routes.ts';
import { memberRoutes } from './members/routes.ts';
import { notificationRoutes } from './notifications/routes.ts';
import type { Settings } from './settings.ts';
import { taskRoutes } from './tasks/routes.ts';

/** What the entry point hands in. */
export type Services = {
  clock: Clock;
  createPush: (database: Database, vault: Vault) => PushService;
  mailer: Mailer;
  receiptChecker: ReceiptChecker;
};

declare module 'fastify' {
  interface FastifyInstance {
    settings: Settings;
    services: Services;
    /** Outside row-level security. A route that acts for a member uses `store`. */
    database: Database;
    push: PushService;
    store: Store;
    vault: Vault;
  }
}

const signedInRoutes = async (server: FastifyInstance): Promise<void> => {
  requireSession(server);
  await server.register(accountRoutes);
  await server.register(billingRoutes);
  await server.register(changeRoutes);
  await server.register(childRoutes);
  await server.register(doseRoutes);
  await server.register(eventRoutes);
  await server.register(familyRoutes);
  await server.register(inviteRoutes);
  await server.register(medicationRoutes);
  await server.register(memberRoutes);
  await server.register(notificationRoutes);
  await server.register(signOutRoutes);
  await server.register(taskRoutes);
};

export const buildServer = async (
  settings: Settings,
  services: Services,
): Promise<FastifyInstance> => {
  const server = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: MAX_UPLOAD_MS,
    // Left alone, Node allows a minute whatever `requestTimeout` says, and looks twice a minute.
    http: { headersTimeout: MAX_UPLOAD_MS, connectionsCheckingInterval: 1000 },
    frameworkErrors: replyToError,
    trustProxy: settings.TRUSTED_PROXIES,
    logger: { level: settings.LOG_LEVEL, serializers: logSerializers },
  });
  const database = connect(settings.DATABASE_URL, error => server.log.warn(error));
  const vault = createVault(settings.DATA_KEYS);

  server.decorate('settings', settings);
  server.decorate('services', services);
  server.decorate('database', database);
  server.decorate('vault', vault);
  server.decorate('push', services.createPush(database, vault));
  server.decorate('store', createStore(database, vault, services.clock));
  closeConnectionsInTime(server);
  server.addHook('onClose', () => database.destroy());

  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(replyToError);
  await server.register(helmet);
  // Else the phone's HTTP cache keeps a family's records on disk after sign-out.
  server.addHook('onRequest', async (_, reply) => {
    reply.header('cache-control', 'no-store');
  });
  await limitRequestRates(server);
  server.setNotFoundHandler({ preHandler: server.rateLimit() }, replyToUnknownRoute);

  await server.register(healthRoutes);
  await server.register(invitePageRoutes);
  await server.register(liveRoutes);
  await server.register(signInRoutes);
  await server.register(signedInRoutes);
  return server;
};
