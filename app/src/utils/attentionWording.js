// For each reason that a listing needs attention: what is wrong, and the remedies that staff are
// offered. A remedy asks one of the listing's questions, or opens the listing or its thread.
import { PROBLEM_REASONS } from '@dealer-car-buying/rules/dealerRequests';
import { formatCount, formatDollars, formatMoment } from '@dealer-car-buying/rules/formats';

const asks = (title, name, about) => ({ title, question: { name, ...about } });
const FELL_THROUGH = asks('Fell through', 'fallThrough');
const HANDED_OVER = asks('Handed over', 'complete');
const THREAD = { title: 'Text the seller', opens: 'thread' };

const callThem = ({ dealershipPhone }) =>
  dealershipPhone ? ` Call them on ${dealershipPhone}.` : '';

/** What a dealership asked for, in a sentence. */
export function describeRequest({ kind, reason, amount, note, memberName }) {
  const subject =
    kind === 'problem'
      ? `reports: ${PROBLEM_REASONS[reason] ?? 'a problem'}`
      : `asks to withdraw their quote of ${formatDollars(amount)}`;
  return `${memberName} ${subject}.${note ? ` “${note}”` : ''}`;
}

export const isUnanswered = (request) => !request.resolvedAt;

const ofRequests = (kind, remediesFor) => (listing) =>
  listing.requests
    .filter((request) => request.kind === kind && isUnanswered(request))
    .map((request) => ({
      key: request.id,
      dealership: request,
      words: describeRequest(request),
      remedies: remediesFor(request),
    }));

const WORDING = {
  withdrawal_asked: ofRequests('withdrawal', ({ id, dealershipId }) => [
    asks('Withdraw quote', 'withdrawQuote', { dealershipId }),
    asks('Let it stand', 'answer', { requestId: id }),
  ]),
  seller_silent: ({ quoteCount, closesAt }) => ({
    words: `${formatCount(quoteCount, 'offer')} and no choice, and quoting closes ${formatMoment(closesAt)}.`,
    remedies: [THREAD],
  }),
  problem: ofRequests('problem', ({ id }) => [
    asks('Answer', 'answer', { requestId: id }),
    FELL_THROUGH,
  ]),
  dealership_inactive: ({ deal }) => ({
    dealership: deal,
    words: `This deal is unfinished and ${deal.dealershipName} is ${deal.dealershipStatus}. Ask the seller what became of it.`,
    remedies: [THREAD, HANDED_OVER, FELL_THROUGH],
  }),
  no_quotes: ({ askingPrice }) => ({
    words: `Half the quoting time has gone with no quote. The seller asks ${formatDollars(askingPrice)}.`,
    remedies: [asks('Relist at a new price', 'correct', { publish: true }), THREAD],
  }),
  unsold: ({ deal, askingPrice }) => ({
    dealership: deal,
    words: `${deal ? 'The deal fell through' : 'It closed with no deal'}. The seller asked ${formatDollars(askingPrice)}.`,
    remedies: [asks('Relist', 'relist'), THREAD],
  }),
  handover_late: ({ deal }) => ({
    dealership: deal,
    words: `Accepted ${formatMoment(deal.acceptedAt)} at ${formatDollars(deal.amount)}, and not completed.${callThem(deal)}`,
    remedies: [HANDED_OVER, FELL_THROUGH, THREAD],
  }),
  unfinished_draft: ({ status, createdAt }) => ({
    words: `Started ${formatMoment(createdAt)}, and not yet ${status === 'draft' ? 'verified' : 'published'}.`,
    remedies: [{ title: 'Finish it', opens: 'listing' }, asks('Withdraw', 'withdraw')],
  }),
};

/** Each thing that the listing needs, as `{ key, reason, words, dealership?, remedies }`. */
export function needsOf(listing) {
  const current = listing.attentionReasons.map(({ reason }) => reason);
  // A dealership still awaits an answer to a request that was set aside, so the listing keeps it.
  return [...new Set([...current, 'withdrawal_asked', 'problem'])].flatMap((reason) =>
    [WORDING[reason](listing)].flat().map(({ remedies, ...need }) => ({
      key: reason,
      reason,
      ...need,
      remedies: [
        ...remedies.filter((remedy) => remedy !== THREAD || listing.seller?.phone),
        ...(current.includes(reason) ? [asks('Set aside', 'setAside', { attention: reason })] : []),
      ],
    })),
  );
}
