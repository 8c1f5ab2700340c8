import { DAY, HOUR, MINUTE } from './instants.ts';
import { remembered } from './remembered.ts';

/** `YYYY-MM-DD`: a calendar day, the same in every zone. */
export type PlainDate = string;

/** `YYYY-MM`. */
export type PlainMonth = string;

/** `HH:mm` on a wall clock. */
export type WallTime = string;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** Days since 1 January 1970. */
export const toDayNumber = (date: PlainDate): number => Date.parse(date) / DAY;

export const fromDayNumber = remembered((dayNumber: number): PlainDate =>
  new Date(dayNumber * DAY).toISOString().slice(0, 10),
);

export const plusDays = (date: PlainDate, days: number): PlainDate =>
  fromDayNumber(toDayNumber(date) + days);

/** Negative when `to` is the earlier day. */
export const daysFrom = (from: PlainDate, to: PlainDate): number =>
  toDayNumber(to) - toDayNumber(from);

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf = (date: PlainDate): number => new Date(date).getUTCDay() || 7;

export const monthOf = (date: PlainDate): PlainMonth => date.slice(0, 7);

export const firstDayOf = (month: PlainMonth): PlainDate => `${month}-01`;

export const plusMonths = (month: PlainMonth, months: number): PlainMonth => {
  const first = new Date(firstDayOf(month));
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
};

/** How far past midnight a wall clock reads, in milliseconds. */
export const sinceMidnight = (time: WallTime): number =>
  Number(time.slice(0, 2)) * HOUR + Number(time.slice(3)) * MINUTE;

export const toWallTime = (pastMidnight: number): WallTime => {
  const minutes = Math.floor(pastMidnight / MINUTE);
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
};
