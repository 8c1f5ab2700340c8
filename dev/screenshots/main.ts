import type { BrowserPhone } from '../preview/browser.ts';
import { endTrial } from '../preview/panelRoutes.ts';
import { startThrowawayPreview } from '../preview/throwawayPreview.ts';
import { addSampleFamily } from '../sample/addSampleFamily.ts';
import { TEST_LOGINS } from '../sample/logins.ts';
import { createCamera } from './camera.ts';
import { CAREGIVER_TOUR, OWNER_TOUR, READ_ONLY_TOUR, type Tour } from './tours.ts';

// The sample family and Chromium both take the process's zone.
process.env.TZ = 'America/New_York';

const preview = await startThrowawayPreview(Date.parse('2027-01-07T09:00'));
const { shoot, faults } = createCamera();

const relaunch = async (phone: BrowserPhone): Promise<void> => {
  await phone.page.reload();
  await phone.read('Next transfer');
};

const shootTour = async (email: string, tour: Tour): Promise<void> => {
  const phone = await preview.signIn(email);
  await phone.read('Next transfer');
  for (const [name, controls] of Object.entries(tour)) {
    for (const control of controls) await phone.press(control);
    await shoot(phone, name);
    await relaunch(phone);
  }
};

const shootWelcome = async (): Promise<void> => {
  const stranger = await preview.openPhone();
  await stranger.read('Send code');
  await shoot(stranger, 'sign-in');
  await stranger.type('Email', 'robin@example.com');
  await stranger.press('Send code');
  await stranger.type('6-digit code', '407');
  await shoot(stranger, 'sign-in-code');

  const newcomer = await preview.signIn('robin@example.com');
  await newcomer.read('Create family');
  await shoot(newcomer, 'create-family');

  const alex = await preview.signIn(TEST_LOGINS.alex.email);
  for (const control of [
    'Family',
    /^Family members/,
    'Invite someone',
    'Create invite link',
    'Copy link',
  ]) {
    await alex.press(control);
  }
  await newcomer.press('Join a family');
  await newcomer.type('Invite link', await alex.page.evaluate('navigator.clipboard.readText()'));
  await newcomer.press('Open invite');
  await newcomer.read('Join Rivera Family');
  await shoot(newcomer, 'join-family');
};

const shootNewFamily = async (): Promise<void> => {
  const phone = await preview.signIn('jo@example.com');
  await phone.type('Family name', 'Okafor Family');
  await phone.type('Your name', 'Jo');
  await phone.press('Create family');
  await phone.read('Add your first child');
  await shoot(phone, 'new-family');
};

const shootLock = async (): Promise<void> => {
  const phone = await preview.signIn(TEST_LOGINS.sam.email);
  for (const control of ['Family', /^Security/, 'App lock', /^Immediately/])
    await phone.press(control);
  await phone.page.evaluate(`
    device.lockPrompt.answer = null;
    device.setAppState('background');
    device.setAppState('active');
  `);
  await shoot(phone, 'lock');
};

const shootOffline = async (): Promise<void> => {
  const phone = await preview.signIn(TEST_LOGINS.sam.email);
  await phone.press('Medications');
  await phone.page.evaluate('device.network.setAirplaneMode(true)');
  for (const control of ['Log dose of Ibuprofen', 'Save dose', 'History'])
    await phone.press(control);
  await phone.page.getByText('Saved on this phone').waitFor({ state: 'hidden' });
  await shoot(phone, 'offline');
};

try {
  await addSampleFamily(preview.server);
  await shootTour(TEST_LOGINS.alex.email, OWNER_TOUR);
  await shootTour(TEST_LOGINS.rosa.email, CAREGIVER_TOUR);
  await shootWelcome();
  await shootLock();
  await shootOffline();

  const family = await preview.server.database
    .selectFrom('families')
    .select('id')
    .executeTakeFirstOrThrow();
  await endTrial(preview.server, family.id);
  await shootTour(TEST_LOGINS.alex.email, READ_ONLY_TOUR);
  await shootNewFamily();
} finally {
  await preview.close();
}

console.log([...faults, `${faults.length} contrast or label faults`].join('\n'));
process.exitCode = faults.length > 0 ? 1 : 0;
