import { z } from 'zod';

import {
  dateField,
  idField,
  MAX_NAME_LENGTH,
  notesField,
  requiredText,
  typedText,
} from '../fields.ts';
import { distinct } from '../lists.ts';
import type { PlainDate } from '../time/dates.ts';
import { MAX_MEMBERS } from './member.ts';

const MAX_ALLERGIES_LENGTH = 500;

export const childSchema = z.object({
  name: requiredText(MAX_NAME_LENGTH, 'Enter a name'),
  birthDate: dateField.nullable().default(null),
  allergies: typedText(MAX_ALLERGIES_LENGTH).default(''),
  notes: notesField,
});

export type ChildFields = z.output<typeof childSchema>;

/** With `caregiverIds` left out, those who may see the child stay the same. */
export const childEditSchema = childSchema.extend({
  caregiverIds: z.array(idField).max(MAX_MEMBERS).overwrite(distinct).optional(),
});

export type ChildEdit = z.output<typeof childEditSchema>;

export type Child = ChildFields & { id: string; familyId: string };

/** In whole years. A child born on 29 February turns a year older on 1 March. */
export const ageOn = (birthDate: PlainDate, today: PlainDate): number => {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hadBirthday = today.slice(5) >= birthDate.slice(5);
  return Math.max(0, hadBirthday ? years : years - 1);
};
