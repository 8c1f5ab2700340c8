import type { FastifyInstance } from 'fastify';

import { buildServer, type Services } from './app.ts';
import { migrate } from './database/migrate.ts';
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
