import { once } from 'node:events';

import type { FastifyInstance } from 'fastify';

import { buildServer, type Services } from './app.ts';
import { migrate } from './database/migrate.ts';
import { startReminders } from './notifications/worker.ts';
import type { Settings } from './settings.ts';

/** Migrates the database, then listens. */
export const startServer = async (
  settings: Settings,
  services: Services,
): Promise<FastifyInstance> => {
  await migrate(settings.DATABASE_URL);
  const server = await buildServer(settings, services);
  await server.listen({ host: settings.HOST, port: settings.PORT });
  return server;
};

/** Sends reminders until SIGTERM or SIGINT. Then finishes those under way and closes the server. */
export const remindUntilStopped = async (server: FastifyInstance): Promise<void> => {
  const stopReminders = startReminders(server);
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await stopReminders();
  await server.close();
};
