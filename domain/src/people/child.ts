import { z } from 'zod';

import { dateField, MAX_NAME_LENGTH, notesField, requiredText, typedText } from '../fields.ts';

const MAX_ALLERGIES_LENGTH = 500;

export const childSchema = z.object({
  name: requiredText(MAX_NAME_LENGTH, 'Enter a name'),
  birthDate: dateField.nullable().default(null),
  allergies: typedText(MAX_ALLERGIES_LENGTH).default(''),
  notes: notesField,
});

export type ChildFields = z.output<typeof childSchema>;

export type Child = ChildFields & { id: string; familyId: string };
