import { useState } from 'react';

import { useSelect } from '../store/hooks.ts';
import { selectChildren } from './selectors.ts';

/** The chosen child, or null for all. It falls back to all when that child goes out of sight. */
export const useChildFilter = (): [string | null, (childId: string | null) => void] => {
  const [chosenId, setChosenId] = useState<string | null>(null);
  const isVisible = useSelect(state => selectChildren(state).some(({ id }) => id === chosenId));
  return [isVisible ? chosenId : null, setChosenId];
};
