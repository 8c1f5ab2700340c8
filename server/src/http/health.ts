import { sql } from 'kysely';

import { Refusal } from './refusal.ts';
import type { Routes } from './routes.ts';

export const healthRoutes: Routes = async server => {
  server.get('/health', { config: { rateLimit: false } }, async () => {
    await sql`select 1`.execute(server.database).catch(error => {
      server.log.error(error);
      throw new Refusal(503, 'database_unreachable', 'The database does not answer.');
    });
    return { status: 'ok' };
  });
};
