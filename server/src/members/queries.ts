import type { Changes } from '@twinporch/domain';
import { sql } from 'kysely';

import type { Cursor } from '../changes/cursor.ts';
import type { Reader } from '../database/store.ts';

type People = Pick<Changes, 'members' | 'formerMembers'>;

const assignedChildIds = sql<string[]>`array(
  select child_id from caregiver_children
  where family_id = profiles.family_id and user_id = profiles.user_id
)`;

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
    .leftJoin('users', 'users.id', 'memberships.userId')
    .selectAll('profiles')
    .select(['role', 'joinedAt', 'email', assignedChildIds.as('childIds')])
    .where('profiles.familyId', '=', familyId)
    .where('profiles.revision', '>', since)
    .orderBy('joinedAt')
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
