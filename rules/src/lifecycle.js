// The statuses that listings and dealerships pass through.
import { DAY } from './durations.js';
import { isDealToDo } from './quotes.js';

export const LISTING_STATUSES = ['draft', 'verified', 'open', 'accepted', 'expired', 'withdrawn'];

/** The statuses in which each action on a listing is allowed. */
const LISTING_ACTIONS = {
  editFacts: ['draft', 'verified'],
  editSeller: ['draft', 'verified', 'open', 'accepted'],
  addPhoto: ['draft', 'verified', 'open'],
  verify: ['draft'],
  publish: ['verified'],
  accept: ['open'],
  withdrawQuote: ['open'],
  withdraw: ['draft', 'verified', 'open'],
  correct: ['open'],
};

export const allows = (status, action) => LISTING_ACTIONS[action].includes(status);

export const hasEnded = (status) => !allows(status, 'withdraw');

export const canRelist = (status, deal) =>
  status === 'expired' || status === 'withdrawn' || Boolean(deal?.fellThroughAt);

/** When a listing expires. A choice texted in time gives staff a day to record or dismiss it. */
export const expiryOf = ({ closesAt, choiceAt }) => (choiceAt ? closesAt + DAY : closesAt);

/** The expiry of an open listing on a restored server, until an admin releases it. */
export const HELD_EXPIRY = Date.UTC(9999, 0);

/** Whether staff may record an offer that no text chose. A restore may have lost that text. */
export const takesAnyOffer = ({ closesAt, expiresAt }, now) =>
  now < closesAt || expiresAt === HELD_EXPIRY;

/** A stored listing's true status, whether or not the expiry job has recorded it yet. */
export const statusAt = ({ status, expiresAt }, now) =>
  status === 'open' && now >= expiresAt ? 'expired' : status;

/** The statuses that a dealership can move to from each one. Closure is final. */
export const DEALERSHIP_CHANGES = {
  active: ['suspended', 'closed'],
  suspended: ['active', 'closed'],
  closed: [],
};

export const DEALERSHIP_STATUSES = Object.keys(DEALERSHIP_CHANGES);

/** Whether staff must step in: the deal is unfinished and its dealership can no longer sign in. */
export const isFlagged = (deal) =>
  Boolean(deal?.dealershipStatus) && deal.dealershipStatus !== 'active' && isDealToDo(deal);
