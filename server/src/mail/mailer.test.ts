import { once } from 'node:events';
import { createServer } from 'node:net';

import { createSmtpMailer } from './mailer.ts';

afterEach(() => jest.useRealTimers());

test('an SMTP server that stays silent is given up on after ten seconds', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const silent = createServer().listen(0, '127.0.0.1');
  await once(silent, 'listening');
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${silent.address().port}`, 'hello@example.com');

  const failure = mailer
    .send({ to: 'sam@example.com', subject: 'Hello', text: 'Hello', html: 'Hello' })
    .catch(error => error);
  const [socket] = await once(silent, 'connection');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await failure).toMatchObject({ code: 'ETIMEDOUT' });
  socket.destroy();
  silent.close();
});
