import { DEFAULT_NOTIFICATION_PREFS, remindersAt } from '@twinporch/domain';

import { at, isoAt, NEW_YORK } from './time.ts';

const RIVERAS = [
  { userId: 'alex', role: 'owner', childIds: [] },
  { userId: 'sam', role: 'coparent', childIds: [] },
  { userId: 'rosa', role: 'caregiver', childIds: ['leo'] },
];

/** Sam's task, with a reminder an hour before it is due. */
export const aTaskDue = (time: string, fields = {}) => ({
  id: 'inhaler',
  familyId: 'riveras',
  assigneeId: 'sam',
  childId: null,
  dueAt: isoAt(time),
  reminderOffsetMin: 60,
  status: 'open',
  updatedAt: isoAt('2027-01-01 09:00'),
  ...fields,
});

/** The reminders that these records give Alex, Sam and Rosa at a time. */
export const riveraReminders = (records, time: string) =>
  remindersAt(
    { members: RIVERAS, events: [], tasks: [], medications: [], doses: [], ...records },
    at(time),
    NEW_YORK,
  );

/** Moves the clock to each of the times in turn, and sends what is due then. */
export const deliverAt = async (world, ...times: string[]) => {
  for (const time of times) {
    world.clock.set(at(time));
    await world.deliverReminders();
  }
};

export const subjectsTo = (world, { email }) => world.emailsTo(email).map(({ subject }) => subject);

export const setPrefs = (member, familyId: string, prefs) =>
  member.put(`/families/${familyId}/notification-prefs`, {
    ...DEFAULT_NOTIFICATION_PREFS,
    ...prefs,
  });

export const devicesOf = (world, { id }) =>
  world.server.database.selectFrom('devices').selectAll().where('userId', '=', id).execute();
