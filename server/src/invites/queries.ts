import { toIso, type Invite } from '@twinporch/domain';

import { changedAfter, type Cursor } from '../changes/cursor.ts';
import type { Reader } from '../database/store.ts';

/** A full load carries the pending invites alone. */
export const invitesSince = ({ db, now }: Reader, cursor: Cursor): Promise<Invite[]> =>
  db
    .selectFrom('invites')
    .select(['id', 'familyId', 'role', 'childIds', 'createdBy', 'expiresAt', 'status'])
    .where(changedAfter(cursor))
    .$if(cursor.since === 0, query =>
      query.where('status', '=', 'pending').where('expiresAt', '>', toIso(now)),
    )
    .execute();
