import { DAY, MINUTE } from '@twinporch/domain';

import { createCaller } from '../../../dev/server/caller.ts';
import { freshEmail, setUpWorld } from '../../../tests/support/world.ts';

const world = setUpWorld();
let email;
beforeEach(() => {
  email = freshEmail();
});

const requestCode = () => world.stranger.post('/auth/code', { email });
const verify = code => world.stranger.post('/auth/verify', { email, code });
const otherThan = code => (code === '000000' ? '000001' : '000000');
const receiveCode = async () => {
  await requestCode();
  return world.codeFor(email);
};

test('the emailed code opens a session', async () => {
  const { token } = (await verify(await receiveCode())).body;

  const reply = await createCaller(world.server.listeningOrigin, token).get('/me');

  expect(reply.body).toMatchObject({ user: { email }, families: [] });
});

test('letter case and spaces in the address reach the same account', async () => {
  const alex = await world.signIn('alex');
  email = `  ${alex.email.toUpperCase()} `;
  await requestCode();

  const reply = await verify(world.codeFor(alex.email));

  expect(reply.body.user.id).toBe(alex.id);
});

test.each([
  'alex',
  'alex@example',
  'a@example.com, b@example.com',
  'a@example.com\nBcc: b@example.com',
])('%j is not an email address', async typed => {
  email = typed;

  expect(await requestCode()).toMatchObject({ status: 400, body: { field: 'email' } });
});

test('a code may be pasted with spaces', async () => {
  const code = await receiveCode();

  expect((await verify(` ${code.slice(0, 3)} ${code.slice(3)} `)).status).toBe(200);
});

test('a wrong code is refused', async () => {
  expect((await verify(otherThan(await receiveCode()))).status).toBe(400);
});

test('a code works once', async () => {
  const code = await receiveCode();
  await verify(code);

  expect((await verify(code)).status).toBe(400);
});

test('a code expires after 10 minutes', async () => {
  const code = await receiveCode();
  world.clock.advance(10 * MINUTE);

  expect((await verify(code)).status).toBe(400);
});

test('a new code cancels the old one', async () => {
  const oldCode = await receiveCode();
  await requestCode();

  expect((await verify(oldCode)).status).toBe(400);
});

test('after five wrong guesses even the right code is refused', async () => {
  const code = await receiveCode();
  for (let guess = 0; guess < 5; guess++) await verify(otherThan(code));

  expect((await verify(code)).status).toBe(429);
});

test('simultaneous guesses cannot exceed five attempts', async () => {
  const wrong = otherThan(await receiveCode());

  const replies = await Promise.all(Array.from({ length: 20 }, () => verify(wrong)));

  expect(replies.filter(reply => reply.status !== 429)).toHaveLength(5);
});

test('a sixth code for one address is refused', async () => {
  for (let request = 0; request < 5; request++) await requestCode();

  expect((await requestCode()).status).toBe(429);
});

test('an address may ask again after 30 minutes', async () => {
  for (let request = 0; request < 5; request++) await requestCode();
  world.clock.advance(30 * MINUTE);

  expect((await requestCode()).status).toBe(204);
});

test('signing out ends the session', async () => {
  const alex = await world.signIn('alex');
  await alex.post('/auth/sign-out');

  expect((await alex.get('/me')).status).toBe(401);
});

test('a session ends after 90 days without use', async () => {
  const alex = await world.signIn('alex');
  world.clock.advance(90 * DAY);

  expect((await alex.get('/me')).status).toBe(401);
});

test('opening the app renews the session', async () => {
  const alex = await world.signIn('alex');
  world.clock.advance(60 * DAY);
  await alex.get('/me');
  world.clock.advance(60 * DAY);

  expect((await alex.get('/me')).status).toBe(200);
});
