import { t } from 'i18next';

/** "Mia", "Mia and Leo" or "Mia, Leo and Ada". */
export const listOf = (items: string[]): string =>
  items.length < 2
    ? items.join('')
    : t('list', { first: items.slice(0, -1).join(', '), last: items.at(-1) });

/** Joins the parts that are there: "Leo · Elm Street Dental". */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
