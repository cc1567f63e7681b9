// When a changed menu, and the reminder before closing, are texted.
import { HOUR, MINUTE, SECOND } from './durations.js';
import { localTime } from './localTime.js';
import { STATES } from './states.js';

const FINAL_STRETCH = 15 * MINUTE;
const FINAL_GAP = 30 * SECOND;
const STILL_AWAKE = 15 * MINUTE;
const MINOR_CHANGE_GAPS = 6;
const CLOSING_HOURS = 3 * HOUR;
const REMINDER_LEAD = 3 * HOUR;
// Every Australian time zone starts its hours on a UTC half hour.
const HALF_HOUR = 30 * MINUTE;

/** Whether `time` is within `quietHours` (`[from, until]`, or null for none) in a state. */
export function isQuietTime(time, state, quietHours) {
  if (!quietHours) return false;
  const [from, until] = quietHours;
  const { hour } = localTime(time, STATES[state].timeZone);
  return (hour - from + 24) % 24 < (until - from + 24) % 24;
}

/** The nearest half hour outside quiet hours: the next for `direction` 1, the last for -1. */
function nearestWakingTime(time, state, quietHours, direction) {
  let waking = Math.floor(time / HALF_HOUR) * HALF_HOUR;
  while (isQuietTime(waking, state, quietHours)) waking += direction * HALF_HOUR;
  return waking;
}

/** The first moment from `time` on at which a seller is up. With no state, that is on both coasts. */
export const nextWakingTime = (time, state, quietHours) =>
  (state ? [state] : ['NSW', 'WA']).reduce(
    (from, zone) =>
      isQuietTime(from, zone, quietHours) ? nearestWakingTime(from, zone, quietHours, 1) : from,
    time,
  );

/** Until when a change that does not better the top offer waits for one that does. */
export const minorChangeDueAt = ({ listing, lastSentAt, gap }) =>
  Math.min(lastSentAt + MINOR_CHANGE_GAPS * gap, listing.closesAt - CLOSING_HOURS);

/** When a menu that has changed may go out. `lastSentAt` and `lastHeardAt` may be null. */
export function menuDueAt({ listing, now, lastSentAt, lastHeardAt, gap, quietHours }) {
  const { state, closesAt } = listing;
  const finalStretchAt = closesAt - FINAL_STRETCH;
  const gapEndsAt = lastSentAt
    ? Math.min(lastSentAt + gap, Math.max(lastSentAt + FINAL_GAP, finalStretchAt))
    : now;
  const dueAt = Math.max(now, gapEndsAt);
  const isAwake = lastHeardAt && dueAt - lastHeardAt < STILL_AWAKE;
  if (isAwake || !isQuietTime(dueAt, state, quietHours)) return dueAt;
  const morning = nearestWakingTime(dueAt, state, quietHours, 1);
  return morning < finalStretchAt ? morning : dueAt;
}

/** When to remind the seller: shortly before closing, or the evening before if that is at night. */
export function reminderAt({ state, publishedAt, closesAt }, quietHours) {
  const time = closesAt - Math.min(REMINDER_LEAD, Math.floor((closesAt - publishedAt) / 4));
  if (!isQuietTime(time, state, quietHours)) return time;
  const evening = nearestWakingTime(time, state, quietHours, -1);
  return evening > publishedAt ? evening : time;
}
