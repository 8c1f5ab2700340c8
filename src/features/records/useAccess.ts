import { entitlementAt, isParent } from '@twinporch/domain';

import { useSelect } from '../store/hooks.ts';
import { useClockValue } from '../time/useNow.ts';
import { selectFamily, selectMe } from './selectors.ts';

type Access = { isOwner: boolean; isParent: boolean; readOnly: boolean };

/** What the user may do in the family on screen. The server has the last word. */
export const useAccess = (): Access => {
  const role = useSelect(state => selectMe(state).role);
  const entitlement = useSelect(state => selectFamily(state).entitlement);
  const trialEndsAt = useSelect(state => selectFamily(state).trialEndsAt);
  const readOnly = useClockValue(
    now => entitlementAt({ entitlement, trialEndsAt }, now) === 'expired',
  );
  return { isOwner: role === 'owner', isParent: isParent(role), readOnly };
};
