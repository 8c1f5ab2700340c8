import { z } from 'zod';

import { childIdsField, MAX_NAME_LENGTH, requiredText } from '../fields.ts';
import type { IsoInstant } from '../time/instants.ts';

export const MAX_MEMBERS = 30;

const MAX_HOUSEHOLD_LENGTH = 80;

export type Role = 'owner' | 'coparent' | 'caregiver';

/** The roles that an invite or the owner can give. Ownership is transferred instead. */
export const GIVEN_ROLES = ['coparent', 'caregiver'] as const;

export const COLOUR_NAMES = [
  'indigo',
  'orange',
  'teal',
  'magenta',
  'blue',
  'green',
  'amber',
  'red',
] as const;

export const MEMBER_COLOURS = {
  indigo: '#6459F8',
  orange: '#FF8000',
  teal: '#008770',
  magenta: '#C21DB7',
  blue: '#238EEB',
  green: '#639C00',
  amber: '#C48600',
  red: '#F52121',
} as const satisfies Record<(typeof COLOUR_NAMES)[number], string>;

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

export const profileSchema = z.object({
  displayName: displayNameField,
  colour: z.enum(MEMBER_COLOURS, 'Choose a color'),
  household: requiredText(MAX_HOUSEHOLD_LENGTH, 'Enter a name for your home'),
});

export type Profile = z.output<typeof profileSchema>;

export const accessSchema = z.object({
  role: z.enum(GIVEN_ROLES, 'Choose co-parent or caregiver'),
  childIds: childIdsField.default([]),
});

export type Access = z.output<typeof accessSchema>;

export const isParent = (role: Role): boolean => role !== 'caregiver';

export const defaultHousehold = (displayName: string): string => `${displayName}'s home`;

/** A parent sees every child, so none is assigned to them. */
export const assignedChildIds = ({ role, childIds }: Access): string[] =>
  isParent(role) ? [] : childIds;

/** The calendar tells parents apart by colour, and a caregiver can become one, so none is shared. */
export const coloursOpenTo = (
  userId: string,
  members: Pick<Member, 'userId' | 'colour'>[],
): MemberColour[] => {
  const own = members.find(member => member.userId === userId)?.colour;
  const taken = members.map(member => member.colour);
  return Object.values(MEMBER_COLOURS).filter(hue => hue === own || !taken.includes(hue));
};
