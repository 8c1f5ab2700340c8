import { useState } from 'react';

import { useSelect } from '../store/hooks.ts';

/** Follows the value while the app is unlocked. A change that comes under the lock waits. */
export const useOnceUnlocked = (value: string | null): string | null => {
  const locked = useSelect(state => state.lock.locked);
  const [letThrough, setLetThrough] = useState<string | null>(null);
  if (!locked && letThrough !== value) setLetThrough(value);
  return letThrough;
};
