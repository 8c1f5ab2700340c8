import type { Member } from '@twinporch/domain';

import { deleteAccount } from '../api/auth.ts';
import { removeMember } from '../api/members.ts';
import { clearQueue } from '../queue/entries.ts';
import { sendQueue } from '../queue/sendQueue.ts';
import type { Thunk } from '../store/store.ts';
import { refreshAccount } from './chooseFamily.ts';
import { forgetSession } from './signInAndOut.ts';

// Both send the queue first: a dose that is still on this phone could never be sent afterwards.

export const leaveFamily =
  (me: Member): Thunk =>
  (dispatch, _, { network, syncLock }) =>
    syncLock.runExclusive(async () => {
      await dispatch(sendQueue());
      await removeMember(network.http, me);
      await dispatch(refreshAccount());
    });

export const closeAccount =
  (userId: string): Thunk =>
  (dispatch, _, { network, syncLock }) =>
    syncLock.runExclusive(async () => {
      await dispatch(sendQueue());
      await deleteAccount(network.http);
      await dispatch(clearQueue(userId));
      await dispatch(forgetSession());
    });
