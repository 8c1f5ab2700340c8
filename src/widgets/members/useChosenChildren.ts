import { useState } from 'react';

import { selectChildren } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';

/** The state behind a `ChildChoice`. A child who is deleted meanwhile drops out of it. */
export const useChosenChildren = (
  initial: string[] = [],
): [string[], (childIds: string[]) => void] => {
  const [chosenIds, setChosenIds] = useState(initial);
  const knownIds = useSelect(selectChildren).map(child => child.id);
  return [knownIds.filter(id => chosenIds.includes(id)), setChosenIds];
};
