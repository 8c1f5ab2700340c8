import { isDeepStrictEqual } from 'node:util';

import { idField, medicationSchema } from '@twinporch/domain';
import type { Medication, MedicationFields } from '@twinporch/domain';
import { z } from 'zod';

import { idParams, type Routes } from '../http/routes.ts';
import { readMedication } from './queries.ts';
import { addMedication, reviseMedication } from './saveMedication.ts';

const newMedication = medicationSchema.safeExtend({
  familyId: idField,
  childId: idField,
  active: z.boolean().default(true),
});
const editedMedication = medicationSchema.safeExtend({ active: z.boolean().optional() });

export const medicationRoutes: Routes = async server => {
  const { store } = server;

  const setActive = (userId: string, id: string, active: boolean): Promise<Medication> =>
    store.write({ userId, table: 'medications', id, evenAfterTrial: !active }, writer =>
      reviseMedication(writer, id, { active }),
    );

  const isUnchanged = async (
    userId: string,
    id: string,
    fields: MedicationFields,
  ): Promise<boolean> => {
    const stored = await store.read(userId, reader => readMedication(reader, id));
    return isDeepStrictEqual({ ...stored, ...fields }, stored);
  };

  server.post(
    '/medications',
    { schema: { body: newMedication } },
    async ({ userId, body: { familyId, ...fields } }, reply) => {
      const medication = await store.write({ userId, familyId }, writer =>
        addMedication(writer, fields),
      );
      return reply.code(201).send(medication);
    },
  );

  server.put(
    '/medications/:id',
    { schema: { params: idParams, body: editedMedication } },
    async ({ userId, params: { id }, body }) => {
      const { active, ...fields } = body;
      // An edit that does nothing but stop the medication stays open after the trial, too.
      if (active === false && (await isUnchanged(userId, id, fields))) {
        return setActive(userId, id, false);
      }
      return store.write({ userId, table: 'medications', id }, writer =>
        reviseMedication(writer, id, body),
      );
    },
  );

  server.put(
    '/medications/:id/active',
    { schema: { params: idParams, body: z.object({ active: z.boolean() }) } },
    ({ userId, params, body }) => setActive(userId, params.id, body.active),
  );
};
