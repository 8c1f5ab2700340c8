import type { PlainMonth } from '@twinporch/domain';
import { useEffect } from 'react';

import { useSelect, useStoreDispatch } from '../store/hooks.ts';
import { openShelves } from './keepRecords.ts';
import type { ShelvedKind } from './records.ts';

/** For a screen that shows the past. True once the records from that UTC month on are in the store. */
export const useShelves = (kind: ShelvedKind, from: PlainMonth): boolean => {
  const dispatch = useStoreDispatch();
  const isOpen = useSelect(state => state.records.openFrom[kind] <= from);
  useEffect(() => {
    if (!isOpen) dispatch(openShelves(kind, from));
  }, [dispatch, isOpen, kind, from]);
  return isOpen;
};
