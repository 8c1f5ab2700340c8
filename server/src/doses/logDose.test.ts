import { addMedication, AMOXICILLIN, doseOf } from '../../../tests/support/doses.ts';
import { foundFamily, gatherRiveras } from '../../../tests/support/riveras.ts';
import { at, isoAt } from '../../../tests/support/time.ts';
import { setUpWorld } from '../../../tests/support/world.ts';

const world = setUpWorld();

/** The Riveras at 22:00, with a medication for Leo. */
const treatLeo = async (fields = {}) => {
  const family = await gatherRiveras(world);
  const medication = await addMedication(family.alex, family.leo, fields);
  world.clock.set(at('22:00'));
  return {
    ...family,
    medication,
    log: (giver, time, extra = {}) => giver.post('/doses', doseOf(medication, time, extra)),
    savedDoses: async () => (await family.changesFor(family.alex)).doses,
  };
};

const twenty = request => Promise.all(Array.from({ length: 20 }, (_, index) => request(index)));
const countWith = (status, replies) => replies.filter(reply => reply.status === status).length;

test('a dose is saved with its medication, giver and household', async () => {
  const { rosa, log } = await treatLeo();

  expect(await log(rosa, '08:10', { note: ' with juice ' })).toMatchObject({
    status: 201,
    body: {
      medicationName: 'Amoxicillin',
      amount: 250,
      unit: 'mg',
      note: 'with juice',
      givenAt: isoAt('08:10'),
      givenBy: rosa.id,
      giverName: 'Rosa',
      household: "Alex's home",
    },
  });
});

test.each([
  ['04:04', 201],
  ['04:05', 409],
  ['12:05', 409],
  ['12:06', 201],
])('against a dose at 08:05, one at %s gets %i', async (time, status) => {
  const { alex, sam, log } = await treatLeo();
  await log(sam, '08:05');

  expect((await log(alex, time)).status).toBe(status);
});

test('a clash names the earlier dose and saves nothing', async () => {
  const { alex, sam, log, savedDoses } = await treatLeo();
  const { body: first } = await log(sam, '08:05');

  expect((await log(alex, '09:00')).body).toEqual({
    code: 'dose_too_close',
    message: 'Dose already logged at 08:05 by Sam',
    doses: [first],
  });
  expect(await savedDoses()).toEqual([first]);
});

test('a minimum gap widens the check', async () => {
  const { alex, log } = await treatLeo({ minGapHours: 168 });
  await log(alex, '2026-12-31 09:00');

  expect((await log(alex, '09:00')).status).toBe(409);
});

test('a dose of a stopped medication of the same name clashes', async () => {
  const { alex, leo, log } = await treatLeo();
  const older = await addMedication(alex, leo, { name: ' AMOXI cillin', active: false });
  await alex.create('/doses', doseOf(older, '08:05'));

  expect((await log(alex, '09:00')).status).toBe(409);
});

test('a medication renamed to match another shares its check', async () => {
  const { alex, leo, log } = await treatLeo();
  const misspelt = await addMedication(alex, leo, { name: 'Amoxycillin' });
  await alex.create('/doses', doseOf(misspelt, '08:05'));

  await alex.put(`/medications/${misspelt.id}`, AMOXICILLIN);

  expect((await log(alex, '09:00')).status).toBe(409);
});

test('a dose clashes under the name it was logged with after its medication is renamed', async () => {
  const { alex, leo, medication, log } = await treatLeo();
  await log(alex, '08:05');
  await alex.put(`/medications/${medication.id}`, { ...AMOXICILLIN, name: 'Old bottle' });

  const newBottle = await addMedication(alex, leo, { name: 'Amoxicillin' });

  expect((await alex.post('/doses', doseOf(newBottle, '09:00'))).status).toBe(409);
});

test('a medication renamed to another medicine no longer clashes with its later doses', async () => {
  const { alex, leo, log } = await treatLeo();
  const reused = await addMedication(alex, leo);
  await alex.put(`/medications/${reused.id}`, { ...AMOXICILLIN, name: 'Cefdinir' });

  await alex.create('/doses', doseOf(reused, '08:05'));

  expect((await log(alex, '09:00')).status).toBe(201);
});

test("a sibling's dose of the same medicine does not clash", async () => {
  const { alex, mia, log } = await treatLeo();
  await alex.create('/doses', doseOf(await addMedication(alex, mia), '08:05'));

  expect((await log(alex, '08:05')).status).toBe(201);
});

