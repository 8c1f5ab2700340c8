import type { Writer } from '../database/store.ts';
import { invalid } from '../http/refusal.ts';

export const familyChildIds = async ({ db, familyId }: Writer): Promise<string[]> => {
  const rows = await db
    .selectFrom('children')
    .select('id')
    .where('familyId', '=', familyId)
    .execute();
  return rows.map(row => row.id);
};

export const checkOwnChildren = async (
  writer: Writer,
  childIds: string[],
  field: string,
): Promise<void> => {
  const ownIds = await familyChildIds(writer);
  if (!childIds.every(id => ownIds.includes(id)))
    throw invalid(field, 'Choose a child of this family');
};
