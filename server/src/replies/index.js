// What each call answers with, for /openapi.json. The presenters build the replies, and every reply
// in the tests is checked against this description.
import { ACCOUNT_REPLIES } from './accountReplies.js';
import { DEALER_REPLIES } from './dealerReplies.js';
import { OPERATOR_REPLIES } from './operatorReplies.js';
import { STAFF_LISTING_REPLIES } from './staffListingReplies.js';
import { THREAD_REPLIES } from './threadReplies.js';

/** A row is a reply followed by the calls that give it. */
const ROWS = [
  ...ACCOUNT_REPLIES,
  ...DEALER_REPLIES,
  ...OPERATOR_REPLIES,
  ...STAFF_LISTING_REPLIES,
  ...THREAD_REPLIES,
];

/** A zod schema or a `{ mediaType }` for each `METHOD /path`. */
export const REPLIES = new Map(
  ROWS.flatMap(([reply, ...calls]) => calls.map((call) => [call, reply])),
);
