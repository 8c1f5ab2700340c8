import { z } from 'zod';

import { MAX_NAME_LENGTH, requiredText } from '../fields.ts';
import { DAY, toInstant, type Instant, type IsoInstant } from '../time/instants.ts';
import { inProperCase, isKnownZone } from '../time/zones.ts';
import { displayNameField } from './member.ts';

export const TRIAL_DAYS = 30;

const MAX_CLIENT_ID_LENGTH = 64;

export type Entitlement = 'trial' | 'active' | 'expired';

export type Family = {
  id: string;
  name: string;
  ownerId: string;
  timezone: string;
  trialEndsAt: IsoInstant;
  entitlement: Entitlement;
};

export const familyNameSchema = z.object({
  name: requiredText(MAX_NAME_LENGTH, 'Enter a family name'),
});

export const newFamilySchema = familyNameSchema.extend({
  displayName: displayNameField,
  timezone: z
    .string()
    .trim()
    .refine(isKnownZone, 'This time zone is not known')
    .transform(inProperCase),
  /** A second try with the same one finds the family that the first made. */
  clientId: requiredText(MAX_CLIENT_ID_LENGTH, 'This is not a valid id').optional(),
});

export type NewFamily = z.output<typeof newFamilySchema>;

/** A trial runs out without anything being written, so ask here and not the stored field. */
export const entitlementAt = (
  family: Pick<Family, 'entitlement' | 'trialEndsAt'>,
  now: Instant,
): Entitlement =>
  family.entitlement === 'trial' && now >= toInstant(family.trialEndsAt)
    ? 'expired'
    : family.entitlement;

/** A day that has begun counts, so the last hours of a trial are "1 day left". */
export const trialDaysLeft = (family: Pick<Family, 'trialEndsAt'>, now: Instant): number =>
  Math.min(TRIAL_DAYS, Math.max(0, Math.ceil((toInstant(family.trialEndsAt) - now) / DAY)));

/** What the store says of a receipt. */
export type StoreVerdict = 'active' | 'expired';

/** A subscription that has lapsed does not cut a running trial short. */
export const entitlementAfter = (
  verdict: StoreVerdict,
  { trialEndsAt }: Pick<Family, 'trialEndsAt'>,
  now: Instant,
): Entitlement =>
  verdict === 'active' ? 'active' : entitlementAt({ entitlement: 'trial', trialEndsAt }, now);
