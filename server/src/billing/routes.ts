import type { StoreVerdict } from '@twinporch/domain';
import { z } from 'zod';

import { invalid, Refusal } from '../http/refusal.ts';
import { idParams, type Routes } from '../http/routes.ts';
import { readOwnedFamily, recordVerdict } from './recordVerdict.ts';

export const billingRoutes: Routes = async server => {
  const { services, store } = server;

  const checkReceipt = async (receipt: string, familyId: string): Promise<StoreVerdict> => {
    const verdict = await services.receiptChecker.check(receipt, familyId).catch(error => {
      if (error instanceof Refusal) throw error;
      server.log.warn(error);
      throw new Refusal(503, 'store_unreachable', 'The store can’t be reached. Try again later.');
    });
    if (!verdict) throw invalid('receipt', 'The store has no such purchase for this family.');
    return verdict;
  };

  server.put(
    '/families/:id/subscription',
    { schema: { params: idParams, body: z.object({ receipt: z.string().min(1) }) } },
    async ({ userId, params: { id: familyId }, body }) => {
      await store.read(userId, reader => readOwnedFamily(reader, familyId));
      // Asked outside the family's lock, so that a slow store holds up nobody's dose.
      const verdict = await checkReceipt(body.receipt, familyId);
      return store.withoutPolicies(userId, owner => recordVerdict(owner, familyId, verdict));
    },
  );
};
