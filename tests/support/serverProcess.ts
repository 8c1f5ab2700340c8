import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { LOCAL_SETTINGS } from '../../dev/server/localServer.ts';

const running = new Set();
afterEach(() => Promise.all([...running].map(server => server.signalGroup('SIGKILL'))));

/** Runs `npm run server` in a process group of its own, which ends with the test at the latest. */
export const runServer = (world, settings = {}) => {
  const npm = spawn('npm', ['run', '--silent', 'server'], {
    detached: true,
    env: {
      ...process.env,
      ...LOCAL_SETTINGS,
      DATABASE_URL: world.databaseUrl,
      SMTP_URL: world.inbox.url,
      LOG_LEVEL: 'info',
      ...settings,
    },
  });

  const server = {
    output: '',
    listeningOrigin: '',
    exitCode: once(npm, 'close').then(([code]) => {
      running.delete(server);
      return code;
    }),
    /** Waits for the pattern in the log, and gives its match. */
    logs: async (pattern: RegExp) => {
      while (!pattern.test(server.output)) {
        if (!running.has(server)) throw new Error(`The server ended with: ${server.output}`);
        await Promise.race([once(npm.stdout, 'data'), server.exitCode]);
      }
      return server.output.match(pattern);
    },
    listening: async () => {
      [server.listeningOrigin] = await server.logs(/http:\/\/127.0.0.1:\d+/);
      return server;
    },
    /** To npm alone, as a container's runtime does. */
    signal: (name: string) => npm.kill(name) && server.exitCode,
    /** To npm and the server alike, as systemd and a terminal do. */
    signalGroup: (name: string) => process.kill(-npm.pid, name) && server.exitCode,
  };
  for (const stream of [npm.stdout, npm.stderr]) stream.on('data', text => (server.output += text));
  running.add(server);
  return server;
};
