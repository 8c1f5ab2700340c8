import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import { withPreparedStatements } from './preparedStatements.ts';
import type { Tables } from './tables.ts';

export type Database = Kysely<Tables>;

const CONNECT_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 60_000;
const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

// Columns come back as records hold them. Left alone, pg shifts a date by the process's zone.
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(DATE, String);
types.setTypeParser(TIMESTAMPTZ, text => parseTimestamp(text).toISOString());

/** The pool replaces a connection that breaks, after telling `onLostConnection`. */
export const connect = (url: string, onLostConnection: (error: Error) => void): Database => {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // A connection keeps its prepared statements, so one that idles is worth keeping for a while.
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    // Else a database that has vanished without a word is noticed only after two hours.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
    types,
  });
  // The pool listens to idle connections alone, and an error without a listener ends the process.
  pool.on('error', onLostConnection);
  pool.on('acquire', client => client.on('error', onLostConnection));
  pool.on('release', (_, client) => client.off('error', onLostConnection));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
    plugins: [new CamelCasePlugin()],
  });
};
