import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { MINUTE } from '@twinporch/domain';
import type { FastifyInstance } from 'fastify';

import { Refusal } from './refusal.ts';

export const MAX_BODY_BYTES = 64 * 1024;
export const MAX_UPLOAD_MS = 30_000;
export const MAX_SOCKET_MESSAGE_BYTES = 1024;
export const MAX_SOCKET_MESSAGES_A_MINUTE = 60;
export const MAX_SOCKETS_A_USER = 20;

const REQUESTS_PER_MINUTE = 3000;

/** For each client address, on each sign-in route. */
export const SIGN_IN_RATE = { max: 100, timeWindow: 10 * MINUTE };

/** Counts by user, or by client address where nobody is signed in. */
export const limitRequestRates = async (server: FastifyInstance): Promise<void> => {
  await server.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: MINUTE,
    keyGenerator: request => request.userId || normalizeIP(request.ip),
    errorResponseBuilder: (_, { after }) =>
      new Refusal(429, 'too_many_requests', `Too many requests. Try again in ${after}.`),
  });
};
