// The date and time on the wall, worked out without Intl, whose answers differ between phones.
import { DAY, HOUR } from './durations.js';

// Hours ahead of UTC in winter. A test holds this table to the time zone database.
const ZONES = {
  'Australia/Sydney': { hours: 10, savesDaylight: true },
  'Australia/Melbourne': { hours: 10, savesDaylight: true },
  'Australia/Hobart': { hours: 10, savesDaylight: true },
  'Australia/Brisbane': { hours: 10, savesDaylight: false },
  'Australia/Adelaide': { hours: 9.5, savesDaylight: true },
  'Australia/Darwin': { hours: 9.5, savesDaylight: false },
  'Australia/Perth': { hours: 8, savesDaylight: false },
};

// prettier-ignore
export const MONTH_NAMES = [
  'January', 'February', 'March', 'April', 'May', 'June', 'July', 'August', 'September', 'October',
  'November', 'December',
];

const APRIL = 3;
const OCTOBER = 9;

/** Clocks change at 2 am standard time on the first Sunday of the month. */
function clockChange(year, month) {
  const first = new Date(Date.UTC(year, month, 1));
  return first.getTime() + ((7 - first.getUTCDay()) % 7) * DAY + 2 * HOUR;
}

function offsetOf(date, timeZone) {
  if (!timeZone) return (-date.getTimezoneOffset() / 60) * HOUR;
  const { hours, savesDaylight } = ZONES[timeZone];
  const standard = date.getTime() + hours * HOUR;
  const year = new Date(standard).getUTCFullYear();
  const isSummer = standard < clockChange(year, APRIL) || standard >= clockChange(year, OCTOBER);
  return (savesDaylight && isSummer ? hours + 1 : hours) * HOUR;
}

/** `time` in a state's `timeZone`, or else the device's own. January is 1 and Sunday is 0. */
export function localTime(time, timeZone) {
  const date = new Date(time);
  const wall = new Date(date.getTime() + offsetOf(date, timeZone));
  return {
    year: wall.getUTCFullYear(),
    month: wall.getUTCMonth() + 1,
    day: wall.getUTCDate(),
    weekday: wall.getUTCDay(),
    hour: wall.getUTCHours(),
    minute: wall.getUTCMinutes(),
  };
}
