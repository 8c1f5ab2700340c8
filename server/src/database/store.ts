import { entitlementAt, type Family, type Instant, type Role } from '@twinporch/domain';
import { sql, type Transaction } from 'kysely';

import type { Clock } from '../clock.ts';
import { forbidden, notAMember, notFound, Refusal } from '../http/refusal.ts';
import type { Database } from './connect.ts';
import type { Tables } from './tables.ts';
import type { Vault } from './vault.ts';

/** A transaction on behalf of one user. */
export type Reader = { db: Transaction<Tables>; vault: Vault; userId: string; now: Instant };

/** A transaction that holds a family's lock. It stamps the rows that it writes with `revision`. */
export type Writer = Reader & { familyId: string; revision: number; timezone: string; role: Role };

/** The family to write in, named outright or by one of its records. */
type Target =
  | { familyId: string }
  | { table: 'children' | 'doses' | 'events' | 'invites' | 'medications' | 'tasks'; id: string };

export type WriteRequest = Target & {
  userId: string;
  /** Who may do this. Parents, unless it says otherwise. */
  by?: keyof typeof ROLES;
  /** For the few writes that safety keeps open without a subscription. */
  evenAfterTrial?: boolean;
  /** For a write that waited on a phone: it is let in if the trial was still running then. */
  madeAt?: Instant;
};

type Work<Context, Result> = (context: Context) => Promise<Result>;

/** The way to a family's data. `read` and `write` run under the user's row-level security. */
export type Store = {
  read: <Result>(userId: string, work: Work<Reader, Result>) => Promise<Result>;
  write: <Result>(request: WriteRequest, work: Work<Writer, Result>) => Promise<Result>;
  /** For what a user does before being a member: founding a family, answering an invite. */
  withoutPolicies: <Result>(userId: string, work: Work<Reader, Result>) => Promise<Result>;
};

type LockedFamily = Omit<Writer, keyof Reader> & Pick<Family, 'entitlement' | 'trialEndsAt'>;

const ROLES: Record<'owner' | 'parents' | 'members', Role[]> = {
  owner: ['owner'],
  parents: ['owner', 'coparent'],
  members: ['owner', 'coparent', 'caregiver'],
};

const actAs = async (db: Transaction<Tables>, userId: string): Promise<void> => {
  await sql`select set_config('role', 'twinporch_member', true),
    set_config('app.user_id', ${userId}, true)`.execute(db);
};

const lockFamily = async (db: Transaction<Tables>, target: Target): Promise<LockedFamily> => {
  const familyId =
    'familyId' in target
      ? target.familyId
      : sql`(select family_id from ${sql.table(target.table)} where id = ${target.id})`;
  const { rows } = await sql<LockedFamily>`select * from app.raise_revision(${familyId})`.execute(
    db,
  );
  if (!rows[0]) throw 'familyId' in target ? notAMember() : notFound();
  return rows[0];
};

export const checkEntitled = (
  family: Pick<Family, 'entitlement' | 'trialEndsAt'>,
  now: Instant,
  message = 'This family needs a subscription to make changes. Doses can still be logged.',
): void => {
  if (entitlementAt(family, now) === 'expired') {
    throw new Refusal(402, 'subscription_needed', message);
  }
};

const checkAllowed = (request: WriteRequest, family: LockedFamily, now: Instant): void => {
  if (!ROLES[request.by ?? 'parents'].includes(family.role)) throw forbidden();
  if (!request.evenAfterTrial) checkEntitled(family, request.madeAt ?? now);
};

export const createStore = (database: Database, vault: Vault, clock: Clock): Store => ({
  read: (userId, work) =>
    database
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute(async db => {
        await actAs(db, userId);
        return work({ db, vault, userId, now: clock.now() });
      }),

  write: (request, work) =>
    database.transaction().execute(async db => {
      await actAs(db, request.userId);
      const family = await lockFamily(db, request);
      const now = clock.now();
      checkAllowed(request, family, now);
      return work({ ...family, db, vault, userId: request.userId, now });
    }),

  withoutPolicies: (userId, work) =>
    database.transaction().execute(async db => {
      await sql`select set_config('app.user_id', ${userId}, true)`.execute(db);
      return work({ db, vault, userId, now: clock.now() });
    }),
});
