import { useMemo } from 'react';

import { useLocale } from '../../shared/device/useLocale.ts';
import { selectZone } from '../records/selectors.ts';
import { useSelect } from '../store/hooks.ts';
import { createTimeFormat, type TimeFormat } from './timeFormat.ts';
import { useToday } from './useNow.ts';

export const useTimeFormat = (): TimeFormat => {
  const zone = useSelect(selectZone);
  const today = useToday();
  const { uses24HourClock } = useLocale();
  return useMemo(
    () => createTimeFormat(zone, today, uses24HourClock),
    [zone, today, uses24HourClock],
  );
};
