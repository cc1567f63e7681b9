// What staff are asked before each action on a listing. An entry takes the listing and what the
// question is about, and gives:
//   title, message, confirmTitle, danger   the dialog's words and look
//   path, what, doneMessage                the call, and its names if the reply is lost or comes
//   fields, initial                        what staff type
//   seen                                   the values that the server checks have not moved
//   facts                                  sentences on those values, shown when they change
//   obstacle                               why it can no longer be done, if that is so
//   quote, choice, request                 what to show beside the words
import { ATTENTION_LABELS } from '@dealer-car-buying/rules/attention';
import { REQUEST_NOTE_FIELD } from '@dealer-car-buying/rules/dealerRequests';
import {
  carTitle,
  formatCount,
  formatDollars,
  formatMoment,
} from '@dealer-car-buying/rules/formats';
import { allows, canRelist } from '@dealer-car-buying/rules/lifecycle';
import { LISTING_FIELDS, REASON_FIELD } from '@dealer-car-buying/rules/listingFields';
import { describeRequest, isUnanswered } from './attentionWording';

const OPTIONAL_REASON = { ...REASON_FIELD, label: 'Reason (optional)', required: false };
const asksReason = (reason) => ({ fields: { reason }, initial: { reason: '' } });

const unless = (isPossible, obstacle) => (isPossible ? undefined : obstacle);
const nowIs = ({ status }) => `This listing is now ${status}`;
const unlessAllowed = (listing, action) => unless(allows(listing.status, action), nowIs(listing));
const unlessOfferActive = (quote, number) =>
  unless(quote?.status === 'active', `Offer ${number} is no longer standing`);
const unlessDealOn = ({ deal }) => unless(!deal.fellThroughAt, 'This deal has fallen through');

/** A sentence for each thing that the listing's `decisionVersion` covers. */
function decisionFacts(listing) {
  const { choice, sellerWantsToWithdraw, timeline } = listing;
  const edit = timeline.findLast(({ changes }) => changes);
  return [
    nowIs(listing),
    choice ? `The seller has now chosen offer ${choice.offerNumber}` : 'No choice is waiting now',
    choice?.laterText && `The seller has texted again: “${choice.laterText.split('\n').at(-1)}”`,
    sellerWantsToWithdraw ? 'The seller has asked to withdraw' : 'No wish to withdraw stands now',
    edit && `${edit.actorName} edited this listing on ${formatMoment(edit.at)}`,
  ];
}

const describeAmount = ({ offerNumber, amount }) =>
  `Offer ${offerNumber} now stands at ${formatDollars(amount)}`;

/** What withdrawing depends on, whether for good or to correct. */
const withdrawing = (listing) => ({
  choice: listing.choice,
  seen: { decisionVersion: listing.decisionVersion, quoteCount: listing.quoteCount },
  facts: [...decisionFacts(listing), `It now has ${formatCount(listing.quoteCount, 'offer')}`],
});

function relisting({ askingPrice, publishedAt, seller }, publish) {
  const canPublish = Boolean(publishedAt && seller);
  return {
    canPublish,
    danger: false,
    confirmTitle: 'Relist',
    what: 'the relisting',
    doneMessage: 'Relisted',
    fields: { askingPrice: { ...LISTING_FIELDS.askingPrice, required: canPublish } },
    initial: {
      askingPrice: askingPrice ? formatDollars(askingPrice) : '',
      publish: canPublish && publish,
    },
  };
}

const offersEnding = ({ quoteCount }) =>
  quoteCount ? ` Its ${formatCount(quoteCount, 'offer')} will end.` : '';

