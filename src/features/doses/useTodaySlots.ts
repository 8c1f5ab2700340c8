import { slotsForToday, type Slot } from '@twinporch/domain';

import { selectZone } from '../records/selectors.ts';
import { useSelect } from '../store/hooks.ts';
import { useNow } from '../time/useNow.ts';
import { selectDoses, selectMedications } from './selectors.ts';

export const useTodaySlots = (): Slot[] =>
  slotsForToday(
    useSelect(selectMedications),
    useSelect(selectDoses),
    useNow(),
    useSelect(selectZone),
  );
