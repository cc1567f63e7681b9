// What staff are told of the server itself.
import { pick } from '../utils/pick.js';
import { toIso } from './common.js';

const COUNTS = ['waitingTexts', 'waitingMails', 'openListings', 'closedListings'];

export const presentServer = (warnings, hold) => ({
  warnings,
  hold: hold && {
    restoredAt: toIso(hold.restoredAt),
    lastActivityAt: toIso(hold.lastActivityAt),
    ...pick(hold, COUNTS),
  },
});
