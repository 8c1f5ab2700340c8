import { toIso } from '@twinporch/domain';
import type { FastifyInstance } from 'fastify';
import type { Plugin } from 'vite';

import { announce } from '../../server/src/live/broadcast.ts';
import type { Inbox } from '../server/inbox.ts';

export const endTrial = async (server: FastifyInstance, familyId: string): Promise<void> => {
  await server.database
    .updateTable('families')
    .set({ entitlement: 'expired', trialEndsAt: toIso(server.services.clock.now()) })
    .where('id', '=', familyId)
    .execute();
  await announce({ db: server.database, familyId }, 'family.changed', { everyone: true });
};

/** What the panel beside the phone calls. The preview serves these, not the server. */
export const panelRoutes = (server: FastifyInstance, inbox: Inbox): Plugin => ({
  name: 'panel routes',
  configureServer: ({ middlewares }) => {
    middlewares.use('/inbox.json', (_, response) => response.end(JSON.stringify(inbox.emails)));
    middlewares.use('/end-trial', ({ url = '' }, response, fail) => {
      endTrial(server, url.slice(1)).then(() => response.end(), fail);
    });
  },
});
