import { addMedication, doseOf } from '../../../tests/support/doses.ts';
import { aBlock } from '../../../tests/support/events.ts';
import { foundFamily, gatherRiveras, tokenOf } from '../../../tests/support/riveras.ts';
import { listenAs } from '../../../tests/support/socket.ts';
import { addTask } from '../../../tests/support/tasks.ts';
import { setUpWorld } from '../../../tests/support/world.ts';

const world = setUpWorld();

let family;
beforeEach(async () => {
  family = await gatherRiveras(world);
});

const pathOf = member => `/families/${family.familyId}/members/${member.id}`;
const remove = member => family.alex.delete(pathOf(member));
const leave = member => member.delete(pathOf(member));
const deleteAccount = member => member.delete('/me');
const makeCaregiver = member => family.alex.put(`${pathOf(member)}/role`, { role: 'caregiver' });
const giveRosa = (...children) =>
  family.alex.put(`${pathOf(family.rosa)}/children`, { childIds: children.map(child => child.id) });
const transferTo = ({ id }) =>
  family.alex.put(`/families/${family.familyId}/owner`, { userId: id });

/** What the member's phone gets when it catches up after the act. */
const newsFor = async (member, act) => {
  const { revision } = await family.changesFor(member);
  await act();
  return family.changesFor(member, revision);
};

describe.each([
  ['is removed', remove],
  ['leaves', leave],
  ['deletes their account', deleteAccount],
  ['becomes a caregiver', makeCaregiver],
])('when a co-parent %s', (_, stepDown) => {
  test('their open tasks about the children go to the owner', async () => {
    await addTask(family, { childId: family.mia.id });

    const { tasks } = await newsFor(family.alex, () => stepDown(family.sam));

    expect(tasks).toMatchObject([{ assigneeId: family.alex.id }]);
  });

  test('their pending invites are revoked', async () => {
    const { familyId, alex, sam } = family;
    await sam.create('/invites', { familyId, role: 'coparent' });

    const { invites } = await newsFor(alex, () => stepDown(sam));

    expect(invites).toMatchObject([{ status: 'revoked' }]);
  });

  test('their custody blocks and doses stay, under their name', async () => {
    const { familyId, alex, sam, mia } = family;
    await sam.create('/events', aBlock(sam.id, '08:00', '17:00', { familyId, childIds: [mia.id] }));
    await sam.create('/doses', doseOf(await addMedication(sam, mia), '08:05'));

    await stepDown(sam);

    const { events, doses, members, formerMembers } = await family.changesFor(alex);
    expect(events).toMatchObject([{ custodyParentId: sam.id }]);
    expect(doses).toMatchObject([{ giverName: 'Sam' }]);
    expect([...members, ...formerMembers].map(person => person.displayName)).toContain('Sam');
  });
});

test('a finished task stays with the member who is removed', async () => {
  const { alex, sam } = family;
  await sam.put(`/tasks/${(await addTask(family)).id}/status`, { status: 'done' });

  await remove(sam);

  expect((await family.changesFor(alex)).tasks).toMatchObject([{ assigneeId: sam.id }]);
});

test('a caregiver who leaves hands their tasks to the owner', async () => {
  await addTask(family, { assigneeId: family.rosa.id });

  const { tasks } = await newsFor(family.alex, () => leave(family.rosa));

  expect(tasks).toMatchObject([{ assigneeId: family.alex.id }]);
});

test("a removed member's open socket is told", async () => {
  const line = await listenAs(world.server, family.rosa);

  await remove(family.rosa);

  expect(await line.hear('family.changed')).toMatchObject({ familyId: family.familyId });
});

test("a removed member's socket hears nothing more of a task that they finished", async () => {
  const { alex, sam } = family;
  const task = await addTask(family);
  await sam.put(`/tasks/${task.id}/status`, { status: 'done' });
  await remove(sam);
  const line = await listenAs(world.server, sam);

  await alex.delete(`/tasks/${task.id}`);
  await sam.post('/auth/sign-out');
  await line.closeCode;

  expect(line.heard.map(message => message.type)).not.toContain('task.changed');
});