test('a confirmation is stored with the dose, which is not marked', async () => {
  const { alex, sam, log } = await treatLeo();
  const { body: first } = await log(sam, '08:05');

  expect(await log(alex, '09:00', { confirmedDoseIds: [first.id] })).toMatchObject({
    status: 201,
    body: { confirmedDoseIds: [first.id], doubleDoseIds: [] },
  });
});

test('a confirmation does not cover a dose that the person was not shown', async () => {
  const { alex, sam, rosa, log } = await treatLeo();
  const { body: shown } = await log(sam, '08:05');
  const { body: unseen } = await log(rosa, '08:55', { confirmedDoseIds: [shown.id] });

  expect(await log(alex, '09:00', { confirmedDoseIds: [shown.id] })).toMatchObject({
    status: 409,
    body: { doses: [unseen] },
  });
});

test('of twenty simultaneous unconfirmed doses, one is saved', async () => {
  const { alex, sam, log, savedDoses } = await treatLeo();

  const replies = await twenty(index => log(index % 2 ? alex : sam, '08:05'));

  expect([countWith(201, replies), countWith(409, replies)]).toEqual([1, 19]);
  expect(await savedDoses()).toHaveLength(1);
});

test('twenty replays of one clientId save one dose', async () => {
  const { alex, log, savedDoses } = await treatLeo();

  const replies = await twenty(() => log(alex, '08:05', { clientId: 'replayed' }));

  expect([countWith(201, replies), countWith(200, replies)]).toEqual([1, 19]);
  expect(await savedDoses()).toEqual([replies[0].body]);
});

test("the clientId of another child's dose is refused without showing that dose", async () => {
  const { alex, rosa, mia, log } = await treatLeo();
  await alex.create(
    '/doses',
    doseOf(await addMedication(alex, mia), '08:05', { clientId: 'taken' }),
  );

  expect((await log(rosa, '08:05', { clientId: 'taken' })).body).toEqual({
    code: 'invalid',
    field: 'clientId',
    message: 'This clientId belongs to another dose',
  });
});

test('a time from a fast clock is brought back to now', async () => {
  const { alex, log } = await treatLeo();

  expect((await log(alex, '22:07')).body.givenAt).toBe(isoAt('22:00'));
});

test.each([
  { amount: 0 },
  { amount: 10001 },
  { amount: 0.0001 },
  { clientId: '\0' },
  { unit: 'cup' },
  { givenAt: 'today' },
])('a dose with %j is refused', async fields => {
  const { alex, log } = await treatLeo();

  expect((await log(alex, '08:05', fields)).status).toBe(400);
});

test('nobody logs a dose for a child they may not see', async () => {
  const { alex, rosa, mia, log } = await treatLeo();
  const { alex: outsider } = await foundFamily(world);
  const forMia = await addMedication(alex, mia);

  expect((await rosa.post('/doses', doseOf(forMia, '08:05'))).status).toBe(404);
  expect((await log(outsider, '08:05')).status).toBe(404);
});

describe('a queued dose', () => {
  test('that clashes is kept, and both doses are marked', async () => {
    const { alex, sam, log, changesFor } = await treatLeo();
    const { body: first } = await log(sam, '08:05', { queued: true });
    const { revision } = await changesFor(alex);

    const { body: second } = await log(alex, '08:20', { queued: true });

    expect((await changesFor(alex, revision)).doses).toEqual(
      expect.arrayContaining([
        { ...first, doubleDoseIds: [second.id] },
        { ...second, doubleDoseIds: [first.id] },
      ]),
    );
  });

  test('that was confirmed by its clientId before it arrived is not marked', async () => {
    const { alex, log } = await treatLeo();
    await log(alex, '09:00', { confirmedDoseIds: ['still-queued'] });

    const { body } = await log(alex, '08:05', { clientId: 'still-queued', queued: true });

    expect(body.doubleDoseIds).toEqual([]);
  });

  test('can be confirmed by its clientId after it arrived', async () => {
    const { alex, log } = await treatLeo();
    await log(alex, '08:05', { clientId: 'was-queued', queued: true });

    expect((await log(alex, '09:00', { confirmedDoseIds: ['was-queued'] })).status).toBe(201);
  });

  test('keeps its mark when the minimum gap is later removed', async () => {
    const { alex, sam, medication, log, savedDoses } = await treatLeo({ minGapHours: 6 });
    await log(sam, '08:00');
    await log(alex, '13:00', { queued: true });

    await alex.put(`/medications/${medication.id}`, AMOXICILLIN);

    expect((await savedDoses()).map(dose => dose.doubleDoseIds.length)).toEqual([1, 1]);
  });

  test('loses its mark when the other dose is marked in error', async () => {
    const { alex, rosa, log, savedDoses } = await treatLeo();
    const { body: mistake } = await log(rosa, '08:05');
    const { body: kept } = await log(alex, '08:20', { queued: true });

    await rosa.create(`/doses/${mistake.id}/error`, {});

    expect(await savedDoses()).toContainEqual({ ...kept, doubleDoseIds: [] });
  });
});

