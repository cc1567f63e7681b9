// The entry point of quotes.
export { acceptOffer, dismissChoice } from './acceptOffer.js';
export { askToWithdraw, reportProblem, resolveRequest } from './dealerRequests.js';
export { completeDeal, recordFallThrough, recordHandover } from './deals.js';
export { placeQuote } from './placeQuote.js';
export { remindOfClosing, remindOfDeals } from './reminders.js';
export { withdrawQuote, withdrawQuotesOf } from './withdrawQuote.js';
