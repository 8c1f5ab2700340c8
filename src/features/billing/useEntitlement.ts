import { entitlementAt, trialDaysLeft, type Entitlement } from '@twinporch/domain';

import { selectFamily } from '../records/selectors.ts';
import { useSelect } from '../store/hooks.ts';
import { useNow } from '../time/useNow.ts';

export const useEntitlement = (): { entitlement: Entitlement; daysLeft: number } => {
  const family = useSelect(selectFamily);
  const now = useNow();
  return { entitlement: entitlementAt(family, now), daysLeft: trialDaysLeft(family, now) };
};
