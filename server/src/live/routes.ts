import websocket, { type WebSocket } from '@fastify/websocket';
import { MINUTE, SESSION_ENDED_CLOSE_CODE, type LiveMessage } from '@twinporch/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { findSession } from '../auth/sessions.ts';
import { MAX_SOCKET_MESSAGE_BYTES } from '../http/limits.ts';
import { Refusal } from '../http/refusal.ts';
import type { Routes } from '../http/routes.ts';
import { listenForBroadcasts } from './listener.ts';
import { limitMessageRate } from './overLimit.ts';
import { createSwitchboard } from './switchboard.ts';

const GREETING_TIMEOUT_MS = 10_000;
const PONG = JSON.stringify({ type: 'pong' } satisfies LiveMessage);

const greetingSchema = z.object({ token: z.string() });

const tokenIn = (greeting: string): string | null => {
  try {
    return greetingSchema.parse(JSON.parse(greeting)).token;
  } catch {
    return null;
  }
};

const askForUpgrade = (): never => {
  throw new Refusal(400, 'bad_request', 'Open this address as a WebSocket.');
};

/** A phone greets with its token. That and each later message, its heartbeat, get a pong. */
export const liveRoutes: Routes = async server => {
  const switchboard = createSwitchboard(server.vault);
  const stopListening = await listenForBroadcasts(server.settings.DATABASE_URL, {
    onBroadcast: switchboard.deliver,
    onResumed: switchboard.hangUpAll,
    onError: error => server.log.warn(error, 'Changes may go unheard'),
  });
  server.addHook('onClose', stopListening);

  const admit = async (socket: WebSocket, greeting: string): Promise<void> => {
    const token = tokenIn(greeting);
    const session =
      token && (await findSession(server.database, token, server.services.clock.now()));
    if (!session) return socket.close(SESSION_ENDED_CLOSE_CODE);
    if (socket.readyState !== socket.OPEN) return;

    switchboard.plugIn(socket, session);
    socket.on('message', () => socket.send(PONG));
    socket.send(PONG);
  };

  const awaitGreeting = (socket: WebSocket, request: FastifyRequest): void => {
    // Frees the socket of a phone that vanished without closing it.
    request.socket.setKeepAlive(true, MINUTE);
    limitMessageRate(socket, server.services.clock);
    const patience = setTimeout(() => socket.terminate(), GREETING_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(patience));
    socket.once('message', greeting => {
      clearTimeout(patience);
      admit(socket, String(greeting)).catch(error => {
        server.log.error(error);
        socket.terminate();
      });
    });
  };

  await server.register(websocket, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
    // A frame that is too long or malformed is the sender's fault. It has been sent a close code.
    errorHandler: (error, socket, request) => {
      request.log.info(error);
      socket.terminate();
    },
  });
  server.route({ method: 'GET', url: '/live', wsHandler: awaitGreeting, handler: askForUpgrade });
};
