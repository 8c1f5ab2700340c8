import { groupedBy, nextTransfer, parentAt, transfersIn } from '@twinporch/domain';
import type { Instant, Transfer } from '@twinporch/domain';

import { selectChildren, selectZone } from '../records/selectors.ts';
import { useSelect } from '../store/hooks.ts';
import { selectCustodyBlocks } from './selectors.ts';

/** Children who are together. The parent is null while their time is not scheduled. */
export type Whereabouts = { parentId: string | null; childIds: string[] };

type CustodyNow = {
  whereabouts: Whereabouts[];
  /** More than one when siblings go different ways at the same moment. */
  nextTransfers: Transfer[];
};

export const useCustodyNow = (now: Instant): CustodyNow => {
  const blocks = useSelect(selectCustodyBlocks);
  const zone = useSelect(selectZone);
  const allChildIds = useSelect(selectChildren).map(child => child.id);

  const byParent = groupedBy(allChildIds, childId => parentAt(blocks, childId, now, zone));
  const next = nextTransfer(blocks, now, zone);
  return {
    whereabouts: [...byParent].map(([parentId, childIds]) => ({ parentId, childIds })),
    nextTransfers: next ? transfersIn(blocks, { start: next.at, end: next.at + 1 }, zone) : [],
  };
};
