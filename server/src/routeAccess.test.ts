import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import { DEFAULT_NOTIFICATION_PREFS } from '@twinporch/domain';

import { addMedication, doseOf } from '../../tests/support/doses.ts';
import { anEvent } from '../../tests/support/events.ts';
import { gatherRiveras, tokenOf, TRIAL_END } from '../../tests/support/riveras.ts';
import { addTask } from '../../tests/support/tasks.ts';
import { at, NEW_YORK } from '../../tests/support/time.ts';
import { setUpWorld } from '../../tests/support/world.ts';

const servedRoutes = [];
const listRoutes = ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD') servedRoutes.push(`${method} ${url}`);
  });
subscribe('fastify.initialization', listRoutes);
afterAll(() => unsubscribe('fastify.initialization', listRoutes));

const world = setUpWorld();

/** These take no bearer token. `/live` asks for one in its first message. */
const PUBLIC_ROUTES = [
  'GET /health',
  'GET /invite/:token',
  'GET /live',
  'POST /auth/code',
  'POST /auth/verify',
];

// The records are Leo's, whom the caregiver may see. Alex made them, and the task is the caregiver's.
// prettier-ignore
const STATUSES = [
  // route                                        owner  co-parent  caregiver  not a member  owner after the trial
  ['GET /me',                                     200,   200,       200,       200,          200],
  ['DELETE /me',                                  409,   204,       204,       204,          409],
  ['POST /auth/sign-out',                         204,   204,       204,       204,          204],
  ['PUT /device',                                 204,   204,       204,       204,          204],
  ['DELETE /device',                              204,   204,       204,       204,          204],
  ['POST /families',                              201,   201,       201,       201,          201],
  ['PUT /families/:id',                           200,   200,       403,       403,          402],
  ['DELETE /families/:id',                        204,   403,       403,       403,          204],
  ['GET /families/:id/changes',                   200,   200,       200,       403,          200],
  ['PUT /families/:id/profile',                   204,   204,       204,       403,          402],
  ['PUT /families/:id/notification-prefs',        200,   200,       200,       403,          200],
  ['PUT /families/:id/owner',                     204,   403,       403,       403,          204],
  ['PUT /families/:id/subscription',              200,   403,       403,       403,          200],
  ['PUT /families/:id/members/:userId/role',      204,   403,       403,       403,          402],
  ['PUT /families/:id/members/:userId/children',  204,   204,       403,       403,          402],
  ['DELETE /families/:id/members/:userId',        204,   403,       403,       403,          204],
  ['POST /invites',                               201,   201,       403,       403,          402],
  ['DELETE /invites/:id',                         204,   403,       404,       404,          204],
  ['POST /invites/preview',                       200,   200,       200,       200,          410],
  ['POST /invites/accept',                        200,   200,       200,       200,          410],
  ['POST /invites/decline',                       204,   204,       204,       204,          410],
  ['POST /children',                              201,   201,       403,       403,          402],
  ['PUT /children/:id',                           200,   200,       403,       404,          402],
  ['DELETE /children/:id',                        204,   204,       403,       404,          402],
  ['GET /children/:id/doses',                     200,   200,       200,       404,          200],
  ['POST /events',                                201,   201,       403,       403,          402],
  ['PUT /events/:id',                             200,   200,       403,       404,          402],
  ['DELETE /events/:id',                          204,   204,       403,       404,          402],
  ['POST /custody-schedules',                     201,   201,       403,       403,          402],
  ['POST /tasks',                                 201,   201,       403,       403,          402],
  ['PUT /tasks/:id',                              200,   200,       403,       404,          402],
  ['DELETE /tasks/:id',                           204,   204,       403,       404,          402],
  ['PUT /tasks/:id/status',                       200,   200,       200,       404,          402],
  ['POST /medications',                           201,   201,       403,       403,          402],
  ['PUT /medications/:id',                        200,   200,       403,       404,          402],
  ['PUT /medications/:id/active',                 200,   200,       403,       404,          200],
  ['POST /doses',                                 201,   201,       201,       404,          201],
  ['POST /doses/:id/error',                       200,   200,       403,       404,          200],
];

const furnishFamily = async () => {
  const family = await gatherRiveras(world);
  const { familyId, alex, rosa, leo, welcome } = family;
  const medication = await addMedication(alex, leo);
  return {
    ...family,
    medication,
    nanny: await welcome('Nanny', 'caregiver'),
    dose: await alex.create('/doses', doseOf(medication, '01:00')),
    event: await alex.create(
      '/events',
      anEvent('15:00', '16:00', { familyId, childIds: [leo.id] }),
    ),
    task: await addTask(family, { childId: leo.id, assigneeId: rosa.id }),
    invite: await alex.create('/invites', { familyId, role: 'caregiver' }),
  };
};

