import { Refusal } from '../http/refusal.ts';

export type ReceiptChecker = {
  /** Asks the store. Gives null for a receipt that it does not know, and throws if it is down. */
  check: (receipt: string, familyId: string) => Promise<'active' | 'expired' | null>;
};

/** For a server without store billing. */
export const noStoreBilling: ReceiptChecker = {
  check: () =>
    Promise.reject(new Refusal(409, 'purchases_unavailable', 'Purchases are unavailable.')),
};
