import {
  agendaBoundsAt,
  REMINDER_CATEGORIES,
  REMINDER_HORIZON,
  remindersAt,
  toIso,
} from '@twinporch/domain';
import type { Agenda, Reminder, ReminderCategory, Task } from '@twinporch/domain';
import { sql } from 'kysely';

import type { Reader } from '../database/store.ts';
import { toRecord } from '../database/toRecord.ts';
import { eventsDuring } from '../events/queries.ts';
import { toMedication } from '../medications/queries.ts';

/** A transaction, with or without someone's policies, and the family to read in it. */
export type FamilySource = Pick<Reader, 'db' | 'vault' | 'now'> & {
  familyId: string;
  timezone: string;
};

type Dosing = Pick<Agenda, 'medications' | 'doses'>;

const NO_DOSING: Dosing = { medications: [], doses: [] };

const readMembers = ({ db, familyId }: FamilySource): Promise<Agenda['members']> => {
  const childIds = sql<string[]>`array(
    select child_id from caregiver_children
    where family_id = memberships.family_id and user_id = memberships.user_id
  )`;
  return db
    .selectFrom('memberships')
    .select(['userId', 'role', childIds.as('childIds')])
    .where('familyId', '=', familyId)
    .execute();
};

const readTasks = async ({ db, vault, familyId, now }: FamilySource): Promise<Task[]> => {
  const remindsAt = sql`due_at - make_interval(mins => reminder_offset_min)`;
  const rows = await db
    .selectFrom('tasks')
    .selectAll()
    .where('familyId', '=', familyId)
    .where('status', '=', 'open')
    .where('dueAt', '>=', toIso(agendaBoundsAt(now).tasksFrom))
    .where(remindsAt, '<', toIso(now + REMINDER_HORIZON))
    .execute();
  return rows.map(row => toRecord(vault, row));
};

const readDosing = async ({ db, vault, familyId, now }: FamilySource): Promise<Dosing> => {
  const medications = await db
    .selectFrom('medications')
    .selectAll()
    .where('familyId', '=', familyId)
    .where('active', '=', true)
    .execute();
  if (medications.length === 0) return NO_DOSING;

  const medicationIds = medications.map(({ id }) => id);
  const doses = await db
    .selectFrom('doses')
    .selectAll()
    .where('medicationId', 'in', medicationIds)
    .where('givenAt', '>=', toIso(agendaBoundsAt(now).dosesFrom))
    .execute();
  return {
    medications: medications.map(row => toMedication(vault, row)),
    doses: doses.map(row => toRecord(vault, row)),
  };
};

/** Reads no more than what these categories need of the days around now. */
export const readReminders = async (
  source: FamilySource,
  categories: readonly ReminderCategory[] = REMINDER_CATEGORIES,
): Promise<Reminder[]> => {
  const { familyId, now, timezone } = source;
  const needsEvents = categories.includes('custody') || categories.includes('event');
  const agenda = {
    members: await readMembers(source),
    events: needsEvents ? await eventsDuring(source, familyId, agendaBoundsAt(now).events) : [],
    tasks: categories.includes('task') ? await readTasks(source) : [],
    ...(categories.includes('medication') ? await readDosing(source) : NO_DOSING),
  };
  return remindersAt(agenda, now, timezone);
};
