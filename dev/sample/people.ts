import { dateAt, instantAt, plusDays, toIso } from '@twinporch/domain';
import type { IsoInstant, PlainDate, WallTime } from '@twinporch/domain';
import type { FastifyInstance } from 'fastify';

import { signInDirectly, type SignedInCaller } from '../server/caller.ts';
import { TEST_LOGINS, type TestLogin } from './logins.ts';

export type SampleFamily = Record<keyof typeof TEST_LOGINS, SignedInCaller> & {
  familyId: string;
  miaId: string;
  leoId: string;
  today: PlainDate;
  /** A time on the day that is `days` from today. */
  at: (days: number, time: WallTime) => IsoInstant;
};

/** The family lives in this computer's time zone. Rosa cares for Leo alone. */
export const addPeople = async (server: FastifyInstance): Promise<SampleFamily> => {
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const today = dateAt(server.services.clock.now(), timezone);

  const alex = await signInDirectly(server, TEST_LOGINS.alex.email);
  const family = { name: 'Rivera Family', displayName: TEST_LOGINS.alex.name, timezone };
  const { id: familyId } = await alex.create('/families', family);

  const { id: miaId } = await alex.create('/children', {
    familyId,
    name: 'Mia',
    birthDate: plusDays(today, -3100),
    allergies: 'peanuts',
    notes: 'Third grade, room 12. Takes medicine best with apple juice.',
  });
  const { id: leoId } = await alex.create('/children', {
    familyId,
    name: 'Leo',
    birthDate: plusDays(today, -1950),
    notes: 'His inhaler and spacer travel in the blue backpack.',
  });

  const welcome = async ({ name, role, email }: TestLogin): Promise<SignedInCaller> => {
    const { link } = await alex.create<{ link: string }>('/invites', {
      familyId,
      role,
      childIds: [leoId],
    });
    const guest = await signInDirectly(server, email);
    await guest.create('/invites/accept', { token: link.split('/').at(-1), displayName: name });
    return guest;
  };

  return {
    familyId,
    miaId,
    leoId,
    today,
    at: (days, time) => toIso(instantAt(plusDays(today, days), time, timezone)),
    alex,
    sam: await welcome(TEST_LOGINS.sam),
    rosa: await welcome(TEST_LOGINS.rosa),
  };
};
