import { gatherRiveras } from '../../../tests/support/riveras.ts';
import { addTask } from '../../../tests/support/tasks.ts';
import { at, isoAt } from '../../../tests/support/time.ts';
import { setUpWorld } from '../../../tests/support/world.ts';

const world = setUpWorld();

let family;
let rosasTask;
beforeEach(async () => {
  family = await gatherRiveras(world);
  rosasTask = await addTask(family, { assigneeId: family.rosa.id, childId: family.leo.id });
});

const setStatus = (caller, status, change = {}) =>
  caller.put(`/tasks/${rosasTask.id}/status`, { status, ...change });

test('a completion says who did it, and when their phone did', async () => {
  await setStatus(family.rosa, 'done', { changedAt: isoAt('08:15') });

  expect((await family.changesFor(family.alex)).tasks).toMatchObject([
    { status: 'done', completedBy: family.rosa.id, completedAt: isoAt('08:15') },
  ]);
});

test('a task that is sent back whole as done is completed', async () => {
  const { body } = await family.sam.put(`/tasks/${rosasTask.id}`, { ...rosasTask, status: 'done' });

  expect(body).toMatchObject({ status: 'done', completedBy: family.sam.id });
});

test("of two completions, the first one's name stays", async () => {
  await setStatus(family.sam, 'done');

  expect(await setStatus(family.rosa, 'done')).toMatchObject({
    status: 200,
    body: { completedBy: family.sam.id },
  });
});

test('a completion sent again does not undo a later reopening', async () => {
  await setStatus(family.rosa, 'done', { clientId: 'tick' });
  await setStatus(family.alex, 'open');

  const { body } = await setStatus(family.rosa, 'done', { clientId: 'tick' });

  expect(body).toMatchObject({ status: 'open', completedBy: null, completedAt: null });
});

test('a completion that had no effect has none when it is sent again', async () => {
  await setStatus(family.sam, 'done');
  await setStatus(family.rosa, 'done', { clientId: 'tick' });
  await setStatus(family.alex, 'open');

  expect((await setStatus(family.rosa, 'done', { clientId: 'tick' })).body.status).toBe('open');
});

test('a task whose assignee has left goes to whoever reopens it', async () => {
  const { alex, sam, rosa, familyId } = family;
  await setStatus(rosa, 'done');
  await alex.delete(`/families/${familyId}/members/${rosa.id}`);

  expect((await setStatus(sam, 'open')).body.assigneeId).toBe(sam.id);
});

test("a caregiver cannot complete someone else's task", async () => {
  const samsTask = await addTask(family, { childId: family.leo.id });

  const reply = await family.rosa.put(`/tasks/${samsTask.id}/status`, { status: 'done' });

  expect(reply.status).toBe(404);
});

describe('when the trial ends on 6 February at 09:00', () => {
  test.each([
    ['2027-02-06 08:59', '2027-02-06 18:00', 200],
    ['2027-02-06 09:00', '2027-02-06 18:00', 402],
    ['2027-02-06 08:59', '2027-02-13 09:00', 402],
  ])('a completion made at %s that arrives at %s gets %d', async (made, arrives, status) => {
    world.clock.set(at(arrives));

    const reply = await setStatus(family.rosa, 'done', { changedAt: isoAt(made) });

    expect(reply.status).toBe(status);
  });
});

describe('in PostgreSQL itself, a caregiver', () => {
  const asRosa = query =>
    world.server.store.write(
      { userId: family.rosa.id, familyId: family.familyId, by: 'members' },
      ({ db }) => query(db).executeTakeFirst(),
    );
  const doneBy = ({ id }) => ({ status: 'done', completedBy: id, completedAt: isoAt('09:00') });

  test('completes their own task and no other', async () => {
    await addTask(family, { childId: family.leo.id });

    const result = await asRosa(db => db.updateTable('tasks').set(doneBy(family.rosa)));

    expect(Number(result.numUpdatedRows)).toBe(1);
  });

  test.each([
    ['dueAt', '2027-06-01T12:00:00Z'],
    ['childId', null],
    ['reminderOffsetMin', 5],
    ['sealed', Buffer.from('another title')],
  ])('cannot change %s along with the status', async (column, value) => {
    const change = { ...doneBy(family.rosa), [column]: value };

    await expect(asRosa(db => db.updateTable('tasks').set(change))).rejects.toThrow(
      'A caregiver can change only the status of a task',
    );
  });

  test("cannot complete a task in someone else's name", async () => {
    await expect(asRosa(db => db.updateTable('tasks').set(doneBy(family.sam)))).rejects.toThrow(
      'A caregiver can change only the status of a task',
    );
  });

  test('deletes nothing', async () => {
    const result = await asRosa(db => db.deleteFrom('tasks'));

    expect(Number(result.numDeletedRows)).toBe(0);
  });
});
