import { act } from '@testing-library/react-native';

import { addMedication } from '../support/doses.ts';
import { anEvent } from '../support/events.ts';
import { openPhone } from '../support/phone.tsx';
import { foundFamily, gatherRiveras, TRIAL_END } from '../support/riveras.ts';
import { signInOn } from '../support/signIn.ts';
import { freshEmail, setUpWorld } from '../support/world.ts';

const world = setUpWorld();

const eventFor = ({ familyId, id }, title) =>
  anEvent('15:00', '16:00', { familyId, childIds: [id], title });

test('New user signs in', async () => {
  const phone = await openPhone(world);
  await signInOn(phone, world, freshEmail());

  await phone.type('Family name', 'Rivera Family');
  await phone.type('Your name', 'Alex');
  await phone.press('Create family');

  expect(await phone.findByText('Add your first child')).toBeVisible();
  await phone.openTab('Family');
  expect(await phone.findByText('Rivera Family')).toBeVisible();
  expect(phone.getByText('Owner · Account')).toBeVisible();
});

test('Caregiver visibility', async () => {
  const { alex, rosa, mia, leo, changesFor } = await gatherRiveras(world);
  await alex.create('/events', eventFor(mia, 'Ballet'));
  await alex.create('/events', eventFor(leo, 'Swimming'));
  await addMedication(alex, mia, { name: 'Amoxicillin' });
  await addMedication(alex, leo, { name: 'Cetirizine' });

  const phone = await openPhone(world, rosa);

  await phone.openTab('Calendar');
  expect(await phone.findByText('Swimming')).toBeVisible();
  expect(phone.queryByText(/Ballet|Mia/)).toBeNull();
  await phone.openTab('Medications');
  expect(await phone.findByText(/^Cetirizine/)).toBeVisible();
  expect(phone.queryByText(/Amoxicillin|Mia/)).toBeNull();
  expect(JSON.stringify(await changesFor(rosa))).not.toMatch(/Ballet|Amoxicillin|Mia/);
});

test('Invite link', async () => {
  const alexsPhone = await openPhone(world, (await foundFamily(world)).alex);
  await alexsPhone.openTab('Family');
  await alexsPhone.press(/^Family members/);
  await alexsPhone.press('Invite someone');
  await alexsPhone.press(/^Co-parent/);
  await alexsPhone.press('Create invite link');
  await alexsPhone.press('Copy link');
  const [link] = alexsPhone.device.handedOver.copied;

  const samsPhone = await openPhone(world, null, { initialUrl: link });
  await signInOn(samsPhone, world, freshEmail());
  await samsPhone.findByText('Join Rivera Family');
  await samsPhone.type('Your name', 'Sam');
  await samsPhone.press('Accept');

  await alexsPhone.press('Done');
  expect(await alexsPhone.findByText("Co-parent · Sam's home")).toBeVisible();

  await samsPhone.findByText('Add your first child');
  act(() => samsPhone.device.openLink(link));
  expect(await samsPhone.findByText('This invite is no longer valid')).toBeVisible();
  await samsPhone.press('Open family');
  expect(await samsPhone.findByText('Add your first child')).toBeVisible();
});

test('Trial expiry', async () => {
  const { alex, mia, changesFor } = await gatherRiveras(world);
  await addMedication(alex, mia);
  world.clock.set(TRIAL_END);
  const phone = await openPhone(world, alex);

  await phone.openTab('Calendar');
  await phone.press('Add event');
  expect(await phone.findByText('Read-only – subscription needed')).toBeVisible();
  expect(phone.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect((await alex.post('/events', eventFor(mia, 'Ballet'))).status).toBe(402);

  await phone.press('Back');
  await phone.openTab('Medications');
  await phone.press('Log dose of Amoxicillin');
  await phone.press('Save dose');
  await phone.findByText('Dose logged');
  expect((await changesFor(alex)).doses).toMatchObject([{ medicationName: 'Amoxicillin' }]);
});
