import { MINUTE, type Instant } from './instants.ts';

/**
 * How far a phone's clock is behind the server's, in whole minutes' worth of milliseconds. The
 * server's time lies between the asking and the answer, so a slow answer alone shows no lag.
 */
export const clockLagOf = (serverTime: Instant, askedAt: Instant, answeredAt: Instant): number => {
  const [earliest, latest] = [Math.min(askedAt, answeredAt), Math.max(askedAt, answeredAt)];
  const phoneTime = Math.min(Math.max(serverTime, earliest), latest);
  return Math.floor((serverTime - phoneTime) / MINUTE + 0.5) * MINUTE;
};