const bodyFor = (route, { familyId, sam, leo, event, task, medication, invite }) => {
  const childIds = [leo.id];
  const answer = { token: tokenOf(invite), displayName: 'Jo' };
  const bodies = {
    'PUT /device': { pushToken: 'phone', platform: 'ios' },
    'POST /families': { name: 'Okafors', displayName: 'Jo', timezone: NEW_YORK },
    'PUT /families/:id': { name: 'Riveras' },
    'PUT /families/:id/profile': { displayName: 'Jo', colour: '#F52121', household: 'Elm Street' },
    'PUT /families/:id/notification-prefs': DEFAULT_NOTIFICATION_PREFS,
    'PUT /families/:id/owner': { userId: sam.id },
    'PUT /families/:id/subscription': { receipt: 'active' },
    'PUT /families/:id/members/:userId/role': { role: 'caregiver', childIds },
    'PUT /families/:id/members/:userId/children': { childIds },
    'POST /invites': { familyId, role: 'caregiver', childIds },
    'POST /invites/preview': answer,
    'POST /invites/accept': answer,
    'POST /invites/decline': answer,
    'POST /children': leo,
    'PUT /children/:id': leo,
    'POST /events': event,
    'PUT /events/:id': event,
    'POST /custody-schedules': {
      familyId,
      childIds,
      nights: Array(14).fill(sam.id),
      startDate: '2027-01-11',
      transferTime: '17:00',
    },
    'POST /tasks': task,
    'PUT /tasks/:id': task,
    'PUT /tasks/:id/status': { status: 'done' },
    'POST /medications': medication,
    'PUT /medications/:id': medication,
    'PUT /medications/:id/active': { active: false },
    'POST /doses': doseOf(medication, '08:05'),
  };
  return bodies[route];
};

const statusOf = async (caller, route, family, fields = {}) => {
  const { familyId, nanny, leo, event, task, medication, dose, invite } = family;
  const ids = {
    families: familyId,
    children: leo.id,
    events: event.id,
    tasks: task.id,
    medications: medication.id,
    doses: dose.id,
    invites: invite.id,
  };
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(':id', ids[pattern.split('/')[1]]).replace(':userId', nanny.id);
  const body = bodyFor(route, family);
  return (await caller[method.toLowerCase()](path, body && { ...body, ...fields })).status;
};

const removedMemberOf = async ({ familyId, alex, welcome }) => {
  const kim = await welcome('Kim', 'coparent');
  await alex.delete(`/families/${familyId}/members/${kim.id}`);
  return kim;
};

const ownerAfterTrialOf = ({ alex }) => {
  world.clock.set(TRIAL_END);
  return alex;
};

const CALLERS = {
  noSession: () => world.stranger,
  outsider: () => world.signIn(),
  removed: removedMemberOf,
  caregiver: ({ rosa }) => rosa,
  coparent: ({ sam }) => sam,
  owner: ({ alex }) => alex,
  afterTrial: ownerAfterTrialOf,
};

const statusesOf = async route => {
  const statuses = {};
  let family = null;
  for (const [name, callerIn] of Object.entries(CALLERS)) {
    family ??= await furnishFamily();
    statuses[name] = await statusOf(await callerIn(family), route, family);
    const mayHaveChanged = statuses[name] < 300 && !route.startsWith('GET');
    if (mayHaveChanged) family = null;
  }
  return statuses;
};

test('the table has every route that the server has', () => {
  const listed = [...PUBLIC_ROUTES, ...STATUSES.map(([route]) => route)];

  expect(listed.sort()).toEqual(servedRoutes.sort());
});

test.each(STATUSES)(
  '%s answers each caller as the table says',
  async (route, owner, coparent, caregiver, notAMember, afterTrial) => {
    expect(await statusesOf(route)).toEqual({
      noSession: 401,
      outsider: notAMember,
      removed: notAMember,
      caregiver,
      coparent,
      owner,
      afterTrial,
    });
  },
);

describe('a parent of two families cannot mix their ids', () => {
  let ours;
  let theirs;
  beforeAll(async () => {
    world.clock.set(at('09:00'));
    [ours, theirs] = [await furnishFamily(), await gatherRiveras(world)];
    const invite = await theirs.alex.create('/invites', {
      familyId: theirs.familyId,
      role: 'coparent',
    });
    await ours.alex.create('/invites/accept', { token: tokenOf(invite), displayName: 'Alex' });
  });

  const withForeign = field =>
    ({
      assigneeId: { assigneeId: theirs.sam.id },
      caregiverIds: { caregiverIds: [theirs.rosa.id] },
      childId: { childId: theirs.leo.id },
      childIds: { childIds: [theirs.leo.id] },
      custodyParentId: { type: 'custody', custodyParentId: theirs.sam.id },
      nights: { nights: Array(14).fill(theirs.sam.id) },
      userId: { userId: theirs.sam.id },
    })[field];

  test.each([
    ['POST /children', 'caregiverIds'],
    ['PUT /children/:id', 'caregiverIds'],
    ['POST /invites', 'childIds'],
    ['PUT /families/:id/owner', 'userId'],
    ['PUT /families/:id/members/:userId/role', 'childIds'],
    ['PUT /families/:id/members/:userId/children', 'childIds'],
    ['POST /events', 'childIds'],
    ['POST /events', 'custodyParentId'],
    ['PUT /events/:id', 'childIds'],
    ['PUT /events/:id', 'custodyParentId'],
    ['POST /custody-schedules', 'childIds'],
    ['POST /custody-schedules', 'nights'],
    ['POST /tasks', 'assigneeId'],
    ['POST /tasks', 'childId'],
    ['PUT /tasks/:id', 'assigneeId'],
    ['PUT /tasks/:id', 'childId'],
    ['POST /medications', 'childId'],
  ])('in %s, by %s', async (route, field) => {
    expect(await statusOf(ours.alex, route, ours, withForeign(field))).toBe(400);
  });

  test.each([
    'PUT /families/:id/members/:userId/role',
    'PUT /families/:id/members/:userId/children',
    'DELETE /families/:id/members/:userId',
  ])('in the path of %s', async route => {
    expect(await statusOf(ours.alex, route, { ...ours, nanny: theirs.rosa })).toBe(404);
  });
});
