import type { FastifyInstance } from 'fastify';

import { signedOut } from '../http/refusal.ts';
import { findSession } from './sessions.ts';

declare module 'fastify' {
  interface FastifyRequest {
    userId: string;
    sessionId: string;
  }
}

/** Every route in this scope answers 401 without a valid bearer token. */
export const requireSession = (server: FastifyInstance): void => {
  server.decorateRequest('userId', '');
  server.decorateRequest('sessionId', '');

  server.addHook('onRequest', async request => {
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const session =
      token && (await findSession(server.database, token, server.services.clock.now()));
    if (!session) return;
    request.userId = session.userId;
    request.sessionId = session.id;
  });
  // The rate limit counts between the two hooks, so it sees requests with a bad token too.
  server.addHook('preParsing', async request => {
    if (!request.sessionId) throw signedOut();
  });
};
