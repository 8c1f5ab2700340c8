import { historyKey, plusDays } from '@twinporch/domain';

import { addMedication, doseOf } from '../../../tests/support/doses.ts';
import { prepareDevice } from '../../../tests/support/phone.tsx';
import { launchStoreOn } from '../../../tests/support/phoneStore.ts';
import { gatherRiveras } from '../../../tests/support/riveras.ts';
import { at } from '../../../tests/support/time.ts';
import { setUpWorld } from '../../../tests/support/world.ts';
import { syncNow } from '../sync/syncNow.ts';
import { BEFORE_FIRST_DOSE, loadOlderDoses, selectCompleteFrom } from './history.ts';
import { selectDoses } from './selectors.ts';

const world = setUpWorld();

/** Mia had a dose a day from 1 January 2026, and one this morning. Sam's phone has just synced. */
const giveDailyFor = async days => {
  const family = await gatherRiveras(world);
  const { alex, sam, mia } = family;
  const medication = await addMedication(alex, mia);
  const oldDoses = [];
  for (let day = 0; day < days; day += 1) {
    oldDoses.push(
      await alex.create('/doses', doseOf(medication, `${plusDays('2026-01-01', day)} 08:00`)),
    );
  }
  await alex.create('/doses', doseOf(medication, '08:00'));

  const device = await prepareDevice(world, sam);
  const store = await launchStoreOn(device);
  await store.dispatch(syncNow());
  const scope = { childId: mia.id };
  const fetchPage = () =>
    store.dispatch(loadOlderDoses(scope, historyKey(selectCompleteFrom(store.getState(), scope))));
  return { ...family, oldDoses, device, store, scope, fetchPage };
};

const countIn = store => selectDoses(store.getState()).length;

test('history pages back until the phone knows that it has the first dose', async () => {
  const { store, fetchPage } = await giveDailyFor(101);

  await fetchPage();
  expect(countIn(store)).toBe(101);

  expect(await fetchPage()).toBe(historyKey(BEFORE_FIRST_DOSE));
  expect(countIn(store)).toBe(102);
});

test('after a restart, paged doses wait on disk and are read a month at a time offline', async () => {
  const { device, scope, fetchPage } = await giveDailyFor(35);
  await fetchPage();
  device.network.setAirplaneMode(true);
  const store = await launchStoreOn(device);
  expect(countIn(store)).toBe(1);

  expect(await store.dispatch(loadOlderDoses(scope, '2026-12'))).toBe('2026-02');
  expect(countIn(store)).toBe(5);
  expect(await store.dispatch(loadOlderDoses(scope, '2026-02'))).toBe('2026-01');
  expect(await store.dispatch(loadOlderDoses(scope, '2026-01'))).toBe(
    historyKey(BEFORE_FIRST_DOSE),
  );
});

describe('a page that was overtaken on its way', () => {
  const overtakeWith = ({ device, store }, change) =>
    device.network.interfere(/GET \/children/, async (_, send) => {
      const page = await send();
      await change();
      await store.dispatch(syncNow());
      return page;
    });

  test('overwrites no newer copy, in memory or on disk', async () => {
    const history = await giveDailyFor(1);
    const { alex, device, store, scope, fetchPage } = history;
    const [{ id }] = history.oldDoses;
    overtakeWith(history, () => alex.create(`/doses/${id}/error`, {}));

    await fetchPage();

    const restarted = await launchStoreOn(device);
    await restarted.dispatch(loadOlderDoses(scope, '2026-12'));
    expect(store.getState().records.doses[id].errorBy).toBe(alex.id);
    expect(restarted.getState().records.doses[id].errorBy).toBe(alex.id);
  });

  test('brings back no dose of a child who has gone', async () => {
    const history = await giveDailyFor(1);
    world.clock.set(at('09:01'));
    overtakeWith(history, () => history.alex.delete(`/children/${history.mia.id}`));

    await history.fetchPage();

    expect(countIn(history.store)).toBe(0);
  });
});
