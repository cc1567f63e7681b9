// Records what was done to an account, and by whom.
import { recordEvent } from '../recordEvent.js';

export const recordAccountEvent = (tx, actor, kind, { id, dealershipId, role }, details) =>
  recordEvent(tx, actor, kind, { dealershipId, memberId: id, role, ...details });
