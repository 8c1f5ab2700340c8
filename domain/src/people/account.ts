import { z } from 'zod';

import { withAsciiDigits } from '../fields.ts';
import type { IsoInstant } from '../time/instants.ts';
import type { MemberColour, Role } from './member.ts';

export const SIGN_IN_CODE_DIGITS = 6;
export const SIGN_IN_CODE_MINUTES = 10;

/** The name and colour are those in the family that the user joined last; null without one. */
export type User = {
  id: string;
  email: string;
  displayName: string | null;
  colour: MemberColour | null;
  createdAt: IsoInstant;
};

export type FamilySummary = { id: string; name: string; role: Role };

export type Account = { user: User; families: FamilySummary[] };

/** By family id: the revision at which what the user may see there last changed. */
export type AccessRevisions = Record<string, number>;

// Letters of any script, and none of the characters that would make a mail header mean more.
const EMAIL_PATTERN =
  /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;
const NOT_AN_EMAIL = 'Enter an email address, like you@example.com';
const NOT_A_CODE = `Enter the ${SIGN_IN_CODE_DIGITS}-digit code`;

/** A code as it is pasted or typed, reduced to its characters: "123 456" becomes "123456". */
const tidyCode = (typed: string): string => withAsciiDigits(typed).replace(/[\s-]/g, '');

/** Digits that do not fit after the code so far begin a new one, so a wrong code needs no erasing. */
export const codeAfterTyping = (before: string, typed: string): string => {
  const digits = withAsciiDigits(typed).replace(/\D/g, '');
  const overflows = digits.length > SIGN_IN_CODE_DIGITS;
  return (overflows ? digits.replace(before, '') : digits).slice(0, SIGN_IN_CODE_DIGITS);
};

export const codeRequestSchema = z.object({
  email: z
    .string(NOT_AN_EMAIL)
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .max(254, NOT_AN_EMAIL)
    .regex(EMAIL_PATTERN, NOT_AN_EMAIL),
});

export const codeAnswerSchema = codeRequestSchema.extend({
  code: z
    .string(NOT_A_CODE)
    .overwrite(tidyCode)
    .length(SIGN_IN_CODE_DIGITS, NOT_A_CODE)
    .regex(/^\d+$/, NOT_A_CODE),
});
