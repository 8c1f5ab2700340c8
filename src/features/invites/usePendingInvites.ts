import { inviteStatusAt, sortedBy, type Invite } from '@twinporch/domain';

import { selectOverview } from '../records/selectors.ts';
import { useSelect } from '../store/hooks.ts';
import { useNow } from '../time/useNow.ts';

/** The next to expire comes first. */
export const usePendingInvites = (): Invite[] => {
  const invites = useSelect(state => selectOverview(state).invites);
  const now = useNow();
  const pending = invites.filter(invite => inviteStatusAt(invite, now) === 'pending');
  return sortedBy(pending, invite => invite.expiresAt);
};
