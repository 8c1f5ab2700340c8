import { dateAt, MINUTE, type Instant, type PlainDate } from '@twinporch/domain';
import { useSyncExternalStore } from 'react';

import { useServices } from '../../shared/device/ServicesContext.ts';
import { selectZone } from '../records/selectors.ts';
import { useSelect } from '../store/hooks.ts';
import { selectClockLag } from '../sync/connectionSlice.ts';

/** A value that depends on the server's time. The component is drawn again when it changes. */
export const useClockValue = <Value extends string | number | boolean>(
  valueAt: (now: Instant) => Value,
): Value => {
  const { clock } = useServices();
  const lag = useSelect(selectClockLag);
  return useSyncExternalStore(clock.onTick, () => valueAt(clock.now() + lag));
};

/** The exact time of this render. The component is drawn again every minute. */
export const useNow = (): Instant => {
  useClockValue(now => Math.floor(now / MINUTE));
  return useServices().clock.now() + useSelect(selectClockLag);
};

/** Today in the family's zone. */
export const useToday = (): PlainDate => {
  const zone = useSelect(selectZone);
  return useClockValue(now => dateAt(now, zone));
};
