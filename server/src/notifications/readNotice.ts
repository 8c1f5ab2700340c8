import {
  DEFAULT_NOTIFICATION_PREFS,
  isPossibleDouble,
  isQuietAt,
  reminderBehind,
  reminderText,
  sortedBy,
} from '@twinporch/domain';
import type { Instant, NotificationPrefs, PushMessage, QueuedReminder } from '@twinporch/domain';

import { childrenSince } from '../children/queries.ts';
import type { Reader } from '../database/store.ts';
import { toRecord } from '../database/toRecord.ts';
import { readReminders, type FamilySource } from './agenda.ts';
import type { Delivery } from './deliveries.ts';
import { prefsSince } from './queries.ts';

export type Notice = PushMessage & { familyName: string };

type FamilyReader = Reader & FamilySource;

const NAME_LIST = new Intl.ListFormat('en-US');

const namesOf = async (reader: FamilyReader, childIds: string[]): Promise<string> => {
  const children = await childrenSince(reader, { familyId: reader.familyId, since: 0 });
  const named = children.filter(child => childIds.includes(child.id));
  const eldestFirst = sortedBy(named, child => child.birthDate ?? child.name);
  return NAME_LIST.format(eldestFirst.map(child => child.name));
};

const reminderMessage = async (
  reader: FamilyReader,
  queued: QueuedReminder,
): Promise<PushMessage | null> => {
  const reminder = reminderBehind(queued, await readReminders(reader, [queued.category]));
  if (!reminder) return null;

  const children = await namesOf(reader, reminder.childIds);
  const text = reminderText(reminder, children, reader.now, reader.timezone);
  return { category: reminder.category, text, target: reminder.target };
};

const doubleDoseMessage = async (
  reader: FamilyReader,
  doseId: string,
): Promise<PushMessage | null> => {
  const { db, vault, familyId } = reader;
  const row = await db.selectFrom('doses').selectAll().where('id', '=', doseId).executeTakeFirst();
  if (!row || !isPossibleDouble(toRecord(vault, row))) return null;

  return {
    category: 'medication',
    text: `Possible double dose for ${await namesOf(reader, [row.childId])}`,
    target: { familyId, opens: 'doseHistory', childId: row.childId },
  };
};

const isWanted = (
  delivery: Delivery,
  prefs: NotificationPrefs,
  now: Instant,
  zone: string,
): boolean => {
  const switches =
    'doubleDoseId' in delivery ? { ...prefs.medication, email: true } : prefs[delivery.category];
  return delivery.channel === 'email'
    ? switches.email
    : switches.push && !isQuietAt(prefs, now, zone);
};

/** What a job has to say at this moment, as its reader may see it. Null when that is nothing. */
export const readNotice = async (reader: Reader, delivery: Delivery): Promise<Notice | null> => {
  const { familyId } = delivery;
  const family = await reader.db
    .selectFrom('families')
    .select(['id', 'timezone', 'sealed'])
    .where('id', '=', familyId)
    .executeTakeFirst();
  if (!family) return null;

  const prefs = (await prefsSince(reader, { familyId, since: 0 })) ?? DEFAULT_NOTIFICATION_PREFS;
  if (!isWanted(delivery, prefs, reader.now, family.timezone)) return null;

  const inFamily = { ...reader, familyId, timezone: family.timezone };
  const message =
    'doubleDoseId' in delivery
      ? await doubleDoseMessage(inFamily, delivery.doubleDoseId)
      : await reminderMessage(inFamily, delivery);
  return message && { ...message, familyName: reader.vault.open(family).name };
};
