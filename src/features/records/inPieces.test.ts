import { createFakeStore } from '../../../dev/standIns/storage.ts';
import { inPieces } from './inPieces.ts';

const diskWith = async (...versions: string[]) => {
  const disk = {};
  const store = inPieces(createFakeStore(disk, 'cache'));
  for (const shelf of versions) await store.setMany({ shelf });
  return { store, values: Object.values(disk) };
};

test('a long value comes back whole, and no piece ends in half an emoji', async () => {
  const text = `a${'😀'.repeat(250_000)}`;

  const { store, values } = await diskWith(text);

  expect((await store.getItem('shelf')) === text).toBe(true);
  expect(values.map(value => value.isWellFormed())).toEqual([true, true, true, true]);
});

test('a value that shrinks leaves none of its former text behind', async () => {
  const { store, values } = await diskWith('x'.repeat(500_000), 'short');

  expect(await store.getItem('shelf')).toBe('short');
  expect(values).toEqual(['short', '', '', '3']);
});

test('a missing value is null', async () => {
  const { store } = await diskWith();

  expect(await store.getItem('shelf')).toBeNull();
});
