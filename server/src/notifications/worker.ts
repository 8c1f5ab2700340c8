import { setTimeout as pause } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';
import { Logger, run, type RunnerOptions } from 'graphile-worker';
import { sql } from 'kysely';

import type { Database } from '../database/connect.ts';
import { resetPhonesIfRestored } from '../database/restore.ts';
import { deliver } from './deliver.ts';
import type { Delivery } from './deliveries.ts';
import { sweep } from './sweep.ts';

const PAUSE_MS = 1000;
const DELIVERIES_AT_ONCE = 8;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how graphile-worker types a payload
  namespace GraphileWorker {
    interface Tasks {
      deliver: Delivery;
    }
  }
}

/**
 * graphile-worker leaves a killed process's jobs locked for four hours, by when their reminders are
 * stale. The mailer's timeouts end a living process's attempt well within these two minutes.
 */
export const releaseAbandonedJobs = async (database: Database): Promise<void> => {
  await sql`select graphile_worker.force_unlock_workers(array(
    select distinct locked_by from graphile_worker.jobs where locked_at < now() - interval '2 minutes'
  ))`.execute(database);
};

/**
 * graphile-worker waits e to the power of a job's attempts, in seconds, which soon outlasts a
 * reminder. Counting no more than four, for a job's first day, keeps its waits to 2.5 minutes.
 */
export const capBackoff = async (database: Database): Promise<void> => {
  await sql`select graphile_worker.reschedule_jobs(array(
    select id from graphile_worker.jobs
    where task_identifier = 'deliver' and attempts > 4 and created_at > now() - interval '1 day'
  ), attempts => 4)`.execute(database);
};

export const workerOptions = (server: FastifyInstance): RunnerOptions => ({
  connectionString: server.settings.DATABASE_URL,
  concurrency: DELIVERIES_AT_ONCE,
  noHandleSignals: true,
  taskList: {
    deliver: delivery => deliver(server, delivery),
    capBackoff: () => capBackoff(server.database),
    releaseAbandonedJobs: () => releaseAbandonedJobs(server.database),
    // A standby can take the database's place while the server runs.
    resetPhonesIfRestored: () => resetPhonesIfRestored(server.database),
  },
  crontab: [
    '* * * * * capBackoff',
    '* * * * * releaseAbandonedJobs',
    '* * * * * resetPhonesIfRestored',
  ].join('\n'),
  // Only in batches is a job's outcome stored before the worker says that it has stopped.
  preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  logger: new Logger(() => (level, message) => {
    if (level === 'error' || level === 'warning') server.log.warn(message);
  }),
});

/** Also ends when the worker stops itself, as it does if it cannot store a job's outcome. */
const runWorker = async (server: FastifyInstance, signal: AbortSignal): Promise<void> => {
  const worker = await run(workerOptions(server));
  const stop = (): Promise<void> => worker.stop().catch(error => server.log.warn(error));
  if (signal.aborted) return stop();

  signal.addEventListener('abort', stop);
  await worker.promise.finally(() => signal.removeEventListener('abort', stop));
};

/** Sweeps and delivers until the returned function is called, which waits for what is under way. */
export const startReminders = (server: FastifyInstance): (() => Promise<void>) => {
  const stopping = new AbortController();
  const { signal } = stopping;

  const repeat = async (work: typeof runWorker): Promise<void> => {
    while (!signal.aborted) {
      await work(server, signal).catch(error => server.log.error(error));
      // Stopping cuts the pause short by rejecting it.
      await pause(PAUSE_MS, null, { signal }).catch(() => {});
    }
  };
  const running = Promise.all([repeat(sweep), repeat(runWorker)]);

  return async () => {
    stopping.abort();
    await running;
  };
};
