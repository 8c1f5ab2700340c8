import type { Changes, Member } from '@twinporch/domain';
import { sql } from 'kysely';

import type { Cursor } from '../changes/cursor.ts';
import type { Reader } from '../database/store.ts';
import { notFound } from '../http/refusal.ts';

type FamilyReader = Reader & { familyId: string };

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

export const listMembers = async (reader: FamilyReader): Promise<Member[]> =>
  (await peopleSince(reader, { familyId: reader.familyId, since: 0 })).members;

export const findMember = async (reader: FamilyReader, userId: string): Promise<Member> => {
  const found = (await listMembers(reader)).find(member => member.userId === userId);
  if (!found) throw notFound();
  return found;
};
