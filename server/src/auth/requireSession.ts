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
    if (!session) throw signedOut();
    request.userId = session.userId;
    request.sessionId = session.id;
  });
};
