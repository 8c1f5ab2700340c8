import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import { gatherRiveras, tokenOf, TRIAL_END } from '../../tests/support/riveras.ts';
import { furnishFamily, requestTo, ROUTES, send, STATUSES } from '../../tests/support/routes.ts';
import { at } from '../../tests/support/time.ts';
import { setUpWorld } from '../../tests/support/world.ts';

const servedRoutes = [];
const listRoutes = ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD') servedRoutes.push(`${method} ${url}`);
  });
subscribe('fastify.initialization', listRoutes);
afterAll(() => unsubscribe('fastify.initialization', listRoutes));

const world = setUpWorld();

const statusOf = async (caller, route, family, fields = {}) => {
  const { body, ...request } = requestTo(route, family);
  return (await send(caller, { ...request, body: body && { ...body, ...fields } })).status;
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
    family ??= await furnishFamily(world);
    statuses[name] = await statusOf(await callerIn(family), route, family);
    const mayHaveChanged = statuses[name] < 300 && !route.startsWith('GET');
    if (mayHaveChanged) family = null;
  }
  return statuses;
};

test('the table has every route that the server has', () => {
  expect([...ROUTES].sort()).toEqual(servedRoutes.sort());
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
    [ours, theirs] = [await furnishFamily(world), await gatherRiveras(world)];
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
