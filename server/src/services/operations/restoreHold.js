// A restored database knows nothing of what happened after its backup. Until an admin has caught
// up and releases it, nothing is sent and nothing expires.
import * as RestoreHold from '../../models/RestoreHold.js';
import { recordEvent } from '../recordEvent.js';

/** A hold is only placed before any server starts, so once there is none it stops looking. */
export async function isHeld({ db, serverState }) {
  serverState.isReleased ||= !(await RestoreHold.find(db));
  return !serverState.isReleased;
}

/** The hold with what waits behind it, or null. */
export async function viewHold({ db, clock }) {
  const hold = await RestoreHold.find(db);
  return hold ? { ...hold, ...(await RestoreHold.countWaiting(db, clock.now())) } : null;
}

export const releaseHold = (context, admin) =>
  context.transact(async (tx) => {
    if (await RestoreHold.lift(tx.db)) await recordEvent(tx, admin, 'restore_released', {});
  });
