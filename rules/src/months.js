// Calendar months, written `2027-03`, and days, on Sydney's clock.
import { DAY, HOUR } from './durations.js';

export const MONTH_PATTERN = /^20\d\d-(0[1-9]|1[0-2])$/;

// prettier-ignore
const MONTH_NAMES = [
  'January', 'February', 'March', 'April', 'May', 'June', 'July', 'August', 'September', 'October',
  'November', 'December',
];

/** Daylight saving ends and starts at 2 am standard time on the first Sunday of these months. */
const [APRIL, OCTOBER] = [3, 9];

function changeOfClocks(year, monthIndex) {
  const first = new Date(Date.UTC(year, monthIndex, 1));
  return first.getTime() + ((7 - first.getUTCDay()) % 7) * DAY + (2 - 10) * HOUR;
}

function sydneyOffsetAt(time) {
  const year = new Date(time).getUTCFullYear();
  const isWinter = time >= changeOfClocks(year, APRIL) && time < changeOfClocks(year, OCTOBER);
  return (isWinter ? 10 : 11) * HOUR;
}

/** `2027-03-14`. The time may be ISO text or a number. */
export function dayOf(time) {
  const at = new Date(time).getTime();
  return new Date(at + sydneyOffsetAt(at)).toISOString().slice(0, 10);
}

export const monthOf = (time) => dayOf(time).slice(0, 7);

const utcStartOf = (month, by = 0) => Date.UTC(month.slice(0, 4), month.slice(5) - 1 + by);

export const shiftMonth = (month, by) => new Date(utcStartOf(month, by)).toISOString().slice(0, 7);

/** The month's first millisecond, and the next month's. */
export function boundsOfMonth(month) {
  const startOf = (utc) => utc - sydneyOffsetAt(utc - 11 * HOUR);
  return { from: startOf(utcStartOf(month)), until: startOf(utcStartOf(month, 1)) };
}

export const formatMonth = (month) => `${MONTH_NAMES[month.slice(5) - 1]} ${month.slice(0, 4)}`;
