import { slotsForToday, type Slot } from '@twinporch/domain';

import { selectZone } from '../records/selectors.ts';
import { useSelect } from '../store/hooks.ts';
import { useNow } from '../time/useNow.ts';
import { selectDoseLog } from './selectors.ts';

export const useTodaySlots = (): Slot[] =>
  slotsForToday(useSelect(selectDoseLog), useNow(), useSelect(selectZone));
