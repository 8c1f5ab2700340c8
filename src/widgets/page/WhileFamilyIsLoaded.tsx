import type { ReactNode } from 'react';

import { useSelect } from '../../features/store/hooks.ts';

/**
 * A sheet's content outlives its screen by a render, as when the session ends. Wrap any that reads
 * the family from the store in this.
 */
export const WhileFamilyIsLoaded = ({ children }: { children: ReactNode }) =>
  useSelect(state => state.records.overview !== null) && children;
