// A member's view of their own account.
import * as Dealership from '../../models/Dealership.js';
import * as Member from '../../models/Member.js';
import { countBadge } from '../listings/dealerViews.js';

export async function viewOwnAccount(context, { id, dealershipId }) {
  const [member, dealership, badge] = await Promise.all([
    Member.find(context.db, id),
    dealershipId && Dealership.find(context.db, dealershipId),
    countBadge(context, { id, dealershipId }),
  ]);
  return { member, dealership, badge, settings: context.settings, now: context.clock.now() };
}
