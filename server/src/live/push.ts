import type { PushMessage, PushTarget, ReminderCategory } from '@twinporch/domain';

import type { Database } from '../database/connect.ts';
import type { Vault } from '../database/vault.ts';
import { broadcast, type SealedPush } from './broadcast.ts';

/** The server's side of push. */
export type PushService = {
  send: (
    userId: string,
    category: ReminderCategory,
    text: string,
    target: PushTarget,
  ) => Promise<void>;
};

export const openPush = (vault: Vault, { sessionId, sealedPush }: SealedPush): PushMessage =>
  vault.open<PushMessage>({ id: sessionId, sealed: Buffer.from(sealedPush, 'base64') });

/** Sends over `/live` to each of the user's registered phones, whichever process has its socket. */
export const createLivePush = (database: Database, vault: Vault): PushService => ({
  send: async (userId, category, text, target) => {
    const devices = await database
      .selectFrom('devices')
      .select('sessionId')
      .where('userId', '=', userId)
      .execute();

    for (const { sessionId } of devices) {
      const sealedPush = vault.seal(sessionId, { category, text, target }).toString('base64');
      await broadcast(database, { userIds: [userId], sessionId, sealedPush });
    }
  },
});
