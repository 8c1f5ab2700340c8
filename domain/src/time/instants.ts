/** An instant as records hold it: ISO 8601 in UTC with milliseconds, so it sorts as a string. */
export type IsoInstant = string;

/** An instant as rules compute with it: milliseconds since 1970. */
export type Instant = number;

/** From `start` up to, but not including, `end`. */
export type Span = { start: Instant; end: Instant };

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toInstant = (iso: IsoInstant): Instant => Date.parse(iso);

export const toIso = (instant: Instant): IsoInstant => new Date(instant).toISOString();
