import type { PushMessage } from '@twinporch/domain';

import type { PushService } from '../../server/src/live/push.ts';

type RecordingPush = PushService & { sent: (PushMessage & { userId: string })[] };

/** The server's side of push, kept in memory. */
export const createRecordingPush = (): RecordingPush => {
  const sent: RecordingPush['sent'] = [];
  return {
    sent,
    send: async (userId, category, text, target) => {
      sent.push({ userId, category, text, target });
    },
  };
};
