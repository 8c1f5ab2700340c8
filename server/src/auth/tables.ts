import type { IsoInstant } from '@twinporch/domain';
import type { Generated } from 'kysely';

export type AuthTables = {
  users: { id: Generated<string>; email: string; createdAt: IsoInstant };
  signInCodes: {
    email: string;
    codeHash: Buffer;
    expiresAt: IsoInstant;
    attempts: number;
    /** How many codes the address has asked for since `countedSince`. */
    requests: number;
    countedSince: IsoInstant;
  };
  sessions: { id: Generated<string>; userId: string; tokenHash: Buffer; expiresAt: IsoInstant };
};
