// The bounds that forms, the server and the database's constraints all hold to.
import { DAY } from './durations.js';

export const AMOUNT = { min: 500, max: 2_000_000 };
export const ODOMETER_KM = { min: 0, max: 999_999 };
export const KEY_COUNT = { min: 0, max: 9 };
export const PHOTO_COUNT = { min: 3, max: 30 };
export const EARLIEST_YEAR = 1950;

export const MAX_PHOTO_BYTES = 25 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 120_000_000;
/** For a format that is decoded whole, such as HEIC or progressive JPEG. */
export const MAX_WHOLE_PHOTO_PIXELS = 65_000_000;
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_SEARCH_LENGTH = 100;

export const PAGE_SIZE = 30;

export const isWithin = (value, { min, max }) =>
  Number.isInteger(value) && value >= min && value <= max;

/** How long the server can say what became of an action whose reply was lost. */
export const ACTION_MEMORY = 14 * DAY;
