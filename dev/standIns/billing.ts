import type { Entitlement } from '@twinporch/domain';

import type { BillingService } from '../../src/shared/device/billing.ts';

export type FakeBilling = BillingService & { entitlement: Entitlement; reachable: boolean };

/** A store whose purchases go through at once. A receipt is just the entitlement's name. */
export const createFakeBilling = (): FakeBilling => {
  const reach = (): void => {
    if (!billing.reachable) throw new Error('The store does not answer');
  };
  const billing: FakeBilling = {
    entitlement: 'trial',
    reachable: true,
    getEntitlement: async () => {
      reach();
      return billing.entitlement;
    },
    purchase: async () => {
      reach();
      billing.entitlement = 'active';
      return billing.entitlement;
    },
    restore: async () => {
      reach();
      return billing.entitlement === 'trial' ? null : billing.entitlement;
    },
  };
  return billing;
};
