import type { Changes, Member, Person, Role } from '@twinporch/domain';
import { sql } from 'kysely';

import type { Cursor } from '../changes/cursor.ts';
import type { Reader } from '../database/store.ts';
import { notFound } from '../http/refusal.ts';

type FamilyReader = Reader & { familyId: string };

export type ListedMember = Person & Pick<Member, 'role' | 'childIds'>;

type People = Pick<Changes, 'members' | 'formerMembers'>;

const assignedChildIds = sql<string[]>`array(
  select child_id from caregiver_children
  where family_id = profiles.family_id and user_id = profiles.user_id
)`;

// Someone who is a parent in one family and a caregiver in another gets no addresses in the second.
const readerIsParent = sql<boolean>`profiles.family_id = any(array(select app.parent_families()))`;

export const peopleSince = async (
  { db, vault }: Reader,
  { familyId, since }: Cursor,
): Promise<People> => {
  const rows = await db
    .selectFrom('profiles')
    .leftJoin('memberships', join =>
      join
        .onRef('memberships.familyId', '=', 'profiles.familyId')
        .onRef('memberships.userId', '=', 'profiles.userId'),
    )
    .leftJoin('users', join => join.onRef('users.id', '=', 'memberships.userId').on(readerIsParent))
    .selectAll('profiles')
    .select(['role', 'joinedAt', 'email', assignedChildIds.as('childIds')])
    .where('profiles.familyId', '=', familyId)
    .where('profiles.revision', '>', since)
    .orderBy('joinOrder')
    .orderBy('profiles.revision')
    .execute();

  const people: People = { members: [], formerMembers: [] };
  for (const row of rows) {
    const { userId, colour, role, joinedAt, email, childIds } = row;
    const person = { userId, colour, ...vault.open(row) };
    if (role && joinedAt)
      people.members.push({ ...person, familyId, role, joinedAt, email, childIds });
    else people.formerMembers.push(person);
  }
  return people;
};

/** Those who are in the family now, in the order in which they joined. */
export const listMembers = async ({
  db,
  vault,
  familyId,
}: FamilyReader): Promise<ListedMember[]> => {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('profiles', join =>
      join
        .onRef('profiles.familyId', '=', 'memberships.familyId')
        .onRef('profiles.userId', '=', 'memberships.userId'),
    )
    .select(['id', 'sealed', 'profiles.userId', 'colour', 'role', assignedChildIds.as('childIds')])
    .where('memberships.familyId', '=', familyId)
    .orderBy('joinOrder')
    .execute();
  return rows.map(({ id, sealed, ...columns }) => ({ ...columns, ...vault.open({ id, sealed }) }));
};

export const roleOf = async ({ db, familyId }: FamilyReader, userId: string): Promise<Role> => {
  const { role } = await db
    .selectFrom('memberships')
    .select('role')
    .where('familyId', '=', familyId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(notFound);
  return role;
};
