import { sql, type QueryResult } from 'kysely';

import type { Database } from './connect.ts';
import type { Vault } from './vault.ts';

const BATCH_ROWS = 500;
const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

type SealedRow = { id: string; sealed: Buffer };

const resealTable = async (database: Database, vault: Vault, name: string): Promise<number> => {
  const table = sql.table(name);
  let count = 0;
  let lastId: string | undefined = LOWEST_ID;

  while (lastId) {
    const { rows }: QueryResult<SealedRow> = await sql<SealedRow>`
      select id, sealed from ${table} where id > ${lastId} order by id limit ${BATCH_ROWS}
    `.execute(database);
    for (const row of rows) {
      // A row that a running server rewrote meanwhile has the new key already, and is left alone.
      await sql`
        update ${table} set sealed = ${vault.seal(row.id, vault.open(row))}
        where id = ${row.id} and sealed = ${row.sealed}
      `.execute(database);
    }
    count += rows.length;
    lastId = rows.at(-1)?.id;
  }
  return count;
};

/** Seals every sealed column anew with the vault's first key. Returns the number of rows. */
export const resealAll = async (database: Database, vault: Vault): Promise<number> => {
  const { rows: tables } = await sql<{ name: string }>`
    select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name = 'sealed'
  `.execute(database);

  let count = 0;
  for (const { name } of tables) count += await resealTable(database, vault, name);
  return count;
};
