import { codeAnswerSchema, codeRequestSchema, SIGN_IN_CODE_MINUTES } from '@twinporch/domain';

import { readAccount } from '../account/queries.ts';
import { SIGN_IN_RATE } from '../http/limits.ts';
import { Refusal } from '../http/refusal.ts';
import type { Routes } from '../http/routes.ts';
import { composeEmail } from '../mail/composeEmail.ts';
import type { Email } from '../mail/mailer.ts';
import { issueCode, redeemCode } from './codes.ts';
import { endSession, openSession } from './sessions.ts';

const codeEmail = (to: string, code: string): Email =>
  composeEmail({
    to,
    subject: 'Your Twinporch sign-in code',
    headline: `Your code is ${code}`,
    body: `Enter it in Twinporch within ${SIGN_IN_CODE_MINUTES} minutes.`,
    footnote: 'If you did not ask for this code, you can ignore this email.',
  });

export const signInRoutes: Routes = async server => {
  const { database, vault } = server;
  const { clock, mailer } = server.services;
  const config = { rateLimit: SIGN_IN_RATE };

  server.post(
    '/auth/code',
    { config, schema: { body: codeRequestSchema } },
    async (request, reply) => {
      const { email } = request.body;
      const code = await issueCode({ database, vault, now: clock.now() }, email);
      await mailer.send(codeEmail(email, code)).catch(error => {
        request.log.error(error);
        throw new Refusal(
          503,
          'mail_failed',
          'The email could not be sent. Try again in a moment.',
        );
      });
      return reply.code(204).send();
    },
  );

  server.post('/auth/verify', { config, schema: { body: codeAnswerSchema } }, async ({ body }) => {
    await redeemCode({ database, vault, now: clock.now() }, body.email, body.code);
    const { token, userId } = await openSession(database, body.email, clock.now());
    return { token, ...(await readAccount(database, vault, userId)) };
  });
};

export const signOutRoutes: Routes = async server => {
  server.post('/auth/sign-out', async ({ sessionId, userId }, reply) => {
    await endSession(server.database, { id: sessionId, userId });
    return reply.code(204).send();
  });
};
