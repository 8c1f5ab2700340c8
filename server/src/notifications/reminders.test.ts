import { HOUR, MINUTE, toIso } from '@twinporch/domain';

import { createRecordingPush } from '../../../dev/standIns/recordingPush.ts';
import { addMedication, doseOf } from '../../../tests/support/doses.ts';
import { aBlock, anEvent } from '../../../tests/support/events.ts';
import { deliverAt, setPrefs, subjectsTo } from '../../../tests/support/reminders.ts';
import { gatherRiveras } from '../../../tests/support/riveras.ts';
import { addTask } from '../../../tests/support/tasks.ts';
import { at, isoAt } from '../../../tests/support/time.ts';
import { setUpWorld } from '../../../tests/support/world.ts';

const push = createRecordingPush();
const world = setUpWorld({ createPush: () => push });

let family, familyId, alex, sam, rosa, mia, leo;
beforeEach(async () => {
  family = await gatherRiveras(world);
  ({ familyId, alex, sam, rosa, mia, leo } = family);
});
// Else each test would send the daily reminders of all the families before it.
afterEach(() => world.server.database.deleteFrom('reminderLooks').execute());

const pushesTo = ({ id }) =>
  push.sent.filter(({ userId }) => userId === id).map(({ text }) => text);

const addEvent = (event, children = [mia]) =>
  alex.create('/events', { ...event, familyId, childIds: children.map(({ id }) => id) });

const practice = (fields = {}) =>
  anEvent('15:30', '16:30', { reminderOffsetsMin: [30], ...fields });

describe('who hears what', () => {
  test('a transfer reminds the parents an hour before, by push and by email', async () => {
    await addEvent(aBlock(sam.id, '17:00', '2027-01-09 17:00'), [mia, leo]);

    await deliverAt(world, '15:59');
    expect(subjectsTo(world, alex)).toEqual([]);

    await deliverAt(world, '16:00');
    expect(subjectsTo(world, alex)).toEqual(['Custody transfer for Mia and Leo at 17:00']);
    expect(pushesTo(sam)).toEqual(['Custody transfer for Mia and Leo at 17:00']);
    expect(subjectsTo(world, rosa)).toEqual([]);
  });

  test('a caregiver hears only of the children in their care', async () => {
    await addEvent(practice(), [mia, leo]);
    await addMedication(alex, mia, { times: ['15:00'] });

    await deliverAt(world, '15:00');

    expect(subjectsTo(world, rosa)).toEqual(['Event for Leo at 15:30']);
  });

  test("no reminder holds a medication's name, a title or a note", async () => {
    await addMedication(alex, mia, { times: ['15:00'], instructions: 'For the ear infection' });
    await addEvent(practice({ title: 'Therapy', location: 'Elm Clinic', notes: 'Anxiety' }));
    await addTask(family, { dueAt: isoAt('16:00'), notes: 'Asthma' });
    await addEvent(aBlock(sam.id, '16:00', '20:00', { title: 'After surgery' }));

    await deliverAt(world, '15:00');

    expect(pushesTo(sam).sort()).toEqual([
      'A task is due at 16:00',
      'Custody transfer for Mia at 16:00',
      'Event for Mia at 15:30',
      'Medication due for Mia',
    ]);
    expect(world.emailsTo(sam.email)).toHaveLength(4);
    expect(JSON.stringify(world.emailsTo(sam.email))).not.toMatch(
      /amoxicillin|infection|therapy|clinic|anxiety|inhaler|asthma|surgery/i,
    );
  });

  test("a child's name stays text in the email", async () => {
    await alex.put(`/children/${mia.id}`, { name: '<b>Mia</b>' });
    await addMedication(alex, mia, { times: ['15:00'] });

    await deliverAt(world, '15:00');

    expect(world.emailsTo(sam.email)[0].html).toContain(
      'Medication due for &lt;b&gt;Mia&lt;/b&gt;',
    );
  });

  test('a removed member gets nothing', async () => {
    await addMedication(alex, leo, { times: ['15:00'] });
    await addTask(family, { assigneeId: rosa.id, dueAt: isoAt('16:00') });
    await alex.delete(`/families/${familyId}/members/${rosa.id}`);

    await deliverAt(world, '15:00');

    expect(subjectsTo(world, sam)).toEqual(['Medication due for Leo']);
    expect([...subjectsTo(world, rosa), ...pushesTo(rosa)]).toEqual([]);
  });

  test('medication reminders go on after the trial', async () => {
    await addMedication(alex, mia);

    await deliverAt(world, '2027-02-20 08:00');

    expect(subjectsTo(world, sam)).toEqual(['Medication due for Mia']);
  });
});

describe('settings', () => {
  test('quiet hours across midnight stop push and not email', async () => {
    await setPrefs(sam, familyId, { quietStart: '21:00', quietEnd: '07:00' });
    await addMedication(alex, mia, { times: ['02:00', '07:00', '23:00'] });

    await deliverAt(world, '23:00', '2027-01-08 02:00');
    expect(subjectsTo(world, sam)).toHaveLength(2);
    expect(pushesTo(sam)).toEqual([]);

    await deliverAt(world, '2027-01-08 07:00');
    expect(pushesTo(sam)).toEqual(['Medication due for Mia']);
  });

  test('a switch stops one channel of one category', async () => {
    await setPrefs(sam, familyId, {
      medication: { push: false, email: true },
      task: { push: true, email: false },
    });
    await addMedication(alex, mia, { times: ['15:00'] });
    await addTask(family, { dueAt: isoAt('16:00') });

    await deliverAt(world, '15:00');

    expect(subjectsTo(world, sam)).toEqual(['Medication due for Mia']);
    expect(pushesTo(sam)).toEqual(['A task is due at 16:00']);
  });
});

