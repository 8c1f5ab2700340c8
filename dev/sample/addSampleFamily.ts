import type { FastifyInstance } from 'fastify';

import { addCalendar } from './calendar.ts';
import { TEST_LOGINS } from './logins.ts';
import { addMedications } from './medications.ts';
import { addPeople } from './people.ts';
import { addTasks } from './tasks.ts';

/** Enters the Riveras through the API, unless an earlier run did. */
export const addSampleFamily = async (server: FastifyInstance): Promise<void> => {
  const owner = await server.database
    .selectFrom('users')
    .select('id')
    .where('email', '=', TEST_LOGINS.alex.email)
    .executeTakeFirst();
  if (owner) return;

  const family = await addPeople(server);
  await addCalendar(family);
  await addMedications(family);
  await addTasks(family);
};