export const LISTING_QUESTIONS = {
  /** With no `offerNumber`, it is the offer that the seller has chosen, even if that changes. */
  accept(listing, { offerNumber = listing.choice?.offerNumber }) {
    const quote = listing.quotes.find((each) => each.offerNumber === offerNumber);
    const obstacle =
      unlessAllowed(listing, 'accept') ??
      unless(
        offerNumber,
        'That choice no longer stands. Its offer was withdrawn, or it was dismissed',
      ) ??
      unlessOfferActive(quote, offerNumber);
    if (obstacle) return { title: 'Record acceptance', obstacle };
    return {
      title: `Accept ${formatDollars(quote.amount)} from ${quote.dealershipName}?`,
      message: `This dealership wins the ${carTitle(listing)} and gets ${listing.seller?.name ?? 'the seller'}’s name and phone. Every other offer ends.`,
      danger: false,
      confirmTitle: 'Confirm',
      path: 'accept',
      what: `the acceptance of offer ${offerNumber}`,
      doneMessage: `Acceptance recorded for ${quote.dealershipName}`,
      quote,
      isAcceptance: true,
      seen: { offerNumber, amount: quote.amount, decisionVersion: listing.decisionVersion },
      facts: [...decisionFacts(listing), describeAmount(quote)],
    };
  },

  dismissChoice: ({ choice, decisionVersion, ...listing }) => ({
    title: choice ? `Dismiss the choice of offer ${choice.offerNumber}?` : 'Dismiss the choice',
    message: 'No deal is made. If quoting has already closed, the listing expires.',
    confirmTitle: 'Dismiss it',
    path: 'dismiss-choice',
    what: 'the dismissal of the choice',
    doneMessage: 'Choice dismissed',
    choice,
    seen: { offerNumber: choice?.offerNumber, decisionVersion },
    facts: decisionFacts({ ...listing, choice }),
    obstacle: unless(choice, 'No choice is waiting now'),
  }),

  withdraw: (listing) => ({
    title: 'Withdraw this listing?',
    message: `The seller is told that the car is off the market.${offersEnding(listing)}`,
    confirmTitle: 'Withdraw',
    path: 'withdraw',
    what: 'the withdrawal of the listing',
    doneMessage: 'Listing withdrawn',
    ...asksReason(OPTIONAL_REASON),
    ...withdrawing(listing),
    obstacle: unlessAllowed(listing, 'withdraw'),
  }),

  correct: (listing, { publish = false }) => ({
    title: 'Withdraw and relist this car?',
    message: `The seller is told that it was withdrawn to be corrected.${offersEnding(listing)}`,
    path: 'correct',
    ...relisting(listing, publish),
    ...withdrawing(listing),
    obstacle: unlessAllowed(listing, 'correct'),
  }),

  relist: (listing) => ({
    title: 'Relist this car?',
    message:
      'It keeps its details and photos, but not its quotes. Agree any new price with the seller.',
    path: 'relist',
    ...relisting(listing, listing.status !== 'withdrawn'),
    obstacle:
      unless(canRelist(listing.status, listing.deal), nowIs(listing)) ??
      unless(!listing.relistedAsId, 'This car has already been relisted'),
  }),

  withdrawQuote(listing, { dealershipId }) {
    const quote = listing.quotes.find((each) => each.dealershipId === dealershipId);
    const { offerNumber, amount } = quote;
    return {
      title: 'Withdraw this quote?',
      message: 'It leaves the seller’s menu. The dealership is told and may quote afresh.',
      confirmTitle: 'Withdraw',
      path: `quotes/${quote.id}/withdraw`,
      what: `the withdrawal of offer ${offerNumber}`,
      doneMessage: 'Quote withdrawn',
      ...asksReason(REASON_FIELD),
      quote,
      choice: listing.choice,
      seen: { offerNumber, amount, decisionVersion: listing.decisionVersion },
      facts: [...decisionFacts(listing), describeAmount(quote)],
      obstacle: unlessAllowed(listing, 'withdrawQuote') ?? unlessOfferActive(quote, offerNumber),
    };
  },

  fallThrough: (listing) => ({
    title: 'Did this deal fall through?',
    message: `The seller and ${listing.deal.dealershipName} are told, and the dealership no longer sees the seller’s name or phone. The car can then be relisted.`,
    confirmTitle: 'Record it',
    path: 'fall-through',
    what: 'the fall-through',
    doneMessage: 'Recorded as fallen through',
    ...asksReason(REASON_FIELD),
    seen: { isCompleted: Boolean(listing.deal.completedAt) },
    facts: [listing.deal.completedAt && 'This deal has now been marked Completed'],
    obstacle: unlessDealOn(listing),
  }),

  complete: (listing) => ({
    title: 'Was the car handed over?',
    message: `This marks the deal with ${listing.deal.dealershipName} Completed. Do so once they or the seller have confirmed it.`,
    danger: false,
    confirmTitle: 'Mark Completed',
    path: 'complete',
    what: 'the handover',
    doneMessage: 'Deal completed',
    obstacle:
      unlessDealOn(listing) ?? unless(!listing.deal.completedAt, 'This deal is now completed'),
  }),

  answer({ requests }, { requestId }) {
    const request = requests.find(({ id }) => id === requestId);
    const isProblem = request.kind === 'problem';
    return {
      title: isProblem ? 'Close this problem?' : 'Let this quote stand?',
      message: `${request.dealershipName} is told, and sees your answer.`,
      danger: false,
      confirmTitle: isProblem ? 'Close problem' : 'Let it stand',
      path: `requests/${requestId}/answer`,
      what: 'your answer to the dealership',
      doneMessage: 'Answer sent',
      fields: { answer: { ...REQUEST_NOTE_FIELD, label: 'Answer (optional)' } },
      initial: { answer: '' },
      request,
      obstacle: unless(!request.resolvedAt, 'That has now been dealt with'),
    };
  },

  setAside: ({ attentionReasons, requests }, { attention }) => ({
    title: `Set “${ATTENTION_LABELS[attention]}” aside?`,
    message:
      attention === 'unsold'
        ? 'The car leaves Needs attention. It can still be relisted later.'
        : 'It leaves Needs attention, and comes back in three days if nothing has changed.',
    danger: false,
    confirmTitle: 'Set it aside',
    path: 'set-aside',
    what: 'setting it aside',
    doneMessage: 'Set aside',
    ...asksReason(OPTIONAL_REASON),
    seen: { attention, lastRequestId: requests.findLast(isUnanswered)?.id },
    facts: requests.filter(isUnanswered).map(describeRequest),
    obstacle: unless(
      attentionReasons.some(({ reason }) => reason === attention),
      'This listing has moved on, and no longer needs that',
    ),
  }),
};
