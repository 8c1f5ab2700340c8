import { randomInt, timingSafeEqual } from 'node:crypto';

import { MINUTE, SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_MINUTES, toIso } from '@twinporch/domain';
import type { Instant } from '@twinporch/domain';

import type { Database } from '../database/connect.ts';
import type { Vault } from '../database/vault.ts';
import { invalid, Refusal } from '../http/refusal.ts';

const MAX_ATTEMPTS = 5;
const MAX_REQUESTS = 5;
const REQUEST_WINDOW_MINUTES = 30;

type CodeContext = { database: Database; vault: Vault; now: Instant };

const codeExpired = (): Refusal => invalid('code', 'This code has expired. Ask for a new one.');

const forgetOldRequests = async ({ database, now }: CodeContext): Promise<void> => {
  await database
    .deleteFrom('signInCodes')
    .where('countedSince', '<=', toIso(now - REQUEST_WINDOW_MINUTES * MINUTE))
    .where('expiresAt', '<=', toIso(now))
    .execute();
};

/** Makes a code for the address, in place of any that it had. */
export const issueCode = async (context: CodeContext, email: string): Promise<string> => {
  const { database, vault, now } = context;
  const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
  const fresh = {
    codeHash: vault.keyedHash(`${email} ${code}`),
    expiresAt: toIso(now + SIGN_IN_CODE_MINUTES * MINUTE),
    attempts: 0,
  };

  await forgetOldRequests(context);
  await database
    .insertInto('signInCodes')
    .values({ ...fresh, email, requests: 1, countedSince: toIso(now) })
    .onConflict(conflict =>
      conflict
        .column('email')
        .doUpdateSet(row => ({ ...fresh, requests: row('signInCodes.requests', '+', 1) }))
        .where('signInCodes.requests', '<', MAX_REQUESTS),
    )
    .returning('email')
    .executeTakeFirstOrThrow(() => {
      const message = `Too many codes for this address. Try again in ${REQUEST_WINDOW_MINUTES} minutes.`;
      return new Refusal(429, 'too_many_codes', message, { field: 'email' });
    });
  return code;
};

/** Uses the code up, or refuses. */
export const redeemCode = async (
  { database, vault, now }: CodeContext,
  email: string,
  code: string,
): Promise<void> => {
  // The attempt is counted before the code is compared, so simultaneous guesses each cost one.
  const { attempts, codeHash } = await database
    .updateTable('signInCodes')
    .set(row => ({ attempts: row('attempts', '+', 1) }))
    .where('email', '=', email)
    .where('expiresAt', '>', toIso(now))
    .returning(['attempts', 'codeHash'])
    .executeTakeFirstOrThrow(codeExpired);

  if (attempts > MAX_ATTEMPTS) {
    const message = 'Too many wrong codes. Ask for a new one.';
    throw new Refusal(429, 'too_many_attempts', message, { field: 'code' });
  }
  if (!timingSafeEqual(codeHash, vault.keyedHash(`${email} ${code}`))) {
    throw invalid('code', 'That code is not right. Check the newest email.');
  }
  await database
    .deleteFrom('signInCodes')
    .where('email', '=', email)
    .where('codeHash', '=', codeHash)
    .returning('email')
    .executeTakeFirstOrThrow(codeExpired);
};
