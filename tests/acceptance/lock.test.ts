import { MINUTE } from '@twinporch/domain';

import { openPhone } from '../support/phone.tsx';
import { foundFamily } from '../support/riveras.ts';
import { setUpWorld } from '../support/world.ts';

const world = setUpWorld();

test('App lock', async () => {
  const { alex } = await foundFamily(world);
  const phone = await openPhone(world, alex);
  const { lockPrompt, setAppState } = phone.device;
  await phone.openTab('Family');
  await phone.press(/^Security/);
  await phone.press('App lock');
  await phone.press('After 1 minute');
  Object.assign(lockPrompt, { answer: null, asked: [] });

  setAppState('background');
  world.clock.advance(2 * MINUTE);
  setAppState('active');

  expect(await phone.findByText('Twinporch is locked')).toBeVisible();
  expect(phone.queryByText('After 1 minute')).toBeNull();
  expect(lockPrompt.asked).toEqual(['biometry']);

  lockPrompt.finish('passed');

  expect(await phone.findByText('After 1 minute')).toBeVisible();
  expect(world.inbox.emails).toEqual([]);
});
