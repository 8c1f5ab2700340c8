import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import type { FastifyInstance } from 'fastify';
import { createLogger, createServer, type Logger, type Plugin, type ViteDevServer } from 'vite';

import type { Inbox } from '../server/inbox.ts';
import { panelRoutes } from './panelRoutes.ts';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

// The libraries ship their own browser versions as .web.js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const USES_WORKLETS = /react-native-(reanimated|worklets|gesture-handler)/;

export const RESOLVE_FOR_WEB = {
  alias: { 'react-native': 'react-native-web' },
  extensions: EXTENSIONS,
};

export const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: async (code, id) => {
    const isSource = /\.[jt]sx?$/.test(id);
    if (!isSource || !USES_WORKLETS.test(id + code)) return null;
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      retainLines: true,
      parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    return result?.code;
  },
});

/** Closing or reloading a tab cuts its socket, which Vite's proxy reports as an error. */
const quietLogger = (): Logger => {
  const logger = createLogger('warn', { allowClearScreen: false });
  return {
    ...logger,
    error: (message, options) => {
      if (!message.includes('ws proxy')) logger.error(message, options);
    },
  };
};

type PreviewOptions = { port: number; server: FastifyInstance; inbox: Inbox };

/** Serves the app to a browser through react-native-web, with the API under /api. */
export const startPreview = async ({
  port,
  server,
  inbox,
}: PreviewOptions): Promise<ViteDevServer> => {
  const vite = await createServer({
    configFile: false,
    root: here('.'),
    cacheDir: here('../../node_modules/.vite'),
    publicDir: here('../../assets'),
    customLogger: quietLogger(),
    plugins: [worklets(), panelRoutes(server, inbox)],
    define: { __DEV__: 'true', global: 'globalThis' },
    resolve: RESOLVE_FOR_WEB,
    optimizeDeps: {
      rolldownOptions: {
        plugins: [worklets()],
        resolve: { extensions: EXTENSIONS },
        moduleTypes: { '.js': 'jsx' },
      },
    },
    server: {
      port,
      strictPort: true,
      proxy: {
        '/api/': {
          target: server.listeningOrigin,
          ws: true,
          rewrite: path => path.slice('/api'.length),
        },
      },
    },
  });
  return vite.listen();
};
