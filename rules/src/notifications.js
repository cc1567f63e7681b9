// Every kind of notification. `word` is given the listing, which holds no seller's details and no
// quote, and any details that belong to the dealership being told. `digest` is the noun under which
// a kind is gathered when it has to be mailed or texted; a kind without one goes at once.
// `isOutcome` marks what became of a dealership's own quote or deal, which its members can have texted.
// `isNewCar` marks the kind that carries its card, obeys a member's filter, and is news only until read.
// `isWin` marks the kind that is texted even in quiet hours, and is the last to be folded into a summary.
// One that `needsWaitingChoice` is news only until staff have recorded or dismissed the seller's choice.
import {
  carTitle,
  formatCount,
  formatDollars,
  formatKilometres,
  formatTimeLeft,
} from './formats.js';

const wording = (word) => (listing, details) => word(carTitle(listing), { ...listing, ...details });

export const NOTIFICATION_KINDS = {
  new_listing: {
    isNewCar: true,
    digest: 'new car',
    word: wording((car, { state, odometerKm, askingPrice }) => ({
      title: `New: ${car}`,
      body: `${state} · ${formatKilometres(odometerKm)} · asking ${formatDollars(askingPrice)}`,
    })),
  },
  won: {
    isOutcome: true,
    isWin: true,
    word: wording((car) => ({
      title: `You won the ${car}`,
      body: 'Open Deal Done to call the seller.',
    })),
  },
  lost: {
    isOutcome: true,
    digest: 'closed quote',
    word: wording((car) => ({
      title: `Accepted elsewhere: ${car}`,
      body: `The seller of the ${car} chose another offer.`,
    })),
  },
  expired: {
    isOutcome: true,
    digest: 'closed quote',
    word: wording((car) => ({
      title: `Quote expired: ${car}`,
      body: `The ${car} closed with no offer accepted.`,
    })),
  },
  withdrawn: {
    isOutcome: true,
    digest: 'closed quote',
    word: wording((car, { withdrawnToCorrect }) => ({
      title: `Listing withdrawn: ${car}`,
      body: withdrawnToCorrect
        ? `The ${car} is being corrected and listed again. Your quote does not carry over.`
        : `The ${car} is no longer for sale.`,
    })),
  },
  quote_withdrawn: {
    isOutcome: true,
    word: wording((car) => ({
      title: `Quote withdrawn: ${car}`,
      body: `Your quote on the ${car} was withdrawn. You can quote again while it is open.`,
    })),
  },
  withdrawal_declined: {
    isOutcome: true,
    word: wording((car) => ({
      title: `Your quote stands: ${car}`,
      body: `Your quote on the ${car} was not withdrawn.`,
    })),
  },
  colleague_raised: {
    digest: 'raised quote',
    word: wording((car, { memberName, amount }) => ({
      title: `Raised: ${car}`,
      body: `${memberName} raised your dealership's quote to ${formatDollars(amount)}.`,
    })),
  },
  closing_soon: {
    digest: 'closing car',
    word: wording((car, { closesAt, now, hasQuoted, otherQuoteCount }) => ({
      title: `Closing soon: ${car}`,
      body: [
        formatTimeLeft(closesAt, now),
        formatCount(otherQuoteCount, 'other quote'),
        hasQuoted ? 'you can still raise' : 'you have not quoted',
      ].join(' · '),
    })),
  },
  deal_reminder: {
    word: wording((car) => ({
      title: `Deal not finished: ${car}`,
      body: 'Call the seller if you have not. Then mark it Completed, or report a problem.',
    })),
  },
  deal_fell_through: {
    isOutcome: true,
    word: wording((car) => ({
      title: `Deal fell through: ${car}`,
      body: `Your deal on the ${car} has been called off.`,
    })),
  },
  problem_resolved: {
    isOutcome: true,
    word: wording((car) => ({
      title: `Problem answered: ${car}`,
      body: 'Open the deal to see how it ended.',
    })),
  },
  choice_waiting: {
    needsWaitingChoice: true,
    word: wording((car) => ({
      title: 'A seller has chosen',
      body: `Record the acceptance for the ${car}.`,
    })),
  },
  problem_reported: {
    word: wording((car) => ({
      title: 'A dealer has a problem',
      body: `See what was reported on the deal for the ${car}.`,
    })),
  },
  withdrawal_asked: {
    word: wording((car) => ({
      title: 'A dealer asks to withdraw a quote',
      body: `Withdraw it or let it stand, before the seller of the ${car} chooses.`,
    })),
  },
};

// A newer server may send a kind that an app does not know.
export const isNewCar = ({ kind }) => Boolean(NOTIFICATION_KINDS[kind]?.isNewCar);
export const isWin = ({ kind }) => Boolean(NOTIFICATION_KINDS[kind]?.isWin);

/** How many shown events a device may name in one call. */
export const MAX_SEEN_EVENTS = 200;
