import { sql } from 'kysely';

import { resetPhonesIfRestored } from '../../../server/src/database/restore.ts';
import { addMedication, doseOf } from '../../../tests/support/doses.ts';
import { prepareDevice } from '../../../tests/support/phone.tsx';
import { launchStoreOn } from '../../../tests/support/phoneStore.ts';
import { gatherRiveras } from '../../../tests/support/riveras.ts';
import { setUpWorld } from '../../../tests/support/world.ts';
import { syncNow } from '../sync/syncNow.ts';

const world = setUpWorld();

const treatLeo = async () => {
  const family = await gatherRiveras(world);
  const { alex, rosa, leo, changesFor } = family;
  const medication = await addMedication(alex, leo);
  const rosasPhone = await launchStoreOn(await prepareDevice(world, rosa));
  const sync = () => rosasPhone.dispatch(syncNow());
  await sync();

  return {
    ...family,
    rosasPhone,
    sync,
    give: (giver, time, fields = {}) => giver.create('/doses', doseOf(medication, time, fields)),
    /** Rosa's phone sees the doses, a restore loses them, and her phone syncs again. */
    dosesAfterRestore: async () => {
      await sync();
      await sql`delete from doses; truncate known_copy`.execute(world.server.database);
      await resetPhonesIfRestored(world.server.database);
      await sync();
      await sync();
      return (await changesFor(alex)).doses;
    },
  };
};

test("after a restore, a phone sends its user's lost dose again, and nobody else's", async () => {
  const { alex, rosa, give, dosesAfterRestore } = await treatLeo();
  await give(alex, '01:00');
  const dose = await give(rosa, '08:05', { note: 'With breakfast' });

  expect(await dosesAfterRestore()).toEqual([{ ...dose, id: expect.any(String) }]);
});

test('a dose that was marked in error does not come back as one that counts', async () => {
  const { rosa, give, dosesAfterRestore } = await treatLeo();
  const dose = await give(rosa, '08:05');
  await rosa.create(`/doses/${dose.id}/error`, {});

  expect(await dosesAfterRestore()).toEqual([]);
});

test('a confirmed second dose does not come back as a possible double dose', async () => {
  const { rosa, give, dosesAfterRestore } = await treatLeo();
  const first = await give(rosa, '08:05');
  await give(rosa, '08:30', { confirmedDoseIds: [first.id] });

  expect(await dosesAfterRestore()).toMatchObject([{ doubleDoseIds: [] }, { doubleDoseIds: [] }]);
});

test.each([
  ['gains', ({ leo, mia }) => [leo.id, mia.id]],
  ['loses', () => []],
])('a reset because a caregiver %s a child queues nothing', async (_, childIdsIn) => {
  const family = await treatLeo();
  const { familyId, alex, rosa, rosasPhone, give, sync } = family;
  await give(rosa, '2026-10-01 08:05');
  await give(rosa, '08:05');
  await sync();

  await alex.put(`/families/${familyId}/members/${rosa.id}/children`, {
    childIds: childIdsIn(family),
  });
  await sync();

  expect(rosasPhone.getState().queue).toEqual([]);
});
