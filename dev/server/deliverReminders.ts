import type { FastifyInstance } from 'fastify';
import { runOnce } from 'graphile-worker';
import { sql } from 'kysely';

import { sweep } from '../../server/src/notifications/sweep.ts';
import { workerOptions } from '../../server/src/notifications/worker.ts';

/** One sweep, then one attempt at every job, for a server whose clock is moved by hand. */
export const deliverReminders = async (server: FastifyInstance): Promise<void> => {
  await sweep(server);
  // A failed job waits by the database's clock, which cannot be moved, so its wait is cut short.
  await sql`select graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where run_at > now()), run_at => now()
  )`.execute(server.database);
  await runOnce(workerOptions(server));
};
