import type { InvitePreview } from '@twinporch/domain';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../shared/device/ServicesContext.ts';
import { refusalIn } from '../api/failure.ts';
import { previewInvite } from '../api/invites.ts';
import { useStoreDispatch } from '../store/hooks.ts';
import { followInviteInto } from './heldInvite.ts';

type InviteLookup =
  | { state: 'loading' | 'unreachable' }
  | { state: 'pending'; invite: InvitePreview }
  /** `familyId` is there for someone who is a member of the invite's family. */
  | { state: 'gone'; familyId?: string };

export const lookupAfter = (error: unknown): InviteLookup => {
  const refusal = refusalIn<{ familyId?: string }>(error);
  return refusal?.code === 'invite_gone'
    ? { state: 'gone', familyId: refusal.familyId }
    : { state: 'unreachable' };
};

/** Looks at an invite without spending it. A member of its family goes straight there. */
export const useInviteLookup = (token: string): [InviteLookup, () => Promise<void>] => {
  const { http } = useServices().network;
  const dispatch = useStoreDispatch();
  const [lookup, setLookup] = useState<InviteLookup>({ state: 'loading' });

  const look = useCallback(async () => {
    setLookup({ state: 'loading' });
    try {
      const invite = await previewInvite(http, token);
      if (invite.alreadyMember) await dispatch(followInviteInto(invite.familyId));
      else setLookup({ state: 'pending', invite });
    } catch (error) {
      setLookup(lookupAfter(error));
    }
  }, [dispatch, http, token]);

  useEffect(() => {
    look();
  }, [look]);
  return [lookup, look];
};
