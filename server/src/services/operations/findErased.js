// A device sends what it holds, and is told which of that was an erased seller's. This works
// however long it has been offline.
import { DAY } from '@dealer-car-buying/rules/durations';
import { can } from '@dealer-car-buying/rules/roles';
import * as Erased from '../../models/Erased.js';
import * as Routing from '../../models/Routing.js';
import { idsOf } from '../../utils/idsOf.js';
import { toMobile } from '../../utils/phones.js';

// After this long, a listing typed for an erased phone probably means that the seller is back.
const PHONE_MEMORY = 30 * DAY;

async function filterKnownTo({ db }, dealershipId, listingIds) {
  const known = [];
  for (const id of listingIds) if (await Routing.reaches(db, id, dealershipId)) known.push(id);
  return known;
}

export async function findErased(context, member, { listingIds, messageIds, phone }) {
  const { db, clock } = context;
  const erasedIds = idsOf(await Erased.listErasedListings(db, listingIds));
  if (!can(member.role, 'runIntake')) {
    return { listingIds: await filterKnownTo(context, member.dealershipId, erasedIds) };
  }
  const storedIds = idsOf(await Erased.listStoredTexts(db, messageIds));
  const mobile = phone && toMobile(phone);
  return {
    listingIds: erasedIds,
    messageIds: messageIds.filter((id) => !storedIds.includes(id)),
    isPhoneErased:
      Boolean(mobile) && (await Erased.isPhoneErased(db, mobile, clock.now() - PHONE_MEMORY)),
  };
}