describe('marking a dose in error', () => {
  test('records who did it first, and when', async () => {
    const { alex, sam, rosa, log } = await treatLeo();
    const { body: dose } = await log(rosa, '08:05');
    await sam.create(`/doses/${dose.id}/error`, {});
    world.clock.set(at('23:00'));

    expect(await alex.create(`/doses/${dose.id}/error`, {})).toEqual({
      ...dose,
      errorBy: sam.id,
      errorAt: isoAt('22:00'),
    });
  });

  test('takes it out of the check', async () => {
    const { alex, log } = await treatLeo();
    const { body: dose } = await log(alex, '08:05');

    await alex.create(`/doses/${dose.id}/error`, {});

    expect((await log(alex, '08:06')).status).toBe(201);
  });

  test("is refused to a caregiver for someone else's dose", async () => {
    const { alex, rosa, log } = await treatLeo();
    const { body: dose } = await log(alex, '08:05');

    expect((await rosa.post(`/doses/${dose.id}/error`)).status).toBe(403);
  });

  test('stays open after the trial, as logging does', async () => {
    const { alex, familyId, log } = await treatLeo();
    await world.server.database
      .updateTable('families')
      .set({ entitlement: 'expired' })
      .where('id', '=', familyId)
      .execute();

    const { body: dose } = await log(alex, '08:05');

    expect((await alex.post(`/doses/${dose.id}/error`)).status).toBe(200);
  });
});

describe('the database itself', () => {
  const asMember = (member, familyId, query) =>
    world.server.store.write({ userId: member.id, familyId, by: 'members' }, ({ db }) =>
      query(db).executeTakeFirst(),
    );

  /** Inserts a saved dose's row again under a new id. */
  const insertCopy = async (member, dose, changes) => {
    const row = await world.server.database
      .selectFrom('doses')
      .selectAll()
      .where('id', '=', dose.id)
      .executeTakeFirst();
    const copy = { ...row, id: crypto.randomUUID(), clientId: 'copy', ...changes };
    return asMember(member, dose.familyId, db => db.insertInto('doses').values(copy));
  };

  test("refuses a dose in someone else's name", async () => {
    const { alex, sam, log } = await treatLeo();
    const { body: dose } = await log(sam, '08:05');

    await expect(insertCopy(alex, dose, { givenBy: sam.id })).rejects.toThrow('row-level security');
  });

  test("refuses a caregiver's dose for another child", async () => {
    const { alex, rosa, mia } = await treatLeo();
    const dose = await alex.create('/doses', doseOf(await addMedication(alex, mia), '08:05'));

    await expect(insertCopy(rosa, dose, { givenBy: rosa.id })).rejects.toThrow(
      'row-level security',
    );
  });

  test("lets no caregiver mark someone else's dose", async () => {
    const { alex, rosa, familyId, log } = await treatLeo();
    await log(alex, '08:05');
    const mark = { errorBy: rosa.id, errorAt: isoAt('22:00') };

    const result = await asMember(rosa, familyId, db => db.updateTable('doses').set(mark));

    expect(Number(result.numUpdatedRows)).toBe(0);
  });

  test.each([
    ['edit', db => db.updateTable('doses').set({ givenAt: isoAt('07:00') })],
    ['delete', db => db.deleteFrom('doses')],
  ])('lets not even the owner %s a dose', async (_, query) => {
    const { alex, familyId } = await treatLeo();

    await expect(asMember(alex, familyId, query)).rejects.toThrow('permission denied');
  });
});
