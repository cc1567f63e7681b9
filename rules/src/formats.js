// How money, distances, times and cars are written. Times may be ISO text or numbers.
import { DAY, HOUR, MINUTE, SECOND } from './durations.js';
import { MONTH_NAMES, localTime } from './localTime.js';

export const formatNumber = (number) => String(number).replace(/\B(?=(\d{3}){1,6}$)/g, ',');

export const formatDollars = (amount) => `$${formatNumber(amount)}`;

export const formatKilometres = (kilometres) => `${formatNumber(kilometres)} km`;

export const capitalise = (words) => words.replace(/^./, (first) => first.toUpperCase());

/** `1 other quote`, `2 other quotes`. */
export const formatCount = (count, noun) =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;

/** `2019 Toyota Corolla`; an unfinished draft goes by what it has. */
export const carTitle = ({ year, make, model, registration }) =>
  (make || model ? [year, make, model].filter(Boolean).join(' ') : registration) ?? 'New listing';

/** A length of time in its two largest units: `1d 4h`, `3h 20m`, `12m`, `45s`. */
export function formatDuration(milliseconds) {
  const whole = (unit, within = Infinity) =>
    Math.floor((Math.max(0, milliseconds) % within) / unit);
  if (milliseconds >= DAY) return `${whole(DAY)}d ${whole(HOUR, DAY)}h`;
  if (milliseconds >= HOUR) return `${whole(HOUR)}h ${whole(MINUTE, HOUR)}m`;
  return milliseconds >= MINUTE ? `${whole(MINUTE)}m` : `${whole(SECOND)}s`;
}

/** Rounds up, as a countdown does: with 119 s to go it says `2m left`. */
export function formatTimeLeft(closesAt, now) {
  const left = new Date(closesAt) - now;
  if (left <= 0) return 'Closed';
  const unit = left > MINUTE ? MINUTE : SECOND;
  return `${formatDuration(Math.ceil(left / unit) * unit)} left`;
}

const WEEKDAYS = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');

const twoDigits = (number) => String(number).padStart(2, '0');

/** `Mon 5 Apr, 10:00 am` in plain ASCII, in `timeZone` or else the device's own. */
export function formatMoment(time, timeZone) {
  const { weekday, day, month, hour, minute } = localTime(time, timeZone);
  const clock = `${hour % 12 || 12}:${twoDigits(minute)} ${hour < 12 ? 'am' : 'pm'}`;
  return `${WEEKDAYS[weekday]} ${day} ${MONTH_NAMES[month - 1].slice(0, 3)}, ${clock}`;
}

/** The day of a moment as `14/03/2027`, in `timeZone` or else the device's own. */
export function formatDate(time, timeZone) {
  const { year, month, day } = localTime(time, timeZone);
  return `${twoDigits(day)}/${twoDigits(month)}/${year}`;
}

/** A stored `2027-03-14` as `14/03/2027`. */
export const formatDay = (day) => day.split('-').reverse().join('/');

/** An Australian mobile as `0491 570 006`; any other sender as it is. */
export const formatPhone = (phone) => phone.replace(/^\+61(4\d\d)(\d{3})(\d{3})$/, '0$1 $2 $3');
