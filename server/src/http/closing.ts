import type { Socket } from 'node:net';

import type { FastifyInstance } from 'fastify';

const GRACE_MS = 5_000;

/** Lets requests under way finish when the server closes, but waits for no phone that has gone silent. */
export const closeConnectionsInTime = (server: FastifyInstance): void => {
  // Node's own `closeAllConnections` leaves out those that became WebSockets.
  const connections = new Set<Socket>();
  server.server.on('connection', connection => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });

  server.addHook('preClose', async () => {
    // Else a connection that is busy now holds the server open while it idles afterwards.
    server.server.keepAliveTimeout = 1;
    const grace = setTimeout(() => connections.forEach(silent => silent.destroy()), GRACE_MS);
    server.server.once('close', () => clearTimeout(grace));
  });
};