test('a removed member can be invited back', async () => {
  const { familyId, alex, sam } = family;
  await remove(sam);
  const invite = await alex.create('/invites', { familyId, role: 'coparent' });

  await sam.create('/invites/accept', { token: tokenOf(invite), displayName: 'Sam' });

  expect((await family.changesFor(sam)).formerMembers).toEqual([]);
});

describe('a caregiver', () => {
  test('who gains a child gets the earlier records too', async () => {
    const { alex, rosa, mia, leo } = family;
    await addMedication(alex, mia);

    const { medications } = await newsFor(rosa, () => giveRosa(mia, leo));

    expect(medications).toMatchObject([{ name: 'Amoxicillin' }]);
  });

  test('who loses a child has their phone start afresh without that child', async () => {
    const news = await newsFor(family.rosa, () => giveRosa(family.mia));

    expect(news).toMatchObject({ reset: true, children: [{ name: 'Mia' }] });
  });

  test('who loses a child keeps the tasks that are not about that child', async () => {
    const { alex, rosa, leo } = family;
    await addTask(family, { assigneeId: rosa.id, title: 'Buy milk' });
    await addTask(family, { assigneeId: rosa.id, title: 'Pack the spacer', childId: leo.id });

    const { tasks } = await newsFor(alex, () => giveRosa());

    expect(tasks).toMatchObject([{ title: 'Pack the spacer', assigneeId: alex.id }]);
  });

  test('who becomes a co-parent gets every child', async () => {
    const { alex, rosa } = family;

    const news = await newsFor(rosa, () => alex.put(`${pathOf(rosa)}/role`, { role: 'coparent' }));

    expect(news.children).toHaveLength(2);
  });

  test("learns no id of another caregiver's child", async () => {
    const { rosa, mia, leo } = family;
    await family.welcome('Nan', 'caregiver', [mia.id, leo.id]);

    expect(JSON.stringify(await family.changesFor(rosa))).not.toContain(mia.id);
  });

  test('gets no email address, even one known from a family where they are a parent', async () => {
    const other = await foundFamily(world);
    const invite = await other.alex.create('/invites', {
      familyId: other.familyId,
      role: 'caregiver',
    });
    await family.sam.create('/invites/accept', { token: tokenOf(invite), displayName: 'Sam' });

    const { members } = await other.changesFor(family.sam);

    expect(members.map(member => member.email)).toEqual([null, null]);
  });
});

describe('the owner', () => {
  test.each([
    ['leave', leave],
    ['delete their account', deleteAccount],
    ['become a caregiver', makeCaregiver],
  ])('cannot %s', async (_, stepDown) => {
    expect(await stepDown(family.alex)).toMatchObject({
      status: 409,
      body: { code: 'owner_needed' },
    });
  });

  test('becomes a co-parent by transferring ownership', async () => {
    const { members } = await newsFor(family.rosa, () => transferTo(family.sam));

    expect(members).toMatchObject([
      { displayName: 'Alex', role: 'coparent' },
      { displayName: 'Sam', role: 'owner' },
    ]);
  });

  test('cannot transfer ownership to a caregiver', async () => {
    expect((await transferTo(family.rosa)).body.message).toBe('Choose a co-parent of this family');
  });

  test('is never lost when a transfer meets the heir leaving', async () => {
    const replies = await Promise.all([transferTo(family.sam), deleteAccount(family.sam)]);

    expect(replies.filter(reply => reply.status === 204)).toHaveLength(1);
  });
});

describe('a profile', () => {
  const profile = { displayName: 'Abuela', colour: '#C21DB7', household: 'Elm Street' };

  test('reaches the other members when it is edited', async () => {
    const { familyId, sam, rosa } = family;

    const { members } = await newsFor(sam, () =>
      rosa.put(`/families/${familyId}/profile`, profile),
    );

    expect(members).toMatchObject([profile]);
  });

  test("cannot take a parent's colour", async () => {
    const reply = await family.sam.put(`/families/${family.familyId}/profile`, {
      ...profile,
      colour: '#6459F8',
    });

    expect(reply).toMatchObject({ status: 400, body: { field: 'colour' } });
  });
});
