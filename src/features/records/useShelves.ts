import type { PlainMonth } from '@twinporch/domain';
import { useEffect, useState } from 'react';

import { useSelect, useStoreDispatch } from '../store/hooks.ts';
import { findOlderShelf, openShelves } from './keepRecords.ts';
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

/** The newest month before `before` that has records on disk. Null if none has, or until known. */
export const useOlderShelf = (kind: ShelvedKind, before: PlainMonth): PlainMonth | null => {
  const dispatch = useStoreDispatch();
  const [shelf, setShelf] = useState<PlainMonth | null>(null);
  useEffect(() => {
    dispatch(findOlderShelf(kind, before)).then(setShelf);
  }, [dispatch, kind, before]);
  return shelf && shelf < before ? shelf : null;
};
