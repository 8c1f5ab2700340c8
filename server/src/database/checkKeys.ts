import type { Database } from './connect.ts';
import type { Vault } from './vault.ts';

/** Throws if the vault cannot open a family, before anything new is sealed with a mistaken key. */
export const checkKeys = async (database: Database, vault: Vault): Promise<void> => {
  const family = await database
    .selectFrom('families')
    .select(['id', 'sealed'])
    .limit(1)
    .executeTakeFirst();
  if (family) vault.open(family);
};
