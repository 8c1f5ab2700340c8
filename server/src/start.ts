import type { FastifyInstance } from 'fastify';

import { buildServer, type Services } from './app.ts';
import { checkKeys } from './database/checkKeys.ts';
import { migrate } from './database/migrate.ts';
import { resetPhonesIfRestored } from './database/restore.ts';
import { startReminders } from './notifications/worker.ts';
import type { Settings } from './settings.ts';

/** Migrates the database, then listens. */
export const startServer = async (
  settings: Settings,
  services: Services,
): Promise<FastifyInstance> => {
  await migrate(settings.DATABASE_URL);
  const server = await buildServer(settings, services);
  await checkKeys(server.database, server.vault);
  await resetPhonesIfRestored(server.database);
  await server.listen({ host: settings.HOST, port: settings.PORT });
  return server;
};

/** Sends reminders until SIGTERM or SIGINT. Then finishes those under way and closes the server. */
export const remindUntilStopped = async (server: FastifyInstance): Promise<void> => {
  const stopReminders = startReminders(server);
  // The listeners stay: under npm a signal can come twice, and one without a listener kills.
  await new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  await stopReminders();
  await server.close();
};
