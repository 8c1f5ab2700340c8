import { MAX_NAME_LENGTH, requiredText } from '../fields.ts';
import type { IsoInstant } from '../time/instants.ts';

export type Role = 'owner' | 'coparent' | 'caregiver';

export const MEMBER_COLOURS = {
  indigo: '#6459F8',
  orange: '#FF8000',
  teal: '#008770',
  magenta: '#C21DB7',
  blue: '#238EEB',
  green: '#639C00',
  amber: '#C48600',
  red: '#F52121',
} as const;

export type MemberColour = (typeof MEMBER_COLOURS)[keyof typeof MEMBER_COLOURS];

/** How a family knows someone. It outlives their membership, so that history keeps their name. */
export type Person = {
  userId: string;
  displayName: string;
  colour: MemberColour;
  household: string;
};

export type Member = Person & {
  familyId: string;
  role: Role;
  /** The children that a caregiver may see. Empty for a parent, who sees them all. */
  childIds: string[];
  /** Null when the reader is a caregiver. */
  email: string | null;
  joinedAt: IsoInstant;
};

export const displayNameField = requiredText(MAX_NAME_LENGTH, 'Enter your name');

export const isParent = (role: Role): boolean => role !== 'caregiver';

export const defaultHousehold = (displayName: string): string => `${displayName}'s home`;
