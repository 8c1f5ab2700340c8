import type { Entitlement } from '@twinporch/domain';

/** The app store's side of the subscription. The server checks each receipt for itself. */
export type BillingService = {
  /** What the store holds for this phone's store account. */
  getEntitlement: () => Promise<Entitlement>;
  /** Gives the receipt, or null when the person backs out. */
  purchase: () => Promise<string | null>;
  /** Gives the receipt of an earlier purchase, or null when there is none. */
  restore: () => Promise<string | null>;
};

export class BillingUnavailable extends Error {}

const refuse = (): Promise<never> => Promise.reject(new BillingUnavailable());

/** For a build without store billing. */
export const unavailableBilling: BillingService = {
  getEntitlement: refuse,
  purchase: refuse,
  restore: refuse,
};
