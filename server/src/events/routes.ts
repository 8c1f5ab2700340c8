import {
  custodyScheduleSchema,
  eventSchema,
  idField,
  planDeletion,
  planEdit,
  planNewEvent,
  reachSchema,
} from '@twinporch/domain';
import type { CalendarChange, FamilyEvent } from '@twinporch/domain';

import type { Writer } from '../database/store.ts';
import { idParams, type Routes } from '../http/routes.ts';
import { checkChange, checkedFields, eventInReach } from './checks.ts';
import { saveChange } from './saveChange.ts';
import { saveSchedule } from './saveSchedule.ts';

const checkAndSave = async (
  writer: Writer,
  change: CalendarChange,
): Promise<FamilyEvent | undefined> => {
  await checkChange(writer, change);
  const [placed] = await saveChange(writer, change);
  return placed;
};

export const eventRoutes: Routes = async server => {
  const { store } = server;

  server.post(
    '/events',
    { schema: { body: eventSchema.extend({ familyId: idField }) } },
    async ({ userId, body: { familyId, ...request } }, reply) => {
      const event = await store.write({ userId, familyId }, async writer =>
        checkAndSave(writer, planNewEvent(await checkedFields(writer, request))),
      );
      return reply.code(201).send(event);
    },
  );

  server.put(
    '/events/:id',
    { schema: { params: idParams, querystring: reachSchema, body: eventSchema } },
    ({ userId, params: { id }, query: reach, body }) =>
      store.write({ userId, table: 'events', id }, async writer => {
        const event = await eventInReach(writer, id, reach);
        // Left out, these two keep their values. An edit made from a date carries exceptions over itself.
        const kept = { isSwap: event.isSwap, exceptions: reach.date ? [] : event.exceptions };
        const fields = await checkedFields(writer, { ...kept, ...body }, event);
        return checkAndSave(writer, planEdit(event, fields, reach, writer.timezone));
      }),
  );

  server.delete(
    '/events/:id',
    { schema: { params: idParams, querystring: reachSchema } },
    async ({ userId, params: { id }, query: reach }, reply) => {
      await store.write({ userId, table: 'events', id }, async writer => {
        const event = await eventInReach(writer, id, reach);
        await checkAndSave(writer, planDeletion(event, reach, writer.timezone));
      });
      return reply.code(204).send();
    },
  );

  server.post(
    '/custody-schedules',
    { schema: { body: custodyScheduleSchema.extend({ familyId: idField }) } },
    async ({ userId, body: { familyId, ...schedule } }, reply) => {
      const events = await store.write({ userId, familyId }, writer =>
        saveSchedule(writer, schedule),
      );
      return reply.code(201).send({ events });
    },
  );
};
