import { Migrator, sql, type Migration } from 'kysely';

import { connect, type Database } from './connect.ts';
import { MIGRATIONS } from './migrations/index.ts';

const toMigration = (statements: string): Migration => ({
  up: async database => {
    await sql.raw(statements).execute(database);
  },
});

const getMigrations = async (): Promise<Record<string, Migration>> =>
  Object.fromEntries(Object.entries(MIGRATIONS).map(([name, text]) => [name, toMigration(text)]));

const checkReachable = async (database: Database): Promise<void> => {
  await sql`select 1`.execute(database).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`PostgreSQL does not answer at DATABASE_URL (${error.message || error.code})`);
  });
};

/** Safe to run from several processes at once: the migrator holds a lock. */
export const migrate = async (url: string): Promise<void> => {
  const database = connect(url, console.error);
  try {
    await checkReachable(database);
    const migrator = new Migrator({ db: database.withoutPlugins(), provider: { getMigrations } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  } finally {
    await database.destroy();
  }
};
