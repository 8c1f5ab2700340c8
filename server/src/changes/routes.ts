import { z } from 'zod';

import { idParams, type Routes } from '../http/routes.ts';
import { readChanges } from './readChanges.ts';

const querystring = z.object({ since: z.coerce.number().int().min(0).default(0) });

export const changeRoutes: Routes = async server => {
  server.get(
    '/families/:id/changes',
    { schema: { params: idParams, querystring } },
    ({ userId, params, query }) =>
      server.store.read(userId, reader =>
        readChanges(reader, { familyId: params.id, since: query.since }),
      ),
  );
};
