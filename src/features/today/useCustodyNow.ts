import { custodyNow, type CustodyNow, type Instant } from '@twinporch/domain';

import { selectChildren, selectZone } from '../records/selectors.ts';
import { useSelect } from '../store/hooks.ts';
import { selectCustodyBlocks } from './selectors.ts';

export const useCustodyNow = (now: Instant): CustodyNow => {
  const blocks = useSelect(selectCustodyBlocks);
  const zone = useSelect(selectZone);
  const childIds = useSelect(selectChildren).map(child => child.id);
  return custodyNow(blocks, childIds, now, zone);
};
