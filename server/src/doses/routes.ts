import { idField, instantField, LOWEST_ID, newDoseSchema } from '@twinporch/domain';
import { z } from 'zod';

import { Refusal } from '../http/refusal.ts';
import { idParams, type Routes } from '../http/routes.ts';
import { readHistoryPage } from './history.ts';
import { logDose } from './logDose.ts';
import { markInError } from './markInError.ts';

const historyQuery = z.object({
  medicationId: idField.optional(),
  beforeAt: instantField.optional(),
  beforeId: idField.default(LOWEST_ID),
});

const ALWAYS_OPEN = { by: 'members', evenAfterTrial: true } as const;

/** The message stays on the phone, beside a dose that was given and could not be saved. */
const explainNotFound = (error: unknown): never => {
  if (!(error instanceof Refusal) || error.code !== 'not_found') throw error;
  throw new Refusal(404, error.code, 'This medication is no longer shared with you.');
};

export const doseRoutes: Routes = async server => {
  const { store } = server;

  server.post('/doses', { schema: { body: newDoseSchema } }, async ({ userId, body }, reply) => {
    const { dose, isNew } = await store
      .write({ userId, table: 'medications', id: body.medicationId, ...ALWAYS_OPEN }, writer =>
        logDose(writer, body),
      )
      .catch(explainNotFound);
    return reply.code(isNew ? 201 : 200).send(dose);
  });

  server.post('/doses/:id/error', { schema: { params: idParams } }, ({ userId, params: { id } }) =>
    store.write({ userId, table: 'doses', id, ...ALWAYS_OPEN }, writer => markInError(writer, id)),
  );

  server.get(
    '/children/:id/doses',
    { schema: { params: idParams, querystring: historyQuery } },
    ({ userId, params, query: { medicationId, beforeAt, beforeId } }) => {
      const before = beforeAt ? { givenAt: beforeAt, id: beforeId } : undefined;
      return store.read(userId, reader =>
        readHistoryPage(reader, { childId: params.id, medicationId, before }),
      );
    },
  );
};
