import { createVault } from './vault.ts';

const OLD_KEY = Buffer.alloc(32, 1);
const NEW_KEY = Buffer.alloc(32, 2);
const sealed = createVault([OLD_KEY]).seal('row-1', { name: 'Amoxicillin' });

test('a sealed value does not hold its text', () => {
  expect(sealed.includes('Amoxicillin')).toBe(false);
});

test('a value still opens after a new key is put first', () => {
  const vault = createVault([NEW_KEY, OLD_KEY]);

  expect(vault.open({ id: 'row-1', sealed })).toEqual({ name: 'Amoxicillin' });
});

test('a value copied to another row does not open', () => {
  expect(() => createVault([OLD_KEY]).open({ id: 'row-2', sealed })).toThrow('authenticate');
});

test('a missing key is named as the cause', () => {
  expect(() => createVault([NEW_KEY]).open({ id: 'row-1', sealed })).toThrow('DATA_KEYS');
});

// Databases and their backups hold this format. Never make the value anew: add another beside it.
test('a value that version 1.0 sealed opens', () => {
  const frozen = Buffer.from(
    'cs1uhI3yBeJv7zXE7WP9z6KdinVC9G3ysE1JC9DP5/WBn0T6P54kGUm3vy3nHyU=',
    'base64',
  );

  expect(createVault([OLD_KEY]).open({ id: 'row-1', sealed: frozen })).toEqual({ name: 'Zoë' });
});
