import type { Instant } from '@twinporch/domain';

import type { Clock } from '../../src/shared/device/services.ts';
import { createSignal } from './signal.ts';

type FakeClock = Clock & { set: (now: Instant) => void; advance: (ms: number) => void };

/** Stands still until it is moved. It serves the server and the app alike. */
export const createFakeClock = (start: Instant): FakeClock => {
  const ticks = createSignal();
  let now = start;
  const set = (instant: Instant): void => {
    now = instant;
    ticks.emit();
  };
  return { now: () => now, onTick: ticks.subscribe, set, advance: ms => set(now + ms) };
};
