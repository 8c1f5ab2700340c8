import { DEFAULT_NOTIFICATION_PREFS, toIso } from '@twinporch/domain';

import { addMedication, doseOf } from './doses.ts';
import { anEvent } from './events.ts';
import { gatherRiveras, tokenOf, TRIAL_END } from './riveras.ts';
import { addTask } from './tasks.ts';
import { isoAt, NEW_YORK, TODAY } from './time.ts';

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
export const STATUSES = [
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

export const ROUTES = [...PUBLIC_ROUTES, ...STATUSES.map(([route]) => route)];

export const furnishFamily = async world => {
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
      anEvent('2026-12-31 15:00', '2026-12-31 16:00', {
        familyId,
        childIds: [leo.id],
        rrule: 'FREQ=WEEKLY',
      }),
    ),
    task: await addTask(family, { childId: leo.id, assigneeId: rosa.id }),
    invite: await alex.create('/invites', { familyId, role: 'caregiver' }),
  };
};

const bodyFor = (route, { familyId, sam, rosa, leo, event, task, medication, invite }) => {
  const childIds = [leo.id];
  const answer = { token: tokenOf(invite), displayName: 'Jo' };
  const child = { ...leo, caregiverIds: [rosa.id] };
  const bodies = {
    'POST /auth/code': { email: 'jo@example.com' },
    'POST /auth/verify': { email: 'jo@example.com', code: '123456' },
    'PUT /device': { pushToken: 'phone', platform: 'ios' },
    'POST /families': {
      name: 'Okafors',
      displayName: 'Jo',
      timezone: NEW_YORK,
      clientId: 'okafors',
    },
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
    'POST /children': child,
    'PUT /children/:id': child,
    'POST /events': event,
    'PUT /events/:id': event,
    'POST /custody-schedules': {
      familyId,
      childIds,
      nights: Array(14).fill(sam.id),
      startDate: '2027-01-11',
      transferTime: '17:00',
      location: 'School gate',
    },
    'POST /tasks': task,
    'PUT /tasks/:id': task,
    'PUT /tasks/:id/status': {
      status: 'done',
      clientId: 'tick',
      changedAt: toIso(TRIAL_END),
      seenCompletedBy: null,
    },
    'POST /medications': medication,
    'PUT /medications/:id': medication,
    'PUT /medications/:id/active': { active: false },
    'POST /doses': doseOf(medication, '08:05', {
      medicationName: medication.name,
      unit: 'mg',
      note: 'With food',
      confirmedDoseIds: [],
      queued: false,
    }),
  };
  return bodies[route];
};

const queryFor = (route, { medication, dose }) => {
  const reach = { scope: 'following', date: TODAY };
  const queries = {
    'GET /families/:id/changes': { since: 1 },
    'GET /children/:id/doses': {
      medicationId: medication.id,
      beforeAt: isoAt('09:00'),
      beforeId: dose.id,
    },
    'PUT /events/:id': reach,
    'DELETE /events/:id': reach,
  };
  return queries[route];
};

/** A well-formed request to the route, about a furnished family, with its optional fields too. */
export const requestTo = (route: string, family) => {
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
  const path = pattern
    .replace(':id', ids[pattern.split('/')[1]])
    .replace(':userId', nanny.id)
    .replace(':token', tokenOf(invite));
  return { method, path, query: queryFor(route, family), body: bodyFor(route, family) };
};

export const send = (caller, { method, path, query, body }) =>
  caller[method.toLowerCase()](`${path}?${new URLSearchParams(query)}`, body);
