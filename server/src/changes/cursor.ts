import { sql, type RawBuilder } from 'kysely';

/** Asks for a family's rows with a revision after `since`. Zero asks for everything. */
export type Cursor = { familyId: string; since: number };

export const changedAfter = ({ familyId, since }: Cursor): RawBuilder<boolean> =>
  sql`family_id = ${familyId} and revision > ${since}`;
