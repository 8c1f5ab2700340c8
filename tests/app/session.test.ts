import { act } from '@testing-library/react-native';

import { dropRequest, failWith, loseReply } from '../../dev/standIns/network.ts';
import { launchOn, openPhone, prepareDevice } from '../support/phone.tsx';
import { foundFamily, gatherRiveras, tokenOf } from '../support/riveras.ts';
import { signInOn } from '../support/signIn.ts';
import { freshEmail, setUpWorld } from '../support/world.ts';

const world = setUpWorld();

const askForCode = async (email, server = world.server) => {
  const phone = await openPhone({ ...world, server });
  await phone.type('Email', email);
  await phone.press('Send code');
  return phone;
};

/** Alex's device after one launch, so that its cache is full. */
const usedDevice = async () => {
  const { alex } = await gatherRiveras(world);
  const phone = await openPhone(world, alex);
  await phone.findByText('Medications');
  phone.quit();
  return phone.device;
};

test('a mistyped address gets a message and stays in the field', async () => {
  const phone = await askForCode('alex@example');

  expect(await phone.findByText('Enter an email address, like you@example.com')).toBeVisible();
  expect(phone.getByLabelText('Email')).toHaveDisplayValue('alex@example');
});

test('a code that could not be mailed says so', async () => {
  const server = await world.startServer({ LOG_LEVEL: 'silent' });
  world.inbox.setDown(true);

  const phone = await askForCode(freshEmail(), server);

  expect(await phone.findByText(/The email could not be sent/)).toBeOnTheScreen();
  await server.close();
});

test('a wrong code shows the reason and stays on Sign in', async () => {
  const email = freshEmail();
  const phone = await askForCode(email);
  await phone.findByText('Check your email');

  await phone.type('6-digit code', world.codeFor(email) === '000000' ? '000001' : '000000');

  expect(await phone.findByText(/That code is not right/)).toBeVisible();
});

test('the app starts from its cache with no network', async () => {
  const device = await usedDevice();
  device.network.setAirplaneMode(true);

  const phone = launchOn(device);

  expect(await phone.findByText('Offline – changes will sync')).toBeVisible();
});

test('a 5xx never signs anyone out', async () => {
  const device = await usedDevice();
  device.network.interfere(/./, failWith(503));

  await launchOn(device).findByText('Offline – changes will sync');

  expect(await device.keychain.readToken()).not.toBeNull();
});

test('the app finds its way back once the server recovers', async () => {
  const device = await usedDevice();
  const recover = device.network.interfere(/./, failWith(503));
  const phone = launchOn(device);
  await phone.findByText('Offline – changes will sync');

  recover();

  await phone.untilGone('Offline – changes will sync');
});

test('an expired session goes to Sign in and wipes the cache', async () => {
  const phone = await openPhone(world, (await foundFamily(world)).alex);
  await phone.findByText('Medications');
  await world.server.database.deleteFrom('sessions').execute();

  act(() => phone.device.setAppState('active'));

  await phone.findByText('Send code');
  expect(await phone.device.storage.cache.getAllKeys()).toEqual([]);
});

test('the end of a session takes down notifications, which name the children', async () => {
  const device = await usedDevice();
  await device.push.show({ text: 'Medication due for Mia' });
  await world.server.database.deleteFrom('sessions').execute();

  await launchOn(device).findByText('Send code');

  expect(device.push.shown).toEqual([]);
});

test('a token that outlived a reinstall does not sign anyone in', async () => {
  const device = await prepareDevice(world, await world.signIn());
  await device.storage.cache.clear();

  expect(await launchOn(device).findByText('Send code')).toBeVisible();
});

test('Create family, tried again after a lost reply, leaves one family', async () => {
  const jo = await world.signIn('jo');
  const phone = await openPhone(world, jo);
  await phone.type('Family name', 'Okafors');
  await phone.type('Your name', 'Jo');
  const recover = phone.device.network.interfere(/./, loseReply);
  await phone.press('Create family');
  await phone.findByText(/can’t be reached/);

  await phone.press('Create family');
  recover();

  await phone.findByText('Medications');
  expect((await jo.get('/me')).body.families).toHaveLength(1);
});

test('someone without a family can delete their account', async () => {
  const jo = await world.signIn('jo');
  const phone = await openPhone(world, jo);

  await phone.press('Delete account');
  await phone.press('Delete account');

  await phone.findByText('Send code');
  expect((await jo.get('/me')).status).toBe(401);
});

describe('an invite', () => {
  const inviteJo = async () => {
    const { familyId, alex } = await foundFamily(world);
    const invite = await alex.create('/invites', { familyId, role: 'coparent' });
    return { alex, invite, jo: await world.signIn('jo') };
  };

  test('survives the app being ended while its holder fetches the code', async () => {
    const { invite, jo } = await inviteJo();
    const ended = await openPhone(world);
    await ended.findByText('Send code');
    act(() => ended.device.openLink(`twinporch://invite/${tokenOf(invite)}`));
    await ended.findByText(/Sign in to see the invite/);
    ended.quit();

    const phone = launchOn(ended.device);
    await signInOn(phone, world, jo.email);

    expect(await phone.findByText('Join Rivera Family')).toBeVisible();
  });

  test('can be pasted with the message around it', async () => {
    const { invite, jo } = await inviteJo();
    const phone = await openPhone(world, jo);
    await phone.press('Join a family');

    await phone.type('Invite link', `Join our family on Twinporch: ${invite.link} `);
    await phone.press('Open invite');

    expect(await phone.findByText('Join Rivera Family')).toBeVisible();
  });

  test('is spent by declining it', async () => {
    const { invite, jo } = await inviteJo();
    const phone = await openPhone(world, jo, { initialUrl: invite.link });

    await phone.press('Decline');
    await phone.press('Decline invite');

    await phone.findByText('Create family');
    expect((await jo.post('/invites/preview', { token: tokenOf(invite) })).status).toBe(410);
  });

  test('that is revoked while on screen says so on Accept', async () => {
    const { alex, invite, jo } = await inviteJo();
    const phone = await openPhone(world, jo, { initialUrl: invite.link });
    await phone.findByText('Join Rivera Family');
    await phone.type('Your name', 'Jo');
    await alex.delete(`/invites/${invite.id}`);

    await phone.press('Accept');

    expect(await phone.findByText('This invite is no longer valid')).toBeVisible();
  });

  test('that did not load can be tried again', async () => {
    const { invite, jo } = await inviteJo();
    const phone = await openPhone(world, jo, { initialUrl: invite.link });
    const recover = phone.device.network.interfere(/invites/, dropRequest);
    await phone.findByText('The invite didn’t load');

    recover();
    await phone.press('Try again');

    expect(await phone.findByText('Join Rivera Family')).toBeVisible();
  });

  test('opened by a member mid-edit returns to what they typed', async () => {
    const { alex, invite } = await inviteJo();
    const phone = await openPhone(world, alex);
    await phone.openTab('Family');
    await phone.press(/Account$/);
    await phone.type('Household', 'Elm Street');

    act(() => phone.device.openLink(invite.link));

    expect(await phone.findByLabelText('Household')).toHaveDisplayValue('Elm Street');
  });
});
