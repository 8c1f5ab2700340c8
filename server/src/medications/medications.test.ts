import { addMedication, AMOXICILLIN, doseOf } from '../../../tests/support/doses.ts';
import { foundFamily, gatherRiveras } from '../../../tests/support/riveras.ts';
import { at, isoAt } from '../../../tests/support/time.ts';
import { setUpWorld } from '../../../tests/support/world.ts';

const world = setUpWorld();

const prescribe = async () => {
  const family = await gatherRiveras(world);
  const medication = await addMedication(family.alex, family.leo);
  return { ...family, medication, path: `/medications/${medication.id}` };
};

test("a new medication reaches the child's caregiver", async () => {
  const { rosa, medication, changesFor } = await prescribe();

  expect(medication).toMatchObject({ ...AMOXICILLIN, active: true, endDate: null });
  expect((await changesFor(rosa)).medications).toEqual([medication]);
});

test('a refusal names the field at fault', async () => {
  const { alex, path } = await prescribe();

  expect(await alex.put(path, { ...AMOXICILLIN, times: [] })).toMatchObject({
    status: 400,
    body: { field: 'times' },
  });
});

test("a medication cannot be added for another family's child", async () => {
  const { leo } = await gatherRiveras(world);
  const { alex: outsider, familyId } = await foundFamily(world);

  const reply = await outsider.post('/medications', { ...AMOXICILLIN, familyId, childId: leo.id });

  expect(reply).toMatchObject({ status: 400, body: { field: 'childId' } });
});

test('an edit cannot move a medication to another child', async () => {
  const { alex, mia, leo, path } = await prescribe();

  expect((await alex.put(path, { ...AMOXICILLIN, childId: mia.id })).body.childId).toBe(leo.id);
});

test('a new schedule applies from the moment of the edit', async () => {
  const { sam, path } = await prescribe();
  world.clock.set(at('12:00'));

  expect((await sam.put(path, { ...AMOXICILLIN, times: ['07:00'] })).body).toMatchObject({
    times: ['07:00'],
    scheduleFrom: isoAt('12:00'),
    formerSchedules: [{ times: ['08:00'], until: isoAt('12:00') }],
  });
});

test('a caregiver can neither edit nor stop a medication', async () => {
  const { rosa, path } = await prescribe();

  expect((await rosa.put(path, AMOXICILLIN)).status).toBe(403);
  expect((await rosa.put(`${path}/active`, { active: false })).status).toBe(403);
});

test('an edit does not restart a medication that the other parent has just stopped', async () => {
  const { alex, sam, path } = await prescribe();
  await sam.put(`${path}/active`, { active: false });

  expect((await alex.put(path, { ...AMOXICILLIN, doseAmount: 500 })).body.active).toBe(false);
});

test('a stopped medication still accepts a late dose', async () => {
  const { alex, medication, path } = await prescribe();
  await alex.put(`${path}/active`, { active: false });

  expect((await alex.post('/doses', doseOf(medication, '08:05'))).status).toBe(201);
});

test.each([
  ['a stop', 200, '/active', { active: false }],
  ['an edit that only stops', 200, '', { ...AMOXICILLIN, active: false }],
  ['a restart', 402, '/active', { active: true }],
  ['an edit', 402, '', { ...AMOXICILLIN, doseAmount: 500, active: false }],
])('after the trial, %s gets %i', async (_, status, ending, body) => {
  const { alex, familyId, path } = await prescribe();
  await world.server.database
    .updateTable('families')
    .set({ trialEndsAt: isoAt('08:00') })
    .where('id', '=', familyId)
    .execute();

  expect((await alex.put(path + ending, body)).status).toBe(status);
});
