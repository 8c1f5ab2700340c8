import { addMedication, doseOf } from '../../../tests/support/doses.ts';
import { gatherRiveras } from '../../../tests/support/riveras.ts';
import { isoAt } from '../../../tests/support/time.ts';
import { setUpWorld } from '../../../tests/support/world.ts';

const world = setUpWorld();

const giveMia = async (...times) => {
  const family = await gatherRiveras(world);
  const medication = await addMedication(family.alex, family.mia);
  const doses = [];
  for (const time of times) {
    const confirmedDoseIds = doses.map(({ id }) => id);
    doses.push(await family.alex.create('/doses', doseOf(medication, time, { confirmedDoseIds })));
  }
  return { ...family, medication, doses };
};

const timesOf = ({ doses }) => doses.map(dose => dose.givenAt).sort();

test('a full load carries the doses of the last 30 days, and says so', async () => {
  const { alex, changesFor } = await giveMia('2026-12-08 08:59', '2026-12-08 09:00', '08:05');

  const changes = await changesFor(alex);

  expect(timesOf(changes)).toEqual([isoAt('2026-12-08 09:00'), isoAt('08:05')]);
  expect(changes.dosesFrom).toBe(isoAt('2026-12-08 09:00'));
});

test("a full load carries a medication's latest dose that counts, however old", async () => {
  const { alex, changesFor, doses } = await giveMia(
    '2025-01-01 08:00',
    '2025-02-01 08:00',
    '2025-03-01 08:00',
  );
  await alex.create(`/doses/${doses[2].id}/error`, {});

  expect(timesOf(await changesFor(alex))).toEqual([isoAt('2025-02-01 08:00')]);
});

test('when the latest dose is marked in error, the changes bring the one before it', async () => {
  const { alex, changesFor, doses } = await giveMia(
    '2025-01-01 08:00',
    '2025-02-01 08:00',
    '08:05',
  );
  const { revision } = await changesFor(alex);

  await alex.create(`/doses/${doses[2].id}/error`, {});

  expect(timesOf(await changesFor(alex, revision))).toEqual([
    isoAt('2025-02-01 08:00'),
    isoAt('08:05'),
  ]);
});

test('pages have no gap or repeat where doses share an instant', async () => {
  const { alex, mia, doses } = await giveMia(...Array(101).fill('2026-03-01 08:00'));
  const path = `/children/${mia.id}/doses`;

  const { body: first } = await alex.get(path);
  const { body: second } = await alex.get(
    `${path}?beforeAt=${first.next.givenAt}&beforeId=${first.next.id}`,
  );

  const pagedIds = [...first.doses, ...second.doses].map(({ id }) => id);
  expect(pagedIds).toEqual(
    doses
      .map(({ id }) => id)
      .sort()
      .reverse(),
  );
  expect([first.doses.length, second.next]).toEqual([100, null]);
});

test('a page can be limited to one medication', async () => {
  const { alex, mia, medication, doses } = await giveMia('08:05');
  await alex.create(
    '/doses',
    doseOf(await addMedication(alex, mia, { name: 'Ibuprofen' }), '08:30'),
  );

  const { body } = await alex.get(`/children/${mia.id}/doses?medicationId=${medication.id}`);

  expect(body).toEqual({ doses, next: null });
});

test("a caregiver gets no other child's doses, by page or by sync", async () => {
  const { rosa, mia, changesFor } = await giveMia('08:05');

  expect((await rosa.get(`/children/${mia.id}/doses`)).status).toBe(404);
  expect(await changesFor(rosa)).toMatchObject({ medications: [], doses: [] });
});
