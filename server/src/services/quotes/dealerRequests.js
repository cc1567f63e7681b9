// A dealership reports a problem with its deal or asks to withdraw a quote, and staff answer.
import { formatDollars } from '@dealer-car-buying/rules/formats';
import * as DealerRequest from '../../models/DealerRequest.js';
import * as Quote from '../../models/Quote.js';
import { Refusal, found, requireSeen } from '../../utils/errors.js';
import { lockListing, lockListingFor } from '../listings/index.js';
import { announceToDealerships, announceToStaff } from '../notifications/index.js';
import { recordEvent } from '../recordEvent.js';
import { lockOwnDeal } from './deals.js';

const MAX_REQUESTS_A_CAR = 10;

/** `asked` and `answered` are kinds of notification. `outcome` is stored when staff answer. */
const KINDS = {
  problem: { asked: 'problem_reported', outcome: 'resolved', answered: 'problem_resolved' },
  withdrawal: { asked: 'withdrawal_asked', outcome: 'declined', answered: 'withdrawal_declined' },
};

async function fileRequest(tx, member, listing, { isRepeatOf, ...request }) {
  const { dealershipId, displayName: memberName } = member;
  const own = { listingId: listing.id, dealershipId };
  const earlier = await DealerRequest.listOwn(tx.db, dealershipId, [listing.id]);
  if (earlier.some((each) => !each.resolvedAt && isRepeatOf(each))) {
    throw new Refusal('wrong_status', 'That has already been sent, and is waiting for an answer');
  }
  if (earlier.length >= MAX_REQUESTS_A_CAR) {
    const message = `A car takes at most ${MAX_REQUESTS_A_CAR} requests. Contact the operator`;
    throw new Refusal('wrong_status', message);
  }
  await DealerRequest.insert(tx.db, { ...own, ...request, memberName, createdAt: tx.clock.now() });
  const { asked } = KINDS[request.kind];
  await recordEvent(tx, member, asked, { ...own, reason: request.reason, amount: request.amount });
  await announceToStaff(tx, asked, listing);
  tx.signal({ topic: 'listing', ...own });
}

/** Resolves to the listing's id. A fault can come to light after a deal is completed. */
export const reportProblem = (context, member, dealId, { reason, note = null }) =>
  context.transact(async (tx) => {
    const { listing, deal } = await lockOwnDeal(tx, member, dealId);
    const { amount } = deal;
    const isRepeatOf = (earlier) => earlier.reason === reason && earlier.note === note;
    await fileRequest(tx, member, listing, { kind: 'problem', reason, note, amount, isRepeatOf });
    return listing.id;
  });

/** The quote binds the dealership until staff withdraw it. `amount` is what was on screen. */
export const askToWithdraw = (context, member, listingId, { note = null, amount: seenAmount }) =>
  context.transact(async (tx) => {
    const own = { listingId, dealershipId: member.dealershipId };
    found(await Quote.findOwn(tx.db, own), 'Quote');
    const listing = await lockListingFor(tx, listingId, 'withdrawQuote');
    const { amount, status } = await Quote.findOwn(tx.db, own);
    if (status !== 'active') throw new Refusal('wrong_status', 'That quote is already withdrawn');
    requireSeen(seenAmount, amount, `Your quote is now ${formatDollars(amount)}`);
    const isRepeatOf = ({ kind }) => kind === 'withdrawal';
    await fileRequest(tx, member, listing, { kind: 'withdrawal', note, amount, isRepeatOf });
  });

/** Staff close a problem, or decline to withdraw a quote. The dealership is shown their `answer`. */
export const resolveRequest = (context, member, listingId, { requestId, answer = null }) =>
  context.transact(async (tx) => {
    const listing = await lockListing(tx, listingId);
    const requests = await DealerRequest.listOfListing(tx.db, listingId);
    const request = requests.find((each) => each.id === requestId);
    const { id, kind, dealershipId, resolvedAt } = found(request, 'Request');
    if (resolvedAt) throw new Refusal('wrong_status', 'That has already been answered');
    const { outcome, answered } = KINDS[kind];
    await DealerRequest.resolve(tx.db, { id }, { outcome, answer, resolvedAt: tx.clock.now() });
    await recordEvent(tx, member, 'request_resolved', { listingId, dealershipId, reason: answer });
    await announceToDealerships(tx, answered, listing, [dealershipId]);
  });
