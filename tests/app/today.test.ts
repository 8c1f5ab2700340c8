import { waitFor } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { addMedication, doseOf } from '../support/doses.ts';
import { aBlock, anEvent } from '../support/events.ts';
import { launchOn, openPhone } from '../support/phone.tsx';
import { foundFamily, gatherRiveras } from '../support/riveras.ts';
import { addTask } from '../support/tasks.ts';
import { at, isoAt } from '../support/time.ts';
import { setUpWorld } from '../support/world.ts';

const world = setUpWorld();

const addEvent = ({ alex, familyId }, children, event) =>
  alex.create('/events', { ...event, familyId, childIds: children.map(child => child.id) });

describe('custody', () => {
  const samUntilTomorrowThenAlex = async () => {
    const family = await gatherRiveras(world);
    const { alex, sam, mia, leo } = family;
    await addEvent(family, [mia, leo], aBlock(sam.id, '2027-01-06 17:00', '2027-01-08 17:00'));
    await addEvent(family, [mia, leo], aBlock(alex.id, '2027-01-08 17:00', '2027-01-11 17:00'));
    return family;
  };

  test('says who has the children, and counts down to the transfer', async () => {
    const phone = await openPhone(world, (await samUntilTomorrowThenAlex()).alex);

    expect(await phone.findByText('Next transfer · in 1 day 8 h')).toBeVisible();
    expect(phone.getByText('Tomorrow, 5:00 PM')).toBeVisible();
    expect(phone.getByText('Mia and Leo come to you')).toBeVisible();
    expect(phone.getByText('With Sam now')).toBeVisible();
  });

  test.each([
    ['2027-01-08 17:00', 'With you now'],
    ['2027-01-11 15:00', 'Stay ends · in 2 hours'],
    ['2027-01-11 17:00', 'Not scheduled'],
  ])('moves on when the clock reaches %s: "%s"', async (time, text) => {
    const phone = await openPhone(world, (await samUntilTomorrowThenAlex()).alex);
    await phone.findByText('With Sam now');

    world.clock.set(at(time));

    expect(await phone.findByText(text)).toBeVisible();
  });

  test('names both homes while a swap keeps siblings apart', async () => {
    const family = await samUntilTomorrowThenAlex();
    const swap = aBlock(family.alex.id, '08:00', '12:00', { isSwap: true });
    await addEvent(family, [family.mia], swap);

    const phone = await openPhone(world, family.alex);

    expect(await phone.findByRole('button', { name: 'Mia goes to Sam' })).toHaveTextContent(
      /MiaWith you now.*LeoWith Sam now/,
    );
  });
});

test("at midnight the next day's events and tasks take over", async () => {
  const family = await gatherRiveras(world);
  await addEvent(family, [family.mia], anEvent('17:00', '18:00'));
  await addTask(family, { dueAt: isoAt('2027-01-08 09:00') });
  const phone = await openPhone(world, family.sam);
  await phone.findByText('Soccer practice');
  expect(phone.queryByText('Refill the inhaler')).toBeNull();

  world.clock.set(at('2027-01-08 00:00'));

  expect(await phone.findByText('Friday, Jan 8')).toBeVisible();
  expect(phone.getByText('Refill the inhaler')).toBeVisible();
  expect(phone.queryByText('Soccer practice')).toBeNull();
});

describe('doses', () => {
  test('a usual dose takes two taps', async () => {
    const { alex, mia, changesFor } = await gatherRiveras(world);
    await addMedication(alex, mia);
    const phone = await openPhone(world, alex);

    await phone.press('Log dose');
    await phone.press('Save dose');

    await waitFor(async () =>
      expect((await changesFor(alex)).doses).toMatchObject([{ amount: 250 }]),
    );
  });

  test('in the evening, the morning’s dose says that it is tomorrow’s', async () => {
    const { alex, mia } = await gatherRiveras(world);
    await addMedication(alex, mia, { times: ['08:00'] });
    world.clock.set(at('22:00'));

    const phone = await openPhone(world, alex);

    expect(await phone.findByText('Tomorrow')).toBeVisible();
  });

  test('with several medications, Log dose offers each with its last dose', async () => {
    const { alex, sam, mia, leo } = await gatherRiveras(world);
    await addMedication(alex, mia);
    const ibuprofen = await addMedication(alex, leo, {
      name: 'Ibuprofen',
      asNeeded: true,
      times: [],
    });
    await sam.create('/doses', doseOf(ibuprofen, '08:05'));
    const phone = await openPhone(world, alex);

    await phone.press('Log dose');

    expect(await phone.findByText(/^Leo · last given 8:05 AM by Sam/)).toBeOnTheScreen();
  });

  test('an open sheet stays and warns when the other home fills its slot', async () => {
    const { alex, sam, mia } = await gatherRiveras(world);
    const amoxicillin = await addMedication(alex, mia, { times: ['09:00'] });
    const phone = await openPhone(world, alex);
    await phone.press('Log Amoxicillin for Mia');

    await sam.create('/doses', doseOf(amoxicillin, '08:55'));

    expect(await phone.findByText('Dose already logged at 8:55 AM by Sam')).toBeOnTheScreen();
  });
});

describe('a new family', () => {
  test('is led from its first child to the invite and the custody schedule', async () => {
    const phone = await openPhone(world, (await foundFamily(world)).alex);

    await phone.press('Add your first child');
    await phone.type('Name', 'Mia');
    await phone.press('Save');

    expect(await phone.findByText('Invite a co-parent or caregiver')).toBeVisible();
    expect(phone.getByText('Set up the custody schedule')).toBeVisible();
  });

  test('is not shown a skipped step again', async () => {
    const { alex, familyId } = await foundFamily(world);
    await alex.create('/children', { familyId, name: 'Mia' });
    const phone = await openPhone(world, alex);
    await phone.press('Skip the custody schedule');

    phone.quit();
    const restarted = launchOn(phone.device);

    expect(await restarted.findByText('Invite a co-parent or caregiver')).toBeVisible();
    expect(restarted.queryByText('Set up the custody schedule')).toBeNull();
  });
});

test('a caregiver without a child is told why, and offered nothing to add', async () => {
  const { welcome } = await gatherRiveras(world);

  const phone = await openPhone(world, await welcome('Nina', 'caregiver'));

  expect(await phone.findByText(/No child is shared with you yet/)).toBeVisible();
  expect(phone.queryByRole('button', { name: /^(Add|Log)/ })).toBeNull();
});

test('the status bar is light only while Today is on screen', async () => {
  const phone = await openPhone(world, (await foundFamily(world)).alex);
  const barStyles = () => phone.UNSAFE_getAllByType(StatusBar).map(bar => bar.props.barStyle);
  await phone.findByText('Thursday, Jan 7');
  expect(barStyles()).toContain('light-content');

  await phone.openTab('Tasks');

  expect(barStyles()).not.toContain('light-content');
});
