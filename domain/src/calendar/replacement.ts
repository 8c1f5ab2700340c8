import { DAY, toIso, type Instant, type Span } from '../time/instants.ts';
import { isRegularBlock, type Draft, type FamilyEvent } from './event.ts';
import { occurrencesOf, storedSpan } from './occurrences.ts';
import { firstDayEndingAfter, seriesOf, toSpan, wallSpanOn, type Series } from './series.ts';
import { everOccurs, NO_REPEAT, stoppedBefore } from './timing.ts';

/** When a new schedule takes over, and for whom. */
type Takeover = { at: Instant; childIds: string[] };

/** The day of the first occurrence that is not over at the instant, whatever the series' last day. */
const firstUnfinishedDay = (series: Series, at: Instant, zone: string): number => {
  // Starts a day early, as the zone's wall clock can be behind the instant.
  let day = firstDayEndingAfter(series, at - DAY);
  while (toSpan(wallSpanOn(series, day), zone).end <= at) day += series.stepDays;
  return day;
};

const runsPast = (block: FamilyEvent, at: Instant, zone: string): boolean => {
  if (!block.rrule) return storedSpan(block).end > at;
  const series = seriesOf(block, zone);
  return firstUnfinishedDay(series, at, zone) <= series.lastDay;
};

export const blocksToReplace = (
  events: readonly FamilyEvent[],
  { at, childIds }: Takeover,
  zone: string,
): FamilyEvent[] =>
  events.filter(
    event =>
      isRegularBlock(event) &&
      event.childIds.some(childId => childIds.includes(childId)) &&
      runsPast(event, at, zone),
  );

const asOneOff = (block: Draft, { start, end }: Span): Draft => ({
  ...block,
  start: toIso(start),
  end: toIso(end),
  allDay: false,
  ...NO_REPEAT,
});

/** The occurrences that are over by the instant, and the one under way, cut there. */
const partsBefore = (block: Draft, at: Instant, zone: string): Draft[] => {
  const underWay = occurrencesOf(block, { start: at - 1, end: at }, zone).filter(
    ({ end }) => end > at,
  );
  const cut = underWay.map(({ start }) => asOneOff(block, { start, end: at }));
  if (!block.rrule) return cut;

  const finished = stoppedBefore(block, firstUnfinishedDay(seriesOf(block, zone), at, zone));
  return everOccurs(finished, zone) ? [finished, ...cut] : cut;
};

/** What a new schedule leaves of a block: all of it for other children, and the past for its own. */
export const remainsBefore = (block: FamilyEvent, takeover: Takeover, zone: string): Draft[] => {
  const leaving = block.childIds.filter(childId => takeover.childIds.includes(childId));
  const staying = block.childIds.filter(childId => !leaving.includes(childId));
  const parts = partsBefore({ ...block, childIds: leaving }, takeover.at, zone);
  if (staying.length > 0) parts.unshift({ ...block, childIds: staying });

  // Only one part can keep the block's id.
  return parts.map((part, index) => (index === 0 ? part : { ...part, id: null }));
};
