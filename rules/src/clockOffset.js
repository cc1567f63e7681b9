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

/** Stamps often come in whole seconds, and a clock that is plainly behind gets a second more for transit. */
export const precisionAt = (offset) => (offset < NOTABLE_OFFSET ? SECOND : 2 * SECOND);

/** The further apart two texts are, the more their lags may differ. */
const agrees = (earlier, lag, now) =>
  Math.abs(lag - earlier.lag) <
  Math.max(precisionAt(lag), Math.min(MAX_JITTER, (now - earlier.since) / 4));

const isTimeZoneError = (lag) =>
  lag >= TIME_ZONE_STEP && lag <= MAX_TIME_ZONE_ERROR && lag % TIME_ZONE_STEP < MAX_JITTER;

/** With no other text to go by, the usual errors of a clock get the benefit of the doubt. */
function looksLikeClock({ lag, looksLikeReply, isFromCarrier }) {
  if (isTimeZoneError(lag)) return looksLikeReply || isFromCarrier;
  return looksLikeReply && lag >= NOTABLE_OFFSET && lag < STEADY_FOR;
}

/**
 * What is known after one more text, which arrived at `now`, `lag` after its stamp. `known` is
 * `{ offset, run }`, both absent at first; a run is the latest texts with one lag above the offset.
 * `witness` is the `{ lag, since }` of this seller's last text, if the two were not held up together.
 * `looksLikeReply` says that it follows a text of ours, which by its stamp it cannot have seen.
 */
export function learnOffset({ offset, run }, text) {
  const { lag, now, witness } = text;
  const isNew = offset === undefined;
  // No text arrives before it is written.
  if (lag < (offset ?? 0) + SECOND) return { offset: Math.max(0, Math.min(offset ?? 0, lag)) };
  if (isNew && looksLikeClock(text)) return { offset: lag };
  if (witness && agrees(witness, lag, now)) {
    return { offset: Math.max(offset ?? 0, Math.min(witness.lag, lag)) };
  }
  if (!run || !agrees(run, lag, now)) return { offset, run: { lag, since: now, count: 1 } };

  const longer = { ...run, lag: Math.min(run.lag, lag), count: run.count + 1 };
  const isSteady = now - run.since >= STEADY_FOR || (isNew && longer.count > 2);
  return isSteady ? { offset: longer.lag } : { offset, run: longer };
}
