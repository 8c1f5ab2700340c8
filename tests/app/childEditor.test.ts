import { openPhone } from '../support/phone.tsx';
import { gatherRiveras } from '../support/riveras.ts';
import { setUpWorld } from '../support/world.ts';

const world = setUpWorld();

const openChildren = async member => {
  const phone = await openPhone(world, member);
  await phone.openTab('Family');
  await phone.press(/^Children/);
  return phone;
};

const startAddingAda = async parent => {
  const phone = await openChildren(parent);
  await phone.press('Add child');
  await phone.type('Name', 'Ada');
  return phone;
};

test("a child added on one phone appears on the other parent's", async () => {
  const { alex, sam } = await gatherRiveras(world);
  const samsPhone = await openChildren(sam);
  const alexsPhone = await startAddingAda(alex);

  await alexsPhone.press('Save');

  expect(await samsPhone.findByText('Ada')).toBeVisible();
});

test("the server's objection shows under its field", async () => {
  const phone = await startAddingAda((await gatherRiveras(world)).alex);
  await phone.pick('Birth date', '2030-01-01');

  await phone.press('Save');

  expect(await phone.findByText('A birth date cannot be in the future')).toBeVisible();
});

test('a save with no network says so and keeps what was typed', async () => {
  const phone = await startAddingAda((await gatherRiveras(world)).alex);
  phone.device.network.setAirplaneMode(true);

  await phone.press('Save');

  expect(await phone.findByText(/can’t be reached/)).toBeOnTheScreen();
  expect(phone.getByLabelText('Name')).toHaveDisplayValue('Ada');
});

test('leaving with unsaved changes asks first', async () => {
  const phone = await startAddingAda((await gatherRiveras(world)).alex);

  await phone.press('Back');

  expect(await phone.findByText('Discard your changes?')).toBeOnTheScreen();
});
