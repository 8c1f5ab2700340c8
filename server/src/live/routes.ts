import websocket, { type WebSocket } from '@fastify/websocket';
import { MINUTE, SESSION_ENDED_CLOSE_CODE, type LiveMessage } from '@twinporch/domain';
import { z } from 'zod';

import { findSession } from '../auth/sessions.ts';
import { MAX_SOCKET_MESSAGE_BYTES } from '../http/limits.ts';
import type { Routes } from '../http/routes.ts';
import { listenForBroadcasts } from './listener.ts';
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

/** A phone greets with its token. That and each later message, its heartbeat, get a pong. */
export const liveRoutes: Routes = async server => {
  const switchboard = createSwitchboard(server.vault);
  const stopListening = await listenForBroadcasts(server.settings.DATABASE_URL, {
    onBroadcast: switchboard.deliver,
    onResumed: switchboard.hangUpAll,
    onError: error => server.log.warn(error),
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

  await server.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  server.get('/live', { websocket: true }, (socket, request) => {
    // Frees the socket of a phone that vanished without closing it.
    request.socket.setKeepAlive(true, MINUTE);
    const patience = setTimeout(() => socket.terminate(), GREETING_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(patience));
    socket.once('message', greeting => {
      clearTimeout(patience);
      admit(socket, String(greeting)).catch(error => {
        server.log.error(error);
        socket.terminate();
      });
    });
  });
};
