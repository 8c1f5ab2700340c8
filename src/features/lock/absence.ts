import { MINUTE, type Instant } from '@twinporch/domain';

/** How long the system may take to bring the app back once its prompt is answered. */
const PROMPT_CLOSING_MS = 3_000;

/** A stay in the background. Android's passcode screen causes one too, and ends it with an answer. */
export type Absence = { since: Instant; answer?: { at: Instant; passed: boolean } };

/** False when the clock has moved backwards, since it then says nothing about the time away. */
const isWithin = (ms: number, since: Instant, now: Instant): boolean =>
  now >= since && now - since < ms;

export const isBackFromPrompt = ({ answer }: Absence, now: Instant): boolean =>
  answer !== undefined && isWithin(PROMPT_CLOSING_MS, answer.at, now);

export const locksOnReturn = (absence: Absence, delayMin: number, now: Instant): boolean => {
  if (absence.answer?.passed && isBackFromPrompt(absence, now)) return false;
  return !isWithin(delayMin * MINUTE, absence.since, now);
};
