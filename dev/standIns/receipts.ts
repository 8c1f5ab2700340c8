import type { ReceiptChecker } from '../../server/src/billing/receiptChecker.ts';

/** Accepts the receipts of the fake store. */
export const fakeReceiptChecker: ReceiptChecker = {
  check: async receipt => (receipt === 'active' || receipt === 'expired' ? receipt : null),
};
