import { instantAt, toIso } from '@twinporch/domain';

export const NEW_YORK = 'America/New_York';

/** A Thursday. Test clocks start at 09:00 on it. */
export const TODAY = '2027-01-07';

/** The instant of '08:05' today, or of '2027-03-14 02:30', in New York. */
export const at = (text: string) => {
  const [time, date = TODAY] = text.split(' ').reverse();
  return instantAt(date, time, NEW_YORK);
};

export const isoAt = (text: string) => toIso(at(text));
