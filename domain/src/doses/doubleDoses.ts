import { sortedBy } from '../lists.ts';
import { DAY, toInstant, type Instant } from '../time/instants.ts';
import { doseCounts, type Dose } from './dose.ts';
import { historyKey } from './history.ts';

export type DoubleDose = { earlier: Dose; later: Dose };

type Confirmable = Pick<Dose, 'id' | 'clientId' | 'confirmedDoseIds'>;

// A dose that was still in a phone's queue could only be confirmed by its clientId.
const confirms = (dose: Confirmable, other: Confirmable): boolean =>
  dose.confirmedDoseIds.includes(other.id) || dose.confirmedDoseIds.includes(other.clientId);

export const neitherWasWarned = (first: Confirmable, second: Confirmable): boolean =>
  !confirms(first, second) && !confirms(second, first);

export const isPossibleDouble = (dose: Dose): boolean =>
  doseCounts(dose) && dose.doubleDoseIds.length > 0;

/** The pairs that came to light in the last 24 hours, however long ago they were given. */
export const recentDoubleDoses = (doses: readonly Dose[], now: Instant): DoubleDose[] => {
  const marked = sortedBy(doses.filter(isPossibleDouble), historyKey);
  const arrivedLately = (dose: Dose): boolean => now - toInstant(dose.createdAt) < DAY;

  return marked
    .flatMap((later, position) =>
      marked
        .slice(0, position)
        .filter(earlier => later.doubleDoseIds.includes(earlier.id))
        .map(earlier => ({ earlier, later })),
    )
    .filter(({ earlier, later }) => arrivedLately(earlier) || arrivedLately(later));
};
