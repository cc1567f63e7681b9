// Sends a text that is not a seller's, without ever making a seller's wait.
import * as Outbox from '../../models/Outbox.js';
import { handOver } from './handOver.js';
import { takePace } from './pace.js';

// The rest of a slow gateway's minute is kept for sellers.
const SHARE_OF_PACE = 0.5;

/** Resolves to 'sent', 'failed', 'unknown' (do not send it again) or 'later' (try again). */
export async function sendWhenIdle(context, text) {
  const [sellersText] = await Outbox.listSendable(context.db, context.clock.now(), 1);
  if (sellersText) return 'later';
  const isPaced = Boolean(context.sms.partsAMinute);
  if (isPaced && !(await context.transact((tx) => takePace(tx, text.body, SHARE_OF_PACE)))) {
    return 'later';
  }
  // Behind sellers' texts in the gateway's own queue too.
  const outcome = await handOver(context, { ...text, placeInLine: Infinity });
  return outcome === 'handed' ? 'sent' : outcome;
}
