import { useState } from 'react';

import { selectChildren } from '../../features/records/selectors.ts';
import { useSelect } from '../../features/store/hooks.ts';
import type { ChildChoiceProps } from './ChildChoice.tsx';

/** The state behind a `ChildChoice`. A child who is deleted meanwhile drops out of it. */
export const useChildChoice = (initialIds: string[] = []): ChildChoiceProps => {
  const children = useSelect(selectChildren);
  const [chosenIds, setChosenIds] = useState(initialIds);
  return {
    choices: children.map(({ id, name }) => ({ value: id, label: name })),
    childIds: chosenIds.filter(id => children.some(child => child.id === id)),
    onChange: setChosenIds,
  };
};
