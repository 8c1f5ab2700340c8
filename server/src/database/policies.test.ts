import { sql } from 'kysely';

import { addMedication, doseOf } from '../../../tests/support/doses.ts';
import { anEvent } from '../../../tests/support/events.ts';
import { gatherRiveras } from '../../../tests/support/riveras.ts';
import { addTask } from '../../../tests/support/tasks.ts';
import { setUpWorld } from '../../../tests/support/world.ts';

const world = setUpWorld();

const INSUFFICIENT_PRIVILEGE = '42501';
const OWN_FAMILY = '(select id from families)';

let people;
beforeAll(async () => {
  const family = await gatherRiveras(world);
  const { familyId, alex, sam, rosa, mia, leo } = family;
  for (const child of [mia, leo]) {
    await alex.create('/events', anEvent('15:00', '16:00', { familyId, childIds: [child.id] }));
    await alex.create('/doses', doseOf(await addMedication(alex, child), '08:05'));
  }
  await addTask(family, { childId: leo.id });
  await addTask(family, { childId: leo.id, assigneeId: rosa.id });
  people = { owner: alex, 'co-parent': sam, caregiver: rosa, outsider: await world.signIn() };
});

/** Runs plain SQL under the app's role, and gives the number of rows reached or 'refused'. */
const attempt = async (who: string, statement: string) => {
  const db = await world.server.database.startTransaction().execute();
  try {
    await sql`set local role twinporch_member`.execute(db);
    await sql`select set_config('app.user_id', ${people[who].id}, true)`.execute(db);
    const { rows, numAffectedRows } = await sql.raw(statement).execute(db);
    return Number(numAffectedRows ?? rows.length);
  } catch (error) {
    if (error.code === INSUFFICIENT_PRIVILEGE) return 'refused';
    throw error;
  } finally {
    await db.rollback().execute();
  }
};

test.each([
  ['families', 1, 1],
  ['profiles', 3, 3],
  ['memberships', 3, 3],
  ['users', 3, 0],
  ['invites', 2, 0],
  ['children', 2, 1],
  ['caregiver_children', 1, 1],
  ['events', 2, 1],
  ['event_children', 2, 1],
  ['tasks', 2, 1],
  ['medications', 2, 1],
  ['doses', 2, 1],
])(
  'of %s a parent reads %i, a caregiver %i and an outsider none',
  async (table, byParent, byCaregiver) => {
    const read = who => attempt(who, `select * from ${table}`);

    expect(await read('co-parent')).toBe(byParent);
    expect(await read('caregiver')).toBe(byCaregiver);
    expect(await read('outsider')).toBe(0);
  },
);

test.each([
  ['owner', 'select * from sessions'],
  ['owner', 'select * from sign_in_codes'],
  ['owner', "update families set entitlement = 'active'"],
  ['owner', "update families set trial_ends_at = 'infinity'"],
  ['owner', "update memberships set role = 'owner'"],
  ['owner', "update invites set status = 'pending'"],
  ['owner', 'delete from doses'],
  ['owner', 'delete from medications'],
  ['co-parent', `select app.transfer_ownership(${OWN_FAMILY}, app.user_id())`],
  ['co-parent', 'insert into memberships (family_id) select id from families'],
  ['caregiver', 'insert into caregiver_children select * from caregiver_children'],
  ['caregiver', 'insert into events (id, family_id) select id, family_id from events'],
  ['caregiver', "update tasks set due_at = 'infinity'"],
  [
    'caregiver',
    `select app.settle_access(${OWN_FAMILY}, array(select user_id from memberships), now())`,
  ],
])('the %s is refused: %s', async (who, statement) => {
  expect(await attempt(who, statement)).toBe('refused');
});

test.each([
  ['owner', "delete from memberships where role = 'owner'"],
  ['co-parent', "update memberships set role = 'owner' where user_id = app.user_id()"],
  ['co-parent', 'delete from memberships where user_id <> app.user_id()'],
  ['co-parent', "update profiles set sealed = '' where user_id <> app.user_id()"],
  ['co-parent', "update invites set status = 'revoked'"],
  ['co-parent', 'delete from families'],
  ['caregiver', "update memberships set role = 'coparent'"],
  ['caregiver', "update families set sealed = ''"],
  ['caregiver', "update children set sealed = ''"],
  ['caregiver', 'update medications set active = false'],
  ['caregiver', 'delete from events'],
  ['caregiver', 'delete from tasks'],
  ['outsider', 'delete from children'],
])('the %s reaches no row: %s', async (who, statement) => {
  expect(await attempt(who, statement)).toBe(0);
});

test("every table that the app's role may touch has row-level security", async () => {
  const { rows } = await sql`
    select relname from pg_class
    where relkind = 'r' and relnamespace = 'public'::regnamespace and not relrowsecurity
      and has_any_column_privilege('twinporch_member', oid, 'select, insert, update')
  `.execute(world.server.database);

  expect(rows).toEqual([]);
});
