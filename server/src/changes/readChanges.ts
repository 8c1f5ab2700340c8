import { toIso, type Changes } from '@twinporch/domain';

import { childrenSince } from '../children/queries.ts';
import type { Reader } from '../database/store.ts';
import { dosesSince, recentDosesFrom } from '../doses/queries.ts';
import { eventsSince } from '../events/queries.ts';
import { readFamily } from '../families/queries.ts';
import { invitesSince } from '../invites/queries.ts';
import { medicationsSince } from '../medications/queries.ts';
import { peopleSince } from '../members/queries.ts';
import { prefsSince } from '../notifications/queries.ts';
import { tasksSince } from '../tasks/queries.ts';
import type { Cursor } from './cursor.ts';
import { deletionsSince } from './deletions.ts';

export const readChanges = async (reader: Reader, asked: Cursor): Promise<Changes> => {
  const { family, revision, accessRevision } = await readFamily(reader, asked.familyId);
  // A phone is ahead of the family only when the database was restored from a backup.
  const reset = asked.since < accessRevision || asked.since > revision;
  const cursor = reset ? { ...asked, since: 0 } : asked;

  const events = await eventsSince(reader, cursor);
  const tasks = await tasksSince(reader, cursor);
  const stillVisible = new Set([...events, ...tasks].map(record => record.id));
  const deletions = reset ? [] : await deletionsSince(reader, cursor);

  return {
    revision,
    readAt: toIso(reader.now),
    reset,
    family,
    ...(await peopleSince(reader, cursor)),
    invites: await invitesSince(reader, cursor),
    children: await childrenSince(reader, cursor),
    events,
    tasks,
    medications: await medicationsSince(reader, cursor),
    doses: await dosesSince(reader, cursor),
    dosesFrom: recentDosesFrom(reader.now),
    notificationPrefs: await prefsSince(reader, cursor),
    deletions: deletions.filter(({ id }) => !stillVisible.has(id)),
  };
};
