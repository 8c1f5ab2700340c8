import { sql } from 'kysely';

import type { Routes } from './routes.ts';

export const healthRoutes: Routes = async server => {
  server.get('/health', { config: { rateLimit: false } }, async () => {
    await sql`select 1`.execute(server.database);
    return { status: 'ok' };
  });
};
