import pg from 'pg';

import { addMedication, doseOf } from '../../../tests/support/doses.ts';
import { anEvent } from '../../../tests/support/events.ts';
import { foundFamily, tokenOf } from '../../../tests/support/riveras.ts';
import { listenAs } from '../../../tests/support/socket.ts';
import { isoAt, NEW_YORK } from '../../../tests/support/time.ts';
import { freshEmail, setUpWorld } from '../../../tests/support/world.ts';

const world = setUpWorld();

const queries = jest.spyOn(pg.Client.prototype, 'query');
beforeEach(() => queries.mockClear());

/** Every statement and parameter that the server and its job queue have sent, bytes read as text. */
const sentToPostgres = () =>
  JSON.stringify(queries.mock.calls, (_, value) =>
    value?.type === 'Buffer' ? Buffer.from(value.data).toString() : value,
  );

/** Gives each of these fields a text that starts with "Typed". */
const typed = (...fields: string[]) =>
  Object.fromEntries(fields.map(field => [field, `Typed ${field}`]));

test('nothing that people type reaches PostgreSQL in the clear, through a reminder either', async () => {
  const [alex, sam] = [await world.signIn(), await world.signIn()];
  const { id: familyId } = await alex.create('/families', {
    ...typed('name', 'displayName'),
    timezone: NEW_YORK,
  });
  const invite = await alex.create('/invites', { familyId, role: 'coparent' });
  await sam.create('/invites/accept', { token: tokenOf(invite), ...typed('displayName') });
  await sam.put('/device', { pushToken: 'phone', platform: 'ios' });
  const line = await listenAs(world.server, sam);

  const child = await alex.create('/children', {
    familyId,
    birthDate: '2018-05-12',
    ...typed('name', 'allergies', 'notes'),
  });
  const forChild = { familyId, childIds: [child.id], ...typed('title', 'location', 'notes') };
  const event = await alex.create(
    '/events',
    anEvent('09:30', '10:00', { ...forChild, reminderOffsetsMin: [60] }),
  );
  const task = await alex.create('/tasks', {
    ...forChild,
    assigneeId: sam.id,
    dueAt: isoAt('09:30'),
  });
  await alex.create('/custody-schedules', {
    ...forChild,
    nights: Array(14).fill(sam.id),
    startDate: '2027-01-07',
    transferTime: '09:30',
  });
  const medication = await addMedication(alex, child, {
    doseAmount: 987.654,
    ...typed('name', 'instructions'),
  });
  await alex.create('/doses', doseOf(medication, '08:00', typed('note')));
  await sam.create('/doses', doseOf(medication, '08:05', { queued: true }));
  const edits = [
    await alex.put(`/families/${familyId}`, typed('name')),
    await alex.put(`/families/${familyId}/profile`, {
      colour: '#F52121',
      ...typed('displayName', 'household'),
    }),
    await alex.put(`/children/${child.id}`, child),
    await alex.put(`/events/${event.id}`, event),
    await alex.put(`/tasks/${task.id}`, task),
    await alex.put(`/medications/${medication.id}`, medication),
  ];
  await world.deliverReminders();
  await line.hear('push');

  expect(edits.filter(({ status }) => status >= 300)).toEqual([]);
  expect(sentToPostgres()).toContain(medication.id);
  expect(sentToPostgres().match(/typed \w+|2018-05-12|987\.654/gi)).toBeNull();
});

test('no code, session token or invite token reaches PostgreSQL', async () => {
  const email = freshEmail();
  await world.stranger.create('/auth/code', { email });
  const code = world.codeFor(email);
  const { token } = await world.stranger.create('/auth/verify', { email, code });
  await listenAs(world.server, { token });
  const { familyId, alex } = await foundFamily(world);
  const invite = await alex.create('/invites', { familyId, role: 'coparent' });
  await alex.create('/invites/preview', { token: tokenOf(invite) });

  expect(sentToPostgres()).toContain(email);
  expect(
    sentToPostgres().match(`\\b${code}\\b|${token}|${alex.token}|${tokenOf(invite)}`),
  ).toBeNull();
});