describe('after a write', () => {
  test('a dose moved from 16:00 to 18:00 at 15:00 reminds at 18:00 alone', async () => {
    const medication = await addMedication(alex, mia, { times: ['16:00'] });
    await deliverAt(world, '15:00');
    await alex.put(`/medications/${medication.id}`, { ...medication, times: ['18:00'] });

    await deliverAt(world, '15:00', '16:00', '17:59');
    expect(subjectsTo(world, sam)).toEqual([]);

    await deliverAt(world, '18:00');
    expect(subjectsTo(world, sam)).toEqual(['Medication due for Mia']);
  });

  test('a swap moves the transfer reminder', async () => {
    await addEvent(aBlock(alex.id, '2027-01-04 17:00', '17:00'));
    await addEvent(aBlock(sam.id, '17:00', '2027-01-11 17:00'));
    await deliverAt(world, '09:00');
    await addEvent(aBlock(sam.id, '13:00', '17:00', { isSwap: true }));

    await deliverAt(world, '12:00', '16:00');

    expect(subjectsTo(world, sam)).toEqual(['Custody transfer for Mia at 13:00']);
  });

  test('a dose given early, a completed task and a deleted event remind nobody', async () => {
    const medication = await addMedication(alex, leo, { times: ['15:00'] });
    const task = await addTask(family, { dueAt: isoAt('16:00') });
    const event = await addEvent(practice());
    await deliverAt(world, '14:45');
    await rosa.create('/doses', doseOf(medication, '14:45'));
    await sam.put(`/tasks/${task.id}/status`, { status: 'done' });
    await alex.delete(`/events/${event.id}`);

    await deliverAt(world, '15:00');

    expect(subjectsTo(world, sam)).toEqual([]);
  });

  test('renaming one occurrence does not repeat its reminder', async () => {
    const event = await addEvent(practice({ rrule: 'FREQ=WEEKLY' }));
    await deliverAt(world, '15:00');
    const renamed = await alex.put(`/events/${event.id}?scope=this&date=2027-01-07`, {
      ...event,
      title: 'Match',
    });

    await deliverAt(world, '15:05');

    expect(renamed.status).toBe(200);
    expect(subjectsTo(world, sam)).toEqual(['Event for Mia at 15:30']);
  });

  test('a task added inside its own offset reminds at once', async () => {
    await deliverAt(world, '09:00');
    await addTask(family, { dueAt: isoAt('09:20') });

    await deliverAt(world, '09:00');

    expect(subjectsTo(world, sam)).toEqual(['A task is due at 09:20']);
  });
});

describe('as time passes', () => {
  test('an offset of 0 goes out though the sweep comes a moment late', async () => {
    await addTask(family, { dueAt: isoAt('15:30'), reminderOffsetMin: 0 });
    await addEvent(aBlock(sam.id, '15:30', '20:00', { reminderOffsetsMin: [0] }));

    await deliverAt(world, '15:29', '15:31');

    expect(subjectsTo(world, sam).sort()).toEqual([
      'A task is due at 15:30',
      'Custody transfer for Mia at 15:30',
    ]);
  });

  test('a block that follows one of the same parent never reads as a transfer', async () => {
    await addEvent(aBlock(sam.id, '08:00', '15:30'));
    await addEvent(aBlock(sam.id, '15:30', '20:00', { reminderOffsetsMin: [0] }));

    await deliverAt(world, '15:34');

    expect(subjectsTo(world, sam)).toEqual([]);
  });

  test('a task reminds four weeks ahead', async () => {
    await addTask(family, { dueAt: isoAt('2027-02-06 12:00'), reminderOffsetMin: 40_320 });

    await deliverAt(world, '09:00', '2027-01-09 12:00');

    expect(subjectsTo(world, sam)).toEqual(['A task is due at 12:00 on Saturday, Feb 6']);
  });

  test('after downtime, what has not passed goes out once', async () => {
    await addEvent(practice({ reminderOffsetsMin: [120, 30] }));
    await addMedication(alex, mia, { times: ['11:00', '14:00'] });
    await addTask(family, { dueAt: isoAt('15:00') });

    await deliverAt(world, '09:00', '15:20', '15:21');

    expect(subjectsTo(world, sam).sort()).toEqual([
      'Event for Mia at 15:30',
      'Medication due for Mia',
    ]);
  });

  test.each([
    ['2027-03-14', ['2027-03-14T06:30:00.000Z', '2027-03-14T07:30:00.000Z']],
    ['2027-11-07', ['2027-11-07T05:30:00.000Z', '2027-11-07T07:30:00.000Z']],
  ])('doses at 01:30 and 02:30 remind once each on %s in New York', async (date, expected) => {
    await addMedication(alex, mia, { times: ['01:30', '02:30'] });
    const start = at(`${date} 01:00`);
    const sentAt = [];

    for (let now = start; now <= start + 4 * HOUR; now += 30 * MINUTE) {
      world.clock.set(now);
      await world.deliverReminders();
      sentAt.push(
        ...subjectsTo(world, sam)
          .slice(sentAt.length)
          .map(() => toIso(now)),
      );
    }

    expect(sentAt).toEqual(expected);
  });
});
