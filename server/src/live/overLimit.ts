import type { WebSocket } from '@fastify/websocket';
import { MINUTE } from '@twinporch/domain';

import type { Clock } from '../clock.ts';
import { MAX_SOCKET_MESSAGES_A_MINUTE } from '../http/limits.ts';

const OVER_LIMIT_CLOSE_CODE = 4429;
const TOO_MANY_MESSAGES = `A socket can send at most ${MAX_SOCKET_MESSAGES_A_MINUTE} messages a minute.`;

export const closeOverLimit = (socket: WebSocket, reason: string): void =>
  socket.close(OVER_LIMIT_CLOSE_CODE, reason);

export const limitMessageRate = (socket: WebSocket, clock: Clock): void => {
  let minute = { start: clock.now(), messages: 0 };

  const count = (): void => {
    if (clock.now() - minute.start >= MINUTE) minute = { start: clock.now(), messages: 0 };
    minute.messages += 1;
    if (minute.messages > MAX_SOCKET_MESSAGES_A_MINUTE) closeOverLimit(socket, TOO_MANY_MESSAGES);
  };
  socket.on('message', count).on('ping', count);
};
