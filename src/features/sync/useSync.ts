import { useEffect } from 'react';

import { useSelect, useStoreDispatch } from '../store/hooks.ts';
import { waitAfter } from './backoff.ts';
import { listenForChanges } from './listenForChanges.ts';
import { syncNow } from './syncNow.ts';

/** Keeps the store up to date for as long as someone is signed in. */
export const useSync = (): void => {
  const dispatch = useStoreDispatch();
  const token = useSelect(state => state.session.token);
  const familyId = useSelect(state => state.session.familyId);
  const isCacheLost = useSelect(state => state.records.overview?.revision === 0);
  const failures = useSelect(state => state.connection.failuresInARow);

  useEffect(() => {
    if (token) return dispatch(listenForChanges(token));
  }, [dispatch, token]);

  useEffect(() => {
    if (familyId) dispatch(syncNow());
  }, [dispatch, familyId]);

  useEffect(() => {
    if (isCacheLost) dispatch(syncNow());
  }, [dispatch, isCacheLost]);

  useEffect(() => {
    if (failures === 0) return;
    const retry = setTimeout(() => dispatch(syncNow()), waitAfter(failures));
    return () => clearTimeout(retry);
  }, [dispatch, failures]);
};
