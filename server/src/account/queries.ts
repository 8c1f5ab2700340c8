import type { AccessRevisions, Account } from '@twinporch/domain';

import type { Database } from '../database/connect.ts';
import type { Vault } from '../database/vault.ts';
import { signedOut } from '../http/refusal.ts';

export const readAccount = async (
  database: Database,
  vault: Vault,
  userId: string,
): Promise<Account> => {
  const user = await database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(signedOut);

  const families = await database
    .selectFrom('memberships')
    .innerJoin('families', 'families.id', 'memberships.familyId')
    .select(['families.id', 'families.sealed', 'memberships.role'])
    .where('memberships.userId', '=', userId)
    .orderBy('memberships.joinedAt')
    .execute();

  const joinedLast = families.at(-1);
  const profile =
    joinedLast &&
    (await database
      .selectFrom('profiles')
      .selectAll()
      .where('familyId', '=', joinedLast.id)
      .where('userId', '=', userId)
      .executeTakeFirst());

  return {
    user: {
      ...user,
      displayName: profile ? vault.open(profile).displayName : null,
      colour: profile?.colour ?? null,
    },
    families: families.map(row => ({ id: row.id, name: vault.open(row).name, role: row.role })),
  };
};

export const readAccessRevisions = async (
  database: Database,
  userId: string,
): Promise<AccessRevisions> => {
  const memberships = await database
    .selectFrom('memberships')
    .select(['familyId', 'accessRevision'])
    .where('userId', '=', userId)
    .execute();
  return Object.fromEntries(memberships.map(row => [row.familyId, row.accessRevision]));
};
