// When a device asks the server again after losing it. Each wait is partly random, which spreads out
// the devices that a restart dropped together.
import { SECOND } from './durations.js';

const FIRST_RETRY = 400;
const LONGEST_RETRY = 30 * SECOND;
// A refused try costs nothing, and doubling would keep a device away for as long again as the outage.
const RETRY_GROWTH = 1.25;

/** The wait before opening the event stream again. `random` is from 0 to 1. */
export const retryDelay = (failures, random) =>
  Math.min(FIRST_RETRY * RETRY_GROWTH ** failures, LONGEST_RETRY) * (0.5 + random / 2);

/** Once connected, a device reloads the list on screen, and its hidden tabs, within these times. */
export const CATCH_UP_WITHIN = { shown: SECOND, hidden: 30 * SECOND };
