import { waitFor } from '@testing-library/react-native';

import { addMedication, doseOf } from '../../../tests/support/doses.ts';
import { gatherRiveras } from '../../../tests/support/riveras.ts';
import { runPhone } from '../../../tests/support/runningPhone.tsx';
import { setUpWorld } from '../../../tests/support/world.ts';
import { logDose } from '../doses/logDose.ts';
import { selectDoses } from '../doses/selectors.ts';
import { syncNow } from '../sync/syncNow.ts';

const world = setUpWorld();

let alex, medication, firstDose, phone;
beforeEach(async () => {
  const family = await gatherRiveras(world);
  alex = family.alex;
  medication = await addMedication(alex, family.leo);
  firstDose = await alex.create('/doses', doseOf(medication, '2027-01-06 08:00'));
  phone = await runPhone(world.server, family.sam);
  await phone.dispatch(syncNow());
});

const keyEndingIn = ending => Object.keys(phone.disk).find(key => key.endsWith(ending));

const damage = ending => {
  const key = keyEndingIn(ending);
  phone.disk[key] = phone.disk[key].slice(0, 20);
};

test('a launch with a damaged cache loads the family anew', async () => {
  damage('doses/shelf/2027-01');

  await phone.killAndRelaunch();

  await waitFor(() => expect(selectDoses(phone.getState())).toEqual([firstDose]));
});

test('damage that comes to light later is repaired from the server', async () => {
  damage('doses/shelf/2027-01');

  await alex.create('/doses', doseOf(medication, '08:00'));

  await waitFor(() =>
    expect(phone.disk[keyEndingIn('doses/shelf/2027-01')]).toContain(firstDose.id),
  );
});

test('a damaged entry in the queue does not hold up the next', async () => {
  phone.network.setAirplaneMode(true);
  for (const time of ['02:00', '08:00']) {
    const entry = doseOf(medication, time, { clientId: time, note: '', confirmedDoseIds: [] });
    await phone.dispatch(logDose(medication, entry));
  }
  damage('/02:00');

  await phone.killAndRelaunch();
  await phone.dispatch(syncNow());

  expect(Object.values(phone.getState().records.doses)).toMatchObject([
    firstDose,
    { clientId: '08:00' },
  ]);
});
