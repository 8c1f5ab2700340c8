import type { Instant } from '@twinporch/domain';

export type Clock = { now: () => Instant };

export const systemClock: Clock = { now: Date.now };
