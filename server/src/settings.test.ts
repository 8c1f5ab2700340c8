import { LOCAL_SETTINGS } from '../../dev/server/localServer.ts';
import { readSettings } from './settings.ts';

const complete = {
  ...LOCAL_SETTINGS,
  DATABASE_URL: 'postgres://localhost/twinporch',
  SMTP_URL: 'smtp://localhost',
};

test.each(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'PUBLIC_URL', 'PORT', 'DATA_KEYS'])(
  'a missing %s is named',
  name => {
    expect(() => readSettings({ ...complete, [name]: undefined })).toThrow(`${name} must be`);
  },
);

test('a key of the wrong length is refused', () => {
  expect(() => readSettings({ ...complete, DATA_KEYS: 'c2hvcnQ=' })).toThrow('keys of 32 bytes');
});

test('PostgreSQL may be addressed by its socket', () => {
  const DATABASE_URL = 'postgres:///twinporch?host=/run/postgresql';

  expect(readSettings({ ...complete, DATABASE_URL })).toMatchObject({ DATABASE_URL });
});

test('the public address loses its trailing slash', () => {
  const settings = readSettings({ ...complete, PUBLIC_URL: 'https://example.com/' });

  expect(settings.PUBLIC_URL).toBe('https://example.com');
});
