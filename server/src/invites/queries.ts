import type { Invite } from '@twinporch/domain';

import { changedAfter, type Cursor } from '../changes/cursor.ts';
import type { Reader } from '../database/store.ts';

export const invitesSince = ({ db }: Reader, cursor: Cursor): Promise<Invite[]> =>
  db
    .selectFrom('invites')
    .select(['id', 'familyId', 'role', 'childIds', 'createdBy', 'expiresAt', 'status'])
    .where(changedAfter(cursor))
    .execute();
