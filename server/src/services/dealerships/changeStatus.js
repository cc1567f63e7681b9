// Staff close, suspend or reinstate a dealership. Its name and records always stay.
import { DEALERSHIP_CHANGES } from '@dealer-car-buying/rules/lifecycle';
import * as Dealership from '../../models/Dealership.js';
import * as Session from '../../models/Session.js';
import { Refusal, found, requireSeen } from '../../utils/errors.js';
import { outsideAction } from '../actions.js';
import { expireDueListings, routeOpenListings } from '../listings/index.js';
import { withdrawQuotesOf } from '../quotes/index.js';
import { changesBetween, recordEvent } from '../recordEvent.js';

/**
 * Records expiries first, so that a quote which has expired is not withdrawn instead. A listing that
 * fails to expire must not keep staff from suspending anyone, and the expiry job will report it.
 */
async function catchUpOnExpiry(context) {
  try {
    while (await expireDueListings(context));
  } catch (error) {
    context.log.warn({ err: error }, 'a listing did not expire before a change of status');
  }
}

export async function changeDealershipStatus(context, member, id, status, seenStatus) {
  await catchUpOnExpiry(outsideAction(context));
  await context.transact(async (tx) => {
    const before = found(await Dealership.lock(tx.db, id), 'Dealership');
    if (before.status === status) return;
    if (!DEALERSHIP_CHANGES[before.status].includes(status)) {
      throw new Refusal('wrong_status', `${before.name} is closed, and closure cannot be undone`);
    }
    requireSeen(seenStatus, before.status, `${before.name} is now ${before.status}`);
    const closedAt = status === 'closed' ? tx.clock.now() : null;
    const dealership = await Dealership.update(tx.db, id, { status, closedAt });
    await recordEvent(tx, member, 'dealership_edited', {
      dealershipId: id,
      changes: changesBetween(before, { status }),
    });
    if (status === 'active') {
      // Its sign-ins were kept while it was inactive, so that its members could be told why.
      await Session.removeOfDealership(tx.db, id);
      await routeOpenListings(tx, dealership);
    } else {
      await withdrawQuotesOf(tx, member, dealership);
    }
    tx.signal({ topic: 'access' });
  });
}
