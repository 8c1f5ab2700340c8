// Two new parents, in two browser tabs, do the app's main job. Prints what they saw, as JSON.
import { startThrowawayPreview } from '../../dev/preview/throwawayPreview.ts';

const IN_NEW_YORK = { timezoneId: 'America/New_York' };

const foundFamily = async alex => {
  await alex.type('Family name', 'Rivera Family');
  await alex.type('Your name', 'Alex');
  await alex.press('Create family');
  await alex.press('Add your first child');
  await alex.type('Name', 'Mia');
  await alex.press('Save');
};

const invite = async (alex, sam) => {
  await alex.press(/^Invite a co-parent/);
  await alex.press('Create invite link');
  await alex.press('Copy link');
  await alex.press('Back');
  await sam.press('Join a family');
  await sam.type('Invite link', await alex.page.evaluate('navigator.clipboard.readText()'));
  await sam.press('Open invite');
  const heading = await sam.read('Join Rivera');
  await sam.type('Your name', 'Sam');
  await sam.press('Accept');
  return heading;
};

const addBlock = async (phone, parent, [from, transferTime], [to, endTime]) => {
  await phone.press('Add event');
  await phone.press('Custody');
  await phone.press(parent);
  await phone.pick('From', from);
  await phone.pick('Transfer time', transferTime);
  await phone.pick('To', to);
  await phone.pick('Ends at', endTime);
  await phone.press('Save');
};

const shareCustody = async (alex, sam) => {
  await sam.press('Calendar');
  await alex.press('Calendar');
  await addBlock(alex, 'Alex', ['2027-01-08', '17:00'], ['2027-01-10', '17:00']);
  const nights = await sam.read(/[1-9] nights/);
  await addBlock(sam, 'Sam', ['2027-01-09', '10:00'], ['2027-01-11', '10:00']);
  const overlap = await sam.read('Not saved');
  await sam.press('Back');
  await sam.press('Discard changes');
  return { nights, overlap };
};

const shareDoses = async (alex, sam) => {
  await alex.press('Medications');
  await alex.press('Add medication');
  await alex.type('Name', 'Ibuprofen');
  await alex.type('Dose amount', '100');
  await alex.press('mg');
  await alex.press('As needed');
  await alex.press('Save');
  await sam.press('Medications');
  await sam.press('History');

  await alex.press('Log dose of Ibuprofen');
  await alex.press('Save dose');
  const history = await sam.read(/^Alex ·/);

  await sam.press('Back');
  await sam.press('Log dose of Ibuprofen');
  const warning = await sam.read('Dose already logged');
  await sam.press('Log another dose anyway');
  return { history, warning, count: await alex.read('doses in the last') };
};

const preview = await startThrowawayPreview(Date.parse('2027-01-07T09:00-05:00'));
try {
  const alex = await preview.signIn('alex@example.com', IN_NEW_YORK);
  const sam = await preview.signIn('sam@example.com', IN_NEW_YORK);
  await foundFamily(alex);
  const seen = {
    invite: await invite(alex, sam),
    ...(await shareCustody(alex, sam)),
    ...(await shareDoses(alex, sam)),
    complaints: preview.complaints,
  };
  console.log(JSON.stringify(seen));
} finally {
  await preview.close();
}
