import { foundFamily, gatherRiveras, tokenOf, TRIAL_END } from '../../../tests/support/riveras.ts';
import { at } from '../../../tests/support/time.ts';
import { setUpWorld } from '../../../tests/support/world.ts';

const world = setUpWorld();

const NO_LONGER_VALID = {
  status: 410,
  body: { code: 'invite_gone', message: 'This invite is no longer valid' },
};

const preview = (guest, invite) => guest.post('/invites/preview', { token: tokenOf(invite) });
const decline = (guest, invite) => guest.post('/invites/decline', { token: tokenOf(invite) });
const accept = (guest, invite) =>
  guest.post('/invites/accept', { token: tokenOf(invite), displayName: 'Jo' });

const inviteJo = async () => {
  const family = await foundFamily(world);
  const { familyId, alex } = family;
  const invite = await alex.create('/invites', { familyId, role: 'coparent' });
  return { ...family, invite, jo: await world.signIn('jo') };
};

test('looking at an invite shows the family and the role, and does not spend it', async () => {
  const { invite, jo } = await inviteJo();

  const { body } = await preview(jo, invite);

  expect(body).toMatchObject({
    familyName: 'Rivera Family',
    inviterName: 'Alex',
    role: 'coparent',
  });
  expect((await accept(jo, invite)).status).toBe(200);
});

test("a caregiver joins with the invite's children and the inviter's household", async () => {
  const { alex, leo, changesFor } = await gatherRiveras(world);

  const { members } = await changesFor(alex);

  expect(members[2]).toMatchObject({
    role: 'caregiver',
    childIds: [leo.id],
    household: "Alex's home",
  });
});

test('two people accepting one invite at once make one member', async () => {
  const { alex, invite, jo, changesFor } = await inviteJo();
  const kim = await world.signIn('kim');

  const replies = await Promise.all([accept(jo, invite), accept(kim, invite)]);

  expect(replies.map(reply => reply.status).sort()).toEqual([200, 410]);
  expect((await changesFor(alex)).members).toHaveLength(2);
});

test('a used link names its family to a member, and to nobody else', async () => {
  const { familyId, invite, jo } = await inviteJo();
  await accept(jo, invite);

  expect(await preview(jo, invite)).toMatchObject({ status: 410, body: { familyId } });
  expect(await preview(await world.signIn(), invite)).toEqual(NO_LONGER_VALID);
});

test.each([
  ['accepts', accept],
  ['declines', decline],
])('a member who %s a pending link leaves it unspent', async (_, answer) => {
  const { alex, invite, jo } = await inviteJo();

  await answer(alex, invite);

  expect((await accept(jo, invite)).status).toBe(200);
});

test('a declined invite cannot be accepted', async () => {
  const { invite, jo } = await inviteJo();

  await decline(jo, invite);

  expect(await accept(jo, invite)).toEqual(NO_LONGER_VALID);
});

test('a revoked invite cannot be accepted', async () => {
  const { alex, invite, jo } = await inviteJo();

  await alex.delete(`/invites/${invite.id}`);

  expect(await accept(jo, invite)).toEqual(NO_LONGER_VALID);
});

test('an invite expires after 7 days', async () => {
  const { invite, jo } = await inviteJo();

  world.clock.set(at('2027-01-14 09:00'));

  expect(await accept(jo, invite)).toEqual(NO_LONGER_VALID);
});

test('revoking an invite that was just accepted says so', async () => {
  const { alex, invite, jo } = await inviteJo();
  await accept(jo, invite);

  expect((await alex.delete(`/invites/${invite.id}`)).body.code).toBe('invite_accepted');
});

test('a co-parent may revoke an invite of their own', async () => {
  const { familyId, sam } = await gatherRiveras(world);
  const invite = await sam.create('/invites', { familyId, role: 'caregiver' });

  expect((await sam.delete(`/invites/${invite.id}`)).status).toBe(204);
});

test('nobody joins a family that is read-only', async () => {
  const { familyId, alex, jo } = await inviteJo();
  world.clock.set(at('2027-02-05 09:00'));
  const invite = await alex.create('/invites', { familyId, role: 'coparent' });

  world.clock.set(TRIAL_END);

  expect((await accept(jo, invite)).status).toBe(402);
});

test('a family has at most 20 pending invites', async () => {
  const { familyId, alex } = await foundFamily(world);
  const invite = () => alex.post('/invites', { familyId, role: 'caregiver' });
  await Promise.all(Array.from({ length: 20 }, invite));

  expect((await invite()).body.code).toBe('too_many_invites');
});

test('a family has at most 30 members', async () => {
  const { invite, jo, welcome } = await inviteJo();
  for (let count = 1; count < 30; count++) await welcome('Nanny', 'caregiver');

  expect((await accept(jo, invite)).body.code).toBe('family_full');
});

describe("the link's web page", () => {
  const open = token => fetch(`${world.server.listeningOrigin}/invite/${token}`);

  test('leads to the app and names nobody', async () => {
    const token = tokenOf((await inviteJo()).invite);

    const page = await (await open(token)).text();

    expect(page).toContain(`href="twinporch://invite/${token}"`);
    expect(page).not.toMatch(/Rivera|Alex/);
  });

  test('sends no referrer and is not cached', async () => {
    const { headers } = await open('token');

    expect(headers.get('referrer-policy')).toBe('no-referrer');
    expect(headers.get('cache-control')).toBe('no-store');
  });

  test('keeps markup in the address as text', async () => {
    expect(await (await open('%22%3E%3Cb%3E')).text()).not.toContain('<b>');
  });
});
