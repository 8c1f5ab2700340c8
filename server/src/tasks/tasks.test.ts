import { gatherRiveras } from '../../../tests/support/riveras.ts';
import { listenAs } from '../../../tests/support/socket.ts';
import { addTask, taskBody } from '../../../tests/support/tasks.ts';
import { at } from '../../../tests/support/time.ts';
import { setUpWorld } from '../../../tests/support/world.ts';

const world = setUpWorld();

let family;
beforeEach(async () => {
  family = await gatherRiveras(world);
});

const post = fields => family.alex.post('/tasks', taskBody(family, fields));
const edit = (task, fields) => family.alex.put(`/tasks/${task.id}`, { ...task, ...fields });

test('a new task is open, with a reminder an hour before', async () => {
  expect(await post({ title: '  Refill the inhaler ' })).toEqual({
    status: 201,
    body: {
      id: expect.any(String),
      familyId: family.familyId,
      title: 'Refill the inhaler',
      assigneeId: family.sam.id,
      childId: null,
      dueAt: '2027-01-08T14:00:00.000Z',
      reminderOffsetMin: 60,
      notes: '',
      status: 'open',
      completedBy: null,
      completedAt: null,
      updatedAt: '2027-01-07T14:00:00.000Z',
    },
  });
});

test.each([
  ['title', ' ', 'Enter a title'],
  ['title', 'x'.repeat(121), 'Use at most 120 characters'],
  ['assigneeId', null, 'Choose who does this'],
  ['dueAt', 'tomorrow', 'Choose a date and time'],
  ['reminderOffsetMin', -1, 'Choose a reminder at most 4 weeks before'],
  ['reminderOffsetMin', 40_321, 'Choose a reminder at most 4 weeks before'],
])('a bad %s is refused by name (%#)', async (field, value, message) => {
  expect(await post({ [field]: value })).toMatchObject({ status: 400, body: { field, message } });
});

test('a task about Mia cannot go to a caregiver who sees only Leo', async () => {
  expect(await post({ assigneeId: family.rosa.id, childId: family.mia.id })).toMatchObject({
    status: 400,
    body: { field: 'assigneeId', message: 'Choose someone who can see this child' },
  });
});

test('a member or a child of another family is refused', async () => {
  const others = await gatherRiveras(world);

  expect((await post({ assigneeId: others.sam.id })).body.field).toBe('assigneeId');
  expect((await post({ childId: others.leo.id })).body.field).toBe('childId');
});

test('a caregiver gets their own tasks, and not the others about their child', async () => {
  const { rosa, leo, changesFor } = family;
  const own = await addTask(family, { assigneeId: rosa.id });
  await addTask(family, { childId: leo.id });

  expect((await changesFor(rosa)).tasks).toEqual([own]);
});

test('a caregiver hears of a task that is given to them', async () => {
  const rosa = await listenAs(world.server, family.rosa);

  await addTask(family, { assigneeId: family.rosa.id });

  expect(await rosa.hear('task.changed')).toEqual({
    type: 'task.changed',
    familyId: family.familyId,
  });
});

test('a caregiver cannot add, edit or delete a task', async () => {
  const { rosa } = family;
  const task = await addTask(family, { assigneeId: rosa.id });

  expect((await rosa.post('/tasks', task)).status).toBe(403);
  expect((await rosa.put(`/tasks/${task.id}`, task)).status).toBe(403);
  expect((await rosa.delete(`/tasks/${task.id}`)).status).toBe(403);
});

test("a reassigned task leaves the caregiver's phone and stays on the parents'", async () => {
  const { rosa, sam, changesFor } = family;
  const task = await addTask(family, { assigneeId: rosa.id });
  const { revision } = await changesFor(rosa);

  await edit(task, { assigneeId: sam.id });

  expect(await changesFor(rosa, revision)).toMatchObject({
    tasks: [],
    deletions: [{ kind: 'tasks', id: task.id }],
  });
  expect(await changesFor(sam, revision)).toMatchObject({
    tasks: [{ assigneeId: sam.id }],
    deletions: [],
  });
});

test('a deleted task leaves the phones that had it', async () => {
  const { alex, rosa, sam, changesFor } = family;
  const task = await addTask(family);
  const { revision } = await changesFor(sam);

  expect((await alex.delete(`/tasks/${task.id}`)).status).toBe(204);

  expect((await changesFor(sam, revision)).deletions).toEqual([{ kind: 'tasks', id: task.id }]);
  expect((await changesFor(rosa, revision)).deletions).toEqual([]);
});

test('an edit from before a completion leaves the task done', async () => {
  const task = await addTask(family);
  await family.sam.put(`/tasks/${task.id}/status`, { status: 'done' });

  const { body } = await edit(task, { title: 'Refill both inhalers' });

  expect(body).toMatchObject({ title: 'Refill both inhalers', status: 'done' });
});

test('after the trial no task can be added', async () => {
  world.clock.set(at('2027-02-06 09:00'));

  expect((await post({})).status).toBe(402);
});
