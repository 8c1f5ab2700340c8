import { createSelector } from '@reduxjs/toolkit';
import type { Child, Person } from '@twinporch/domain';
import { t } from 'i18next';

import { swatchOf, type Swatch } from '../../shared/theme.ts';
import { useSelect } from '../store/hooks.ts';
import { listOf } from '../translations/phrases.ts';
import { selectChildren, selectPeople } from './selectors.ts';

type Names = {
  person: (userId: string | null) => string;
  /** One letter, or two where another person's name starts with the same one. */
  initial: (userId: string | null) => string;
  swatch: (userId: string | null) => Swatch;
  /** "Mia and Leo", eldest first. Empty for no children. */
  children: (childIds: readonly (string | null)[]) => string;
};

const lettersOf = (name: string, count: number): string => {
  const [first = '', ...rest] = [...name].slice(0, count);
  return first.toUpperCase() + rest.join('');
};

const namesFor = (people: Record<string, Person>, children: Child[]): Names => {
  const person = (userId: string | null): string =>
    people[userId ?? '']?.displayName ?? t('someone');
  return {
    person,
    initial: userId => {
      const letter = lettersOf(person(userId), 1);
      const sharers = Object.values(people).filter(
        other => lettersOf(other.displayName, 1) === letter,
      );
      return sharers.length > 1 ? lettersOf(person(userId), 2) : letter;
    },
    swatch: userId => swatchOf(people[userId ?? '']?.colour),
    children: childIds =>
      listOf(children.filter(child => childIds.includes(child.id)).map(child => child.name)),
  };
};

const selectNames = createSelector([selectPeople, selectChildren], namesFor);

/** Turns the ids in a record into what people read. Former members keep their names. */
export const useNames = (): Names => useSelect(selectNames);
