import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';

import { connect, type Database } from './connect.ts';
import { setUpMemberRole } from './memberRole.ts';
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

const oneProcessAtATime = (
  database: Database,
  step: (db: Database) => Promise<void>,
): Promise<void> =>
  database.transaction().execute(async db => {
    await sql`select pg_advisory_xact_lock(hashtext('twinporch start'))`.execute(db);
    await step(db);
  });

/** Safe to run from several processes at once: each step holds a lock. */
export const migrate = async (url: string): Promise<void> => {
  const database = connect(url, console.error);
  try {
    await checkReachable(database);
    await oneProcessAtATime(database, () => runMigrations({ connectionString: url }));
    const migrator = new Migrator({ db: database.withoutPlugins(), provider: { getMigrations } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
    await oneProcessAtATime(database, setUpMemberRole);
  } finally {
    await database.destroy();
  }
};
