import { AppState } from 'react-native';
import { getCountry, getTimeZone, uses24HourClock } from 'react-native-localize';
import { shallowEqual } from 'react-redux';

import type { PhoneLocale } from '../services.ts';

const MONDAY = 1;

/** Where the week does not start on Monday, from Unicode's CLDR. Hermes has no week data. */
const WEEK_STARTS = [
  { weekday: 5, countries: 'MV' },
  { weekday: 6, countries: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY' },
  {
    weekday: 7,
    countries:
      'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH ' +
      'MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
  },
];

const firstWeekdayIn = (country: string): number =>
  WEEK_STARTS.find(({ countries }) => countries.split(' ').includes(country))?.weekday ?? MONDAY;

const readLocale = (): PhoneLocale => ({
  timeZone: getTimeZone(),
  uses24HourClock: uses24HourClock(),
  firstWeekday: firstWeekdayIn(getCountry()),
});

/** Screens ask as they render, so the system is asked only when the app leaves or returns. */
export const watchLocale = (): (() => PhoneLocale) => {
  let locale = readLocale();
  AppState.addEventListener('change', () => {
    const latest = readLocale();
    if (!shallowEqual(latest, locale)) locale = latest;
  });
  return () => locale;
};
