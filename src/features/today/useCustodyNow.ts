import { custodyNow, MINUTE, type CustodyNow, type Instant } from '@twinporch/domain';

import { selectChildren, selectZone } from '../records/selectors.ts';
import { useSelect } from '../store/hooks.ts';
import { useClockValue } from '../time/useNow.ts';
import { selectCustodyBlocks } from './selectors.ts';

/** Whole minutes, so that a countdown agrees with the clock in the status bar. */
export const useThisMinute = (): Instant => useClockValue(now => now - (now % MINUTE));

export const useCustodyNow = (): CustodyNow => {
  const now = useThisMinute();
  const blocks = useSelect(selectCustodyBlocks);
  const zone = useSelect(selectZone);
  const childIds = useSelect(selectChildren).map(child => child.id);
  return custodyNow(blocks, childIds, now, zone);
};
