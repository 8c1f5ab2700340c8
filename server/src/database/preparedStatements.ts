import { randomUUID } from 'node:crypto';

import type { PostgresCursor, PostgresPool, PostgresQueryResult } from 'kysely';
import pg from 'pg';

// A list makes another statement for each length, so long ones are not kept.
const MAX_PARAMETERS = 300;
const RESULT_COLUMNS_CHANGED = '0A000';

/**
 * Names each statement, so that a connection prepares it once. Under row-level security, planning
 * a statement costs several times more than running it.
 */
export const withPreparedStatements = (pool: pg.Pool): PostgresPool => {
  const names = new Map<string, string>();

  const nameOf = (text: string): string => {
    const name = names.get(text) ?? randomUUID();
    names.set(text, name);
    return name;
  };

  const run = (client: pg.PoolClient, text: string, values: unknown[]): Promise<pg.QueryResult> => {
    const isWorthKeeping = values.length > 0 && values.length <= MAX_PARAMETERS;
    const name = isWorthKeeping ? nameOf(text) : undefined;
    return client.query({ name, text, values }).catch((error: unknown) => {
      // Another process has migrated. Under new names, the statements are prepared again.
      if (error instanceof pg.DatabaseError && error.code === RESULT_COLUMNS_CHANGED) names.clear();
      throw error;
    });
  };

  return {
    connect: async () => {
      const client = await pool.connect();
      function query<Row>(
        text: string,
        values: readonly unknown[],
      ): Promise<PostgresQueryResult<Row>>;
      function query<Row>(cursor: PostgresCursor<Row>): never;
      function query(text: unknown, values: readonly unknown[] = []): unknown {
        if (typeof text !== 'string') throw new Error('Cursors are not supported');
        return run(client, text, [...values]);
      }
      return { query, release: destroy => client.release(destroy) };
    },
    end: () => pool.end(),
  };
};
