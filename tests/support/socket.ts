import { once } from 'node:events';

import WebSocket from 'ws';

export const dial = async server => {
  const socket = new WebSocket(`${server.listeningOrigin.replace('http', 'ws')}/live`);
  await once(socket, 'open');
  return socket;
};

/** A signed-in socket on /live that records all it hears but pongs. The server closes it. */
export const listenAs = async (server, { token }) => {
  const socket = await dial(server);
  const heard = [];
  socket.send(JSON.stringify({ token }));
  await once(socket, 'message');
  socket.on('message', text => heard.push(JSON.parse(String(text))));

  return {
    socket,
    heard,
    closeCode: once(socket, 'close').then(([code]) => code),
    /** Waits until a message of the type has come. */
    hear: async (type: string) => {
      while (!heard.some(message => message.type === type)) await once(socket, 'message');
      return heard.find(message => message.type === type);
    },
  };
};
