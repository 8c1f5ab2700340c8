import { useDispatch, useSelector } from 'react-redux';

import type { Store, StoreState } from './store.ts';

export const useStoreDispatch = useDispatch.withTypes<Store['dispatch']>();

export const useSelect = useSelector.withTypes<StoreState>();
