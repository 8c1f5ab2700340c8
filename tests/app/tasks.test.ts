import { fireEvent, waitFor } from '@testing-library/react-native';

import { launchOn, openPhone } from '../support/phone.tsx';
import { gatherRiveras } from '../support/riveras.ts';
import { addTask } from '../support/tasks.ts';
import { at } from '../support/time.ts';
import { setUpWorld } from '../support/world.ts';

const world = setUpWorld();

let family;
beforeEach(async () => {
  family = await gatherRiveras(world);
});

const openTasks = async (member, options) => {
  const phone = await openPhone(world, member, options);
  await phone.openTab('Tasks');
  return phone;
};

const tasksOnServer = async () => (await family.changesFor(family.alex)).tasks;

const tickOffline = async member => {
  const phone = await openTasks(member);
  phone.device.network.setAirplaneMode(true);
  await phone.press('Complete Refill the inhaler');
  await phone.findByText('Waiting to sync');
  return phone;
};

test("a task entered on a phone in London is due in the family's time", async () => {
  const phone = await openTasks(family.alex, { locale: { timeZone: 'Europe/London' } });
  await phone.press('Add task');
  await phone.type('Title', 'Pack soccer cleats');
  await phone.press('Sam');
  await phone.pick('Due time', '16:00');

  await phone.press('Save');

  expect(await phone.findByText('Others · 1')).toBeVisible();
  expect(await tasksOnServer()).toMatchObject([
    { title: 'Pack soccer cleats', assigneeId: family.sam.id, dueAt: '2027-01-08T21:00:00.000Z' },
  ]);
});

test('choosing a child drops an assignee who cannot see that child', async () => {
  await addTask(family, { assigneeId: family.rosa.id });
  const phone = await openTasks(family.alex);
  await phone.press('Refill the inhaler');
  await phone.press('Edit task');

  await phone.press('Mia');
  await phone.press('Save');

  expect(await phone.findByText('Choose who does this')).toBeVisible();
  expect(phone.queryByRole('radio', { name: 'Rosa' })).toBeNull();
});

test("the child filter leaves only that child's tasks", async () => {
  await addTask(family, { childId: family.leo.id });
  await addTask(family, { childId: family.mia.id, title: 'Pack soccer cleats' });
  const phone = await openTasks(family.sam);

  await phone.press('Mia');

  expect(await phone.findByText('Mine · 1')).toBeVisible();
  expect(phone.queryByText('Refill the inhaler')).toBeNull();
});

test('a swipe completes a task', async () => {
  await addTask(family);
  const phone = await openTasks(family.sam);

  fireEvent(await phone.findByText('Refill the inhaler'), 'swipeableWillOpen');

  expect(await phone.findByText('Done by Sam · 9:00 AM')).toBeVisible();
});

test("the other parent's completion can be reopened", async () => {
  const task = await addTask(family);
  await family.sam.put(`/tasks/${task.id}/status`, { status: 'done' });
  const phone = await openTasks(family.alex);

  await phone.press('Complete Refill the inhaler');

  await waitFor(async () => expect(await tasksOnServer()).toMatchObject([{ status: 'open' }]));
});

test('a completion made offline survives a restart and then arrives', async () => {
  await addTask(family);
  const phone = await tickOffline(family.sam);
  phone.quit();

  phone.device.network.setAirplaneMode(false);
  launchOn(phone.device);

  await waitFor(async () =>
    expect(await tasksOnServer()).toMatchObject([{ completedBy: family.sam.id }]),
  );
});

test('a completion of a task that was deleted meanwhile shows its reason until dismissed', async () => {
  const task = await addTask(family);
  const phone = await tickOffline(family.sam);
  await family.alex.delete(`/tasks/${task.id}`);

  phone.device.network.setAirplaneMode(false);

  await phone.untilGone('Refill the inhaler');
  expect(await phone.findByText('“Refill the inhaler” was not marked as done')).toBeVisible();
  await phone.press('Dismiss');
  await phone.untilGone('This no longer exists.');
});

test('deleting a task asks first, and returns to the list', async () => {
  await addTask(family);
  const phone = await openTasks(family.alex);
  await phone.press('Refill the inhaler');

  await phone.press('Delete task');
  await phone.findByText('Delete this task?');
  await phone.press('Delete task');

  expect(await phone.findByText(/^Add a form to sign/)).toBeVisible();
});

test('after the trial a task can be read but not completed', async () => {
  await addTask(family);
  world.clock.set(at('2027-02-06 09:00'));

  const phone = await openTasks(family.sam);

  expect(
    await phone.findByRole('checkbox', { name: 'Complete Refill the inhaler' }),
  ).toBeDisabled();
});

describe("on a caregiver's phone", () => {
  const openRosasTask = async () => {
    const task = await addTask(family, { assigneeId: family.rosa.id, notes: 'Ask for a spacer.' });
    const phone = await openTasks(family.rosa);
    await phone.press('Refill the inhaler');
    return { task, phone };
  };

  test('a task shows its notes, and no way to edit or delete it', async () => {
    const { phone } = await openRosasTask();

    expect(await phone.findByText('Ask for a spacer.')).toBeVisible();
    expect(phone.queryByRole('button', { name: /Edit|Delete/ })).toBeNull();
  });

  test('an open task that is reassigned goes', async () => {
    const { task, phone } = await openRosasTask();

    await family.alex.put(`/tasks/${task.id}`, { ...task, assigneeId: family.sam.id });

    expect(await phone.findByText(/given to someone else/)).toBeVisible();
  });
});

test('Done reaches back to older tasks when asked', async () => {
  world.clock.set(at('2026-03-02 10:00'));
  const task = await addTask(family);
  await family.sam.put(`/tasks/${task.id}/status`, { status: 'done' });
  world.clock.set(at('09:00'));
  const phone = await openTasks(family.alex);
  expect(phone.queryByText('Refill the inhaler')).toBeNull();

  await phone.press('Show earlier tasks');

  expect(await phone.findByText('Done by Sam · Mon, Mar 2, 2026')).toBeVisible();
});
