import { connect } from './database/connect.ts';
import { resealAll } from './database/resealAll.ts';
import { createVault } from './database/vault.ts';
import { readSettings } from './settings.ts';

try {
  const settings = readSettings(process.env);
  const database = connect(settings.DATABASE_URL, console.error);
  const count = await resealAll(database, createVault(settings.DATA_KEYS));
  await database.destroy();
  console.log(`${count} rows are sealed with the first key of DATA_KEYS.`);
} catch (error) {
  console.error(`Resealing stopped: ${error instanceof Error ? error.message : error}`);
  process.exit(1);
}
