import { createFakeClock } from '../../../dev/standIns/clock.ts';
import { createFakeStore } from '../../../dev/standIns/storage.ts';
import { aDose } from '../../../tests/support/doses.ts';
import { at, isoAt } from '../../../tests/support/time.ts';
import { signedIn } from '../session/sessionSlice.ts';
import { createStore } from '../store/store.ts';
import { dropFamiliesExcept } from './cache.ts';
import { findOlderShelf, keepChanges, openCachedRecords, openShelves } from './keepRecords.ts';
import { SHELVED_KINDS } from './records.ts';

const NOTHING_CHANGED = {
  reset: false,
  family: { id: 'riveras' },
  members: [],
  formerMembers: [],
  invites: [],
  children: [],
  events: [],
  tasks: [],
  medications: [],
  doses: [],
  deletions: [],
  notificationPrefs: null,
};

const anEvent = (id, day, fields = {}) => ({
  id,
  start: isoAt(`${day} 10:00`),
  end: isoAt(`${day} 11:00`),
  ...fields,
});

const launchOn = async (cache = createFakeStore({}, 'cache')) => {
  const { dispatch, getState } = createStore({
    clock: createFakeClock(at('09:00')),
    storage: { cache },
  });
  dispatch(signedIn({ token: 'token', account: {}, familyId: 'riveras' }));
  await dispatch(openCachedRecords());
  const revision = () => getState().records.overview?.revision ?? 0;

  return {
    cache,
    dispatch,
    revision,
    relaunch: () => launchOn(cache),
    idsOf: kind => Object.keys(getState().records[kind]).sort(),
    receive: changes =>
      dispatch(
        keepChanges(
          { ...NOTHING_CHANGED, revision: revision() + 1, reset: revision() === 0, ...changes },
          revision(),
        ),
      ),
  };
};

const phoneThatReceived = async (...replies) => {
  const phone = await launchOn();
  for (const changes of replies) await phone.receive(changes);
  return phone.relaunch();
};

test('launch reads what still matters and leaves the past on disk', async () => {
  const phone = await phoneThatReceived({
    events: [
      anEvent('past', '2026-03-01'),
      anEvent('coming', '2027-06-01'),
      anEvent('endless', '2020-01-06', { rrule: 'FREQ=WEEKLY' }),
      anEvent('ended', '2020-01-06', { rrule: 'FREQ=WEEKLY', until: '2021-01-01' }),
    ],
    tasks: [{ id: 'open' }, { id: 'done', completedAt: isoAt('2026-03-01 10:00') }],
  });

  expect([phone.idsOf('events'), phone.idsOf('tasks')]).toEqual([['coming', 'endless'], ['open']]);
});

test("launch reads a medication's latest dose, however old", async () => {
  const phone = await phoneThatReceived({
    doses: [aDose('2025-02-01 08:00', { id: 'latest' }), aDose('2025-01-01 08:00')],
  });

  expect(phone.idsOf('doses')).toEqual(['latest']);
});

test('older shelves are found and opened one at a time', async () => {
  const phone = await phoneThatReceived({
    events: [anEvent('march', '2026-03-01'), anEvent('may', '2026-05-01')],
  });

  const shelf = await phone.dispatch(findOlderShelf('events', '2026-12'));
  await phone.dispatch(openShelves('events', shelf));

  expect([shelf, phone.idsOf('events')]).toEqual(['2026-05', ['may']]);
});

test('an edit takes a record off its old shelf', async () => {
  const phone = await phoneThatReceived(
    { events: [anEvent('moved', '2027-02-01')] },
    { events: [anEvent('moved', '2026-03-01')] },
  );

  expect(phone.idsOf('events')).toEqual([]);
});

test('a deletion reaches a record that is only on disk', async () => {
  const phone = await phoneThatReceived({
    events: [anEvent('gone', '2026-03-01'), anEvent('kept', '2026-03-02')],
  });

  await phone.receive({ deletions: [{ kind: 'events', id: 'gone' }] });
  await phone.dispatch(openShelves('events', '2026-01'));

  expect(phone.idsOf('events')).toEqual(['kept']);
});

test('a reset leaves nothing of what came before on disk', async () => {
  const { cache } = await phoneThatReceived(
    { events: [anEvent('hidden', '2026-03-01')], doses: [aDose('08:05', { id: 'hidden' })] },
    { reset: true },
  );

  expect(JSON.stringify(await cache.getMany(await cache.getAllKeys()))).not.toContain('hidden');
});

test('after a failed write the disk stays at its revision, so the next launch asks again', async () => {
  const phone = await phoneThatReceived({});
  jest.spyOn(phone.cache, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  await expect(phone.receive({ doses: [aDose('02:00')] })).rejects.toThrow('Disk full');

  await phone.receive({ doses: [aDose('08:05')] });

  expect(phone.idsOf('doses')).toHaveLength(2);
  expect((await phone.relaunch()).revision()).toBe(1);
});

test('a family that the user has left is dropped from the disk', async () => {
  const { cache } = await phoneThatReceived({ doses: [aDose('08:05')] });

  await dropFamiliesExcept(cache, ['okafors']);

  expect(await cache.getAllKeys()).toEqual([]);
});

test('no value on disk passes 600 KB, however many long records share a shelf', async () => {
  const notes = '薬'.repeat(2000);
  const ids = Array.from({ length: 500 }, (_, index) => `a${index}`);

  const phone = await phoneThatReceived({
    events: ids.map(id => anEvent(id, '2027-01-04', { rrule: 'FREQ=WEEKLY', notes })),
    tasks: ids.map(id => ({ id, notes })),
    medications: ids.map(id => ({ id, instructions: notes })),
    doses: ids.map(id => aDose('08:05', { medicationId: id, note: notes.slice(0, 500) })),
  });

  const values = Object.values(await phone.cache.getMany(await phone.cache.getAllKeys()));
  expect(Math.max(...values.map(value => Buffer.byteLength(value)))).toBeLessThanOrEqual(600_000);
  expect(SHELVED_KINDS.map(kind => phone.idsOf(kind).length)).toEqual([500, 500, 500, 500]);
});
