// Tells a gateway whose clock is behind from a text that was merely held up. Both make a text look
// old, but only the clock makes one text after another look old by the same amount.
import { MINUTE, SECOND } from './durations.js';

const MAX_JITTER = 10 * SECOND;
// Texts that come together from a backlog can be equally old. Those this far apart do not.
const STEADY_FOR = 30 * SECOND;
const TIME_ZONE_STEP = 30 * MINUTE;
const MAX_TIME_ZONE_ERROR = 24 * TIME_ZONE_STEP;

/** Below this, staff are not warned. */
export const NOTABLE_OFFSET = 10 * SECOND;

/** Times often come in whole seconds, and the further apart two texts are, the more they may differ. */
const agrees = (run, lag, now) =>
  Math.abs(lag - run.lag) < Math.max(SECOND, Math.min(MAX_JITTER, (now - run.since) / 4));

const isTimeZoneError = (lag) =>
  lag >= TIME_ZONE_STEP && lag <= MAX_TIME_ZONE_ERROR && lag % TIME_ZONE_STEP < MAX_JITTER;

/**
 * What is known after one more text, which arrived at `now`, `lag` after its stamp. `known` is
 * `{ offset, run }`, both absent at first; a run is the latest texts with one lag above the offset.
 * `answersUs` says that the run's last text was from this seller, and that we have replied since.
 */
export function learnOffset({ offset, run }, { lag, now, answersUs, mayBeTimeZone }) {
  const isNew = offset === undefined;
  // No text arrives before it is written.
  if (lag < (offset ?? 0) + SECOND) return { offset: Math.max(0, Math.min(offset ?? 0, lag)) };
  if (isNew && mayBeTimeZone && isTimeZoneError(lag)) return { offset: lag };
  if (!run || !agrees(run, lag, now)) return { offset, run: { lag, since: now, count: 1 } };

  const longer = { ...run, lag: Math.min(run.lag, lag), count: run.count + 1 };
  const isSteady = answersUs || now - run.since >= STEADY_FOR || (isNew && longer.count > 2);
  return isSteady ? { offset: longer.lag } : { offset, run: longer };
}
