import type { StoreVerdict } from '@twinporch/domain';

import { Refusal } from '../http/refusal.ts';

export type ReceiptChecker = {
  /** Asks the store, and throws if it is down. Null for an unknown or another family's receipt. */
  check: (receipt: string, familyId: string) => Promise<StoreVerdict | null>;
};

/** For a server without store billing. */
export const noStoreBilling: ReceiptChecker = {
  check: () =>
    Promise.reject(new Refusal(409, 'purchases_unavailable', 'Purchases are unavailable.')),
};
