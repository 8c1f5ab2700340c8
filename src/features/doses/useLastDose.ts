import { dosesOfMedicine, lastDoseOf, type LastDose, type Medication } from '@twinporch/domain';

import { useSelect } from '../store/hooks.ts';
import { useNow } from '../time/useNow.ts';
import { selectDoseLog } from './selectors.ts';

/** Counts the queue, and the child's other medications of the same name. */
export const useLastDose = (medication: Medication): LastDose | null =>
  lastDoseOf(dosesOfMedicine(medication, useSelect(selectDoseLog)), useNow());
