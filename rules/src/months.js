// Calendar months, written `2027-03`, and days, on Sydney's clock.
import { HOUR } from './durations.js';
import { MONTH_NAMES, localTime } from './localTime.js';

export const MONTH_PATTERN = /^20\d\d-(0[1-9]|1[0-2])$/;

/** `2027-03-14`. The time may be ISO text or a number. */
export function dayOf(time) {
  const { year, month, day } = localTime(time, 'Australia/Sydney');
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

export const monthOf = (time) => dayOf(time).slice(0, 7);

const utcStartOf = (month, by = 0) => Date.UTC(month.slice(0, 4), month.slice(5) - 1 + by);

export const shiftMonth = (month, by) => new Date(utcStartOf(month, by)).toISOString().slice(0, 7);

/** Sydney is 11 hours ahead of UTC in summer, and 10 in winter. */
export function startOfDay(day) {
  const inSummer = Date.parse(day) - 11 * HOUR;
  return dayOf(inSummer) === day ? inSummer : inSummer + HOUR;
}

/** The month's first millisecond, and the next month's. */
export const boundsOfMonth = (month) => ({
  from: startOfDay(`${month}-01`),
  until: startOfDay(`${shiftMonth(month, 1)}-01`),
});

export const formatMonth = (month) => `${MONTH_NAMES[month.slice(5) - 1]} ${month.slice(0, 4)}`;
