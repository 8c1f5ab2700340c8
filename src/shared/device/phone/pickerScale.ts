import { dateAt, instantAt } from '@twinporch/domain';

import type { MomentPickerProps } from '../services.ts';

/** The system's pickers deal in instants, which they show in `zone`. */
type PickerScale = {
  zone: string;
  toDate: (value: string) => Date;
  fromDate: (date: Date) => string;
};

/** In a zone without clock changes, every time of day can be picked. */
const TIMES: PickerScale = {
  zone: 'GMT',
  toDate: time => new Date(`2000-01-01T${time}:00Z`),
  fromDate: date => date.toISOString().slice(11, 16),
};

/** In the phone's own zone, the calendar marks the right day as today. */
const datesIn = (zone: string): PickerScale => ({
  zone,
  toDate: day => new Date(instantAt(day, '12:00', zone)),
  fromDate: date => dateAt(date.getTime(), zone),
});

export const pickerScale = (mode: MomentPickerProps['mode'], phoneZone: string): PickerScale =>
  mode === 'time' ? TIMES : datesIn(phoneZone);
