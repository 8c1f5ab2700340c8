import type { WebSocket } from '@fastify/websocket';
import { SESSION_ENDED_CLOSE_CODE, type LiveMessage } from '@twinporch/domain';

import type { Session } from '../auth/sessions.ts';
import type { Vault } from '../database/vault.ts';
import { MAX_SOCKETS_A_USER } from '../http/limits.ts';
import type { Broadcast } from './broadcast.ts';
import { closeOverLimit } from './overLimit.ts';
import { openPush } from './push.ts';

const SERVICE_RESTART_CLOSE_CODE = 1012;

type Line = { socket: WebSocket; sessionId: string };

/** The signed-in sockets of this process. */
type Switchboard = {
  plugIn: (socket: WebSocket, session: Session) => void;
  deliver: (news: Broadcast) => void;
  /** A phone whose socket closes reconnects and catches up. */
  hangUpAll: () => void;
};

const passOn = (news: Broadcast, { socket, sessionId }: Line, vault: Vault): void => {
  const say = (message: LiveMessage): void => socket.send(JSON.stringify(message));

  if ('message' in news) say(news.message);
  if ('sealedPush' in news && news.sessionId === sessionId) {
    say({ type: 'push', push: openPush(vault, news) });
  }
  if ('endedSessionId' in news && news.endedSessionId === sessionId) {
    socket.close(SESSION_ENDED_CLOSE_CODE);
  }
};

/** The oldest goes, because it is the likeliest to be one that a phone left behind. */
const makeRoom = (lines: Set<Line>): void => {
  const [oldest] = lines;
  if (!oldest || lines.size < MAX_SOCKETS_A_USER) return;
  lines.delete(oldest);
  closeOverLimit(oldest.socket, `A user can have at most ${MAX_SOCKETS_A_USER} sockets.`);
};

export const createSwitchboard = (vault: Vault): Switchboard => {
  const linesByUser = new Map<string, Set<Line>>();

  return {
    plugIn: (socket, { id: sessionId, userId }) => {
      const line = { socket, sessionId };
      const lines = linesByUser.get(userId) ?? new Set();
      makeRoom(lines);
      linesByUser.set(userId, lines.add(line));
      socket.once('close', () => {
        if (lines.delete(line) && lines.size === 0) linesByUser.delete(userId);
      });
    },
    deliver: news => {
      const lines = news.userIds.flatMap(userId => [...(linesByUser.get(userId) ?? [])]);
      for (const line of lines) passOn(news, line, vault);
    },
    hangUpAll: () => {
      for (const lines of linesByUser.values()) {
        lines.forEach(({ socket }) => socket.close(SERVICE_RESTART_CLOSE_CODE));
      }
    },
  };
};
