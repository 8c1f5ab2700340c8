import { act, waitFor } from '@testing-library/react-native';

import { dropRequest } from '../../dev/standIns/network.ts';
import { unavailableBilling } from '../../src/shared/device/billing.ts';
import { addMedication } from '../support/doses.ts';
import { launchOn, openPhone, prepareDevice } from '../support/phone.tsx';
import { gatherRiveras, TRIAL_END } from '../support/riveras.ts';
import { NEW_YORK } from '../support/time.ts';
import { setUpWorld } from '../support/world.ts';

const world = setUpWorld();

const READ_ONLY = 'Read-only – subscription needed';

let family;
beforeEach(async () => {
  family = await gatherRiveras(world);
});

/** Opens the Family tab and presses each control in turn. */
const walk = async (member, ...controls) => {
  const phone = await openPhone(world, member);
  await phone.openTab('Family');
  for (const control of controls) await phone.press(control);
  return phone;
};

const cacheOf = async ({ device: { storage } }) =>
  JSON.stringify(await storage.cache.getMany(await storage.cache.getAllKeys()));

describe('children', () => {
  const startAddingAda = async parent => {
    const phone = await walk(parent, /^Children/, 'Add child');
    await phone.type('Name', 'Ada');
    return phone;
  };

  test('a new child appears on the phone of the caregiver chosen for them', async () => {
    const rosasPhone = await walk(family.rosa);
    const alexsPhone = await startAddingAda(family.alex);

    await alexsPhone.press('Rosa');
    await alexsPhone.press('Save');

    expect(await rosasPhone.findByText('Leo, 5 · Ada')).toBeVisible();
  });

  test("the server's objection shows under its field", async () => {
    const phone = await startAddingAda(family.alex);
    await phone.pick('Birth date', '2030-01-01');

    await phone.press('Save');

    expect(await phone.findByText('A birth date cannot be in the future')).toBeVisible();
  });

  test('a save with no network says so and keeps what was typed', async () => {
    const phone = await startAddingAda(family.alex);
    phone.device.network.setAirplaneMode(true);

    await phone.press('Save');

    expect(await phone.findByText(/can’t be reached/)).toBeOnTheScreen();
    expect(phone.getByLabelText('Name')).toHaveDisplayValue('Ada');
  });

  test('a save by someone who has just lost the right to it shows the refusal', async () => {
    const { familyId, alex, sam } = family;
    const phone = await startAddingAda(sam);
    phone.device.network.interfere(/^GET/, dropRequest);
    await alex.put(`/families/${familyId}/members/${sam.id}/role`, { role: 'caregiver' });

    await phone.press('Save');

    expect(
      await phone.findByText('Your role in this family does not allow this.'),
    ).toBeOnTheScreen();
  });

  test('leaving with unsaved changes asks first', async () => {
    const phone = await startAddingAda(family.alex);

    await phone.press('Back');

    expect(await phone.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('saving a note does not bring back a caregiver whom the other parent took off', async () => {
    const { alex, sam, rosa, leo, changesFor } = family;
    const phone = await walk(alex, /^Children/, /^Leo/);
    await sam.put(`/children/${leo.id}`, { ...leo, caregiverIds: [] });

    await phone.type('Notes', 'Naps at one');
    await phone.press('Save');
    await phone.untilGone('Edit child');

    expect((await changesFor(rosa)).children).toEqual([]);
  });

  test("a caregiver reads a child's notes", async () => {
    const { alex, rosa, leo } = family;
    await alex.put(`/children/${leo.id}`, { ...leo, notes: 'Naps at one' });

    const phone = await walk(rosa, /^Children/, /^Leo/);

    expect(await phone.findByText('Naps at one')).toBeOnTheScreen();
  });

  test('deleting a child returns to the list without them', async () => {
    const phone = await walk(family.alex, /^Children/, /^Leo/, 'Delete child');

    await phone.press('Delete for everyone');

    expect(await phone.findByText('Mia')).toBeVisible();
    expect(phone.queryByText('Leo')).toBeNull();
  });
});

describe('members', () => {
  test('a child taken from a caregiver leaves their open app and their cache', async () => {
    const { alex, rosa, leo } = family;
    await addMedication(alex, leo);
    const rosasPhone = await walk(rosa);
    expect(await cacheOf(rosasPhone)).toContain('Amoxicillin');

    await walk(alex, /^Family members/, /^Rosa/, /^Children they can see/, 'Leo', 'Save');

    await rosasPhone.untilGone(/Leo/);
    await waitFor(async () => expect(await cacheOf(rosasPhone)).not.toMatch(/Leo|Amoxicillin/));
  });

  test("a removed member's open app leaves the family and drops its cache", async () => {
    const rosasPhone = await walk(family.rosa);

    await walk(family.alex, /^Family members/, /^Rosa/, 'Remove from family', 'Remove from family');

    expect(await rosasPhone.findByText('Create family')).toBeVisible();
    await waitFor(async () => expect(await cacheOf(rosasPhone)).not.toContain(family.familyId));
  });

  test('a member who was removed while their app was closed loses the family at launch', async () => {
    const { familyId, alex, rosa } = family;
    const { device, quit } = await walk(rosa);
    quit();
    await alex.delete(`/families/${familyId}/members/${rosa.id}`);

    const phone = launchOn(device);

    expect(await phone.findByText('Create family')).toBeVisible();
    await waitFor(async () => expect(await cacheOf(phone)).not.toContain(familyId));
  });

  test('a co-parent who is made a caregiver sees the chosen child alone', async () => {
    const samsPhone = await walk(family.sam, /^Children/, /^Leo/);

    await walk(family.alex, /^Family members/, /^Sam/, 'Make caregiver', 'Mia', 'Make caregiver');

    await samsPhone.untilGone('Edit child');
    await samsPhone.openTab('Family');
    expect(await samsPhone.findByText('Mia, 8')).toBeVisible();
  });

  test("transferring ownership takes the owner's controls away", async () => {
    const phone = await walk(family.alex, /^Family members/, /^Sam/, 'Transfer ownership');

    await phone.press('Transfer ownership');

    expect(await phone.findByText('Owner')).toBeVisible();
    expect(phone.queryByText('Remove from family')).toBeNull();
  });

  test("a caregiver's invite carries the chosen child and goes to the share sheet", async () => {
    const { alex, mia, changesFor } = family;
    const phone = await walk(alex, /^Family members/, 'Invite someone', /^Caregiver/, 'Mia');

    await phone.press('Create invite link');
    await phone.press('Share link');

    expect((await changesFor(alex)).invites).toMatchObject([{ childIds: [mia.id] }]);
    expect(phone.device.handedOver.shared[0]).toContain('https://twinporch.example/invite/');
  });

  test('a revoked invite leaves the pending list', async () => {
    const { familyId, alex } = family;
    await alex.create('/invites', { familyId, role: 'coparent' });

    const phone = await walk(alex, /1 invite pending/, 'Revoke invite: Co-parent', 'Revoke invite');

    await phone.findByText('Alex (you)');
    expect(phone.queryByText('Pending invites')).toBeNull();
  });
});

describe('families', () => {
  test('a child lost in one family leaves the cache while another is on screen', async () => {
    const { familyId, alex, rosa } = family;
    await rosa.create('/families', { name: 'Okafors', displayName: 'Rosa', timezone: NEW_YORK });
    const phone = await walk(rosa, /^Your families/, /^Okafors/);
    await phone.openTab('Family');
    await phone.findByText('Owner · Account');
    expect(await cacheOf(phone)).toContain('Leo');

    await alex.put(`/families/${familyId}/members/${rosa.id}/children`, { childIds: [] });

    await waitFor(async () => expect(await cacheOf(phone)).not.toContain('Leo'));
  });

  test('a family that cannot load offline leads back to one that is cached', async () => {
    const { rosa } = family;
    await rosa.create('/families', { name: 'Okafors', displayName: 'Rosa', timezone: NEW_YORK });
    const phone = await walk(rosa, /^Your families/);
    phone.device.network.setAirplaneMode(true);
    await phone.press(/^Okafors/);

    await phone.press('Switch family');
    await phone.press(/^Rivera Family/);

    await phone.openTab('Family');
    expect(await phone.findByText('Leo, 5')).toBeVisible();
  });

  test('a parent renames the family', async () => {
    const phone = await walk(family.sam, /^Family settings/, /^Family name/);

    await phone.type('Family name', 'Mia and Leo');
    await phone.press('Save');

    expect(await phone.findByText('Mia and Leo')).toBeVisible();
  });

  test('leaving the only family leads to Create family', async () => {
    const phone = await walk(family.sam, /^Family settings/, 'Leave family', 'Leave family');

    expect(await phone.findByText('Create family')).toBeVisible();
  });

  test('the owner deletes the family by typing the word', async () => {
    const phone = await walk(family.alex, /^Family settings/, 'Delete family');

    await phone.type('Type DELETE to confirm', 'delete ');
    await phone.press('Delete family');

    expect(await phone.findByText('Create family')).toBeVisible();
  });
});

describe('account', () => {
  test('a new name and color are saved', async () => {
    const phone = await walk(family.sam, /Account$/, 'Green');

    await phone.type('Your name', 'Samuel');
    await phone.press('Save');

    await phone.findByText('Samuel');
    expect((await family.sam.get('/me')).body.user.colour).toBe('#639C00');
  });

  test('deleting it leads to Sign in with nothing left in the cache', async () => {
    const phone = await walk(family.sam, /Account$/, 'Delete account', 'Delete account');

    await phone.findByText('Send code');

    await waitFor(async () => expect(await cacheOf(phone)).toBe('{}'));
  });

  test('an owner is told to hand the family on before deleting it', async () => {
    const phone = await walk(family.alex, /Account$/, 'Delete account');

    expect(await phone.findByText(/^You own Rivera Family/)).toBeOnTheScreen();
  });
});

describe('after the trial', () => {
  beforeEach(() => world.clock.set(TRIAL_END));

  test('subscribing takes the banner away', async () => {
    const phone = await walk(family.alex, READ_ONLY, 'Subscribe');
    await phone.findByText('Subscribed');

    await phone.press('Back');

    expect(phone.queryByText(READ_ONLY)).toBeNull();
  });

  test('an earlier purchase can be restored', async () => {
    const phone = await walk(family.alex, READ_ONLY);
    phone.device.billing.entitlement = 'active';

    await phone.press('Restore purchase');

    expect(await phone.findByText('Subscribed')).toBeVisible();
  });

  test('a store that does not answer shows an error and changes nothing', async () => {
    const phone = await walk(family.alex, READ_ONLY);
    phone.device.billing.reachable = false;

    await phone.press('Subscribe');

    expect(await phone.findByText(/^The store can’t be reached/)).toBeOnTheScreen();
    expect(phone.getByText('No active subscription')).toBeVisible();
  });

  test('a subscription that lapsed in the store is noticed on returning to the app', async () => {
    const { familyId, alex } = family;
    await alex.put(`/families/${familyId}/subscription`, { receipt: 'active' });
    const phone = await walk(alex);
    phone.device.billing.entitlement = 'expired';

    act(() => phone.device.setAppState('active'));

    expect(await phone.findByText(READ_ONLY)).toBeVisible();
  });

  test('a build without store billing says that purchases are unavailable', async () => {
    const device = await prepareDevice(world, family.alex);
    const phone = launchOn({ ...device, billing: unavailableBilling });

    await phone.press(READ_ONLY);

    expect(await phone.findByText('Purchases are unavailable')).toBeVisible();
  });

  test('the banner tells a caregiver who can subscribe', async () => {
    const phone = await walk(family.rosa, READ_ONLY);

    expect(await phone.findByText('Alex manages this family’s subscription')).toBeVisible();
    expect(phone.queryByText('Subscribe')).toBeNull();
  });
});
