import { entitlementAfter, type Family, type StoreVerdict } from '@twinporch/domain';

import type { Reader } from '../database/store.ts';
import { raiseRevision, readFamily } from '../families/queries.ts';
import { forbidden } from '../http/refusal.ts';
import { announce } from '../live/broadcast.ts';

export const readOwnedFamily = async (reader: Reader, familyId: string): Promise<Family> => {
  const { family } = await readFamily(reader, familyId);
  if (family.ownerId !== reader.userId) throw forbidden('Only the owner manages the subscription.');
  return family;
};

/** Runs outside row-level security, under which nobody may write an entitlement. */
export const recordVerdict = async (
  owner: Reader,
  familyId: string,
  verdict: StoreVerdict,
): Promise<Family> => {
  const { db, now } = owner;
  await raiseRevision(owner, familyId);
  const family = await readOwnedFamily(owner, familyId);

  const entitlement = entitlementAfter(verdict, family, now);
  await db.updateTable('families').set({ entitlement }).where('id', '=', familyId).execute();
  await announce({ db, familyId }, 'family.changed', { everyone: true });
  return { ...family, entitlement };
};
