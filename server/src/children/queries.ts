import { dateAt, MAX_CHILDREN, type Child, type ChildEdit } from '@twinporch/domain';

import { changedAfter, type Cursor } from '../changes/cursor.ts';
import type { Reader, Writer } from '../database/store.ts';
import { toRecord } from '../database/toRecord.ts';
import { invalid } from '../http/refusal.ts';
import { announce } from '../live/broadcast.ts';
import { setCaregiversOf } from '../members/assignChildren.ts';

export const childrenSince = async ({ db, vault }: Reader, cursor: Cursor): Promise<Child[]> => {
  const rows = await db.selectFrom('children').selectAll().where(changedAfter(cursor)).execute();
  return rows.map(row => toRecord(vault, row));
};

export const checkRoomForChild = async (writer: Writer): Promise<void> => {
  const children = await childrenSince(writer, { familyId: writer.familyId, since: 0 });
  if (children.length >= MAX_CHILDREN) {
    throw invalid('name', `A family can have at most ${MAX_CHILDREN} children`);
  }
};

export const saveChild = async (
  writer: Writer,
  id: string,
  { caregiverIds, ...fields }: ChildEdit,
): Promise<Child> => {
  const { db, vault, familyId, revision, now, timezone } = writer;
  if (fields.birthDate && fields.birthDate > dateAt(now, timezone)) {
    throw invalid('birthDate', 'A birth date cannot be in the future');
  }

  const content = { revision, sealed: vault.seal(id, fields) };
  await db
    .insertInto('children')
    .values({ id, familyId, ...content })
    .onConflict(conflict => conflict.column('id').doUpdateSet(content))
    .execute();
  if (caregiverIds) await setCaregiversOf(writer, id, caregiverIds);
  await announce(writer, 'child.changed', { childIds: [id] });
  return { id, familyId, ...fields };
};
