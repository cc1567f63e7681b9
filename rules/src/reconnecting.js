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

/** The wait, once connected, before reloading New and whatever is on screen. */
export const catchUpDelay = (random) => random * SECOND;

/** The further wait before reloading the hidden tabs, which lets every device's screen go first. */
export const hiddenTabsDelay = (random) => (5 + random * 25) * SECOND;
