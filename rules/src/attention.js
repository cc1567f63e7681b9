// When a listing or its deal needs a member of staff, because nothing else will move it on.
import { DAY } from './durations.js';

/** Each reason and its label, the most pressing first. A listing shows its most pressing one. */
export const ATTENTION_LABELS = {
  withdrawal_asked: 'Asks to withdraw',
  seller_silent: 'Seller silent',
  problem: 'Dealer’s problem',
  dealership_inactive: 'Dealership inactive',
  no_quotes: 'No quotes',
  unsold: 'Unsold',
  handover_late: 'Handover late',
  unfinished_draft: 'Draft left',
};

export const ATTENTION_REASONS = Object.keys(ATTENTION_LABELS);

export const DRAFT_LEFT_AFTER = DAY;
export const DEAL_REMINDER_AFTER = DAY;
export const HANDOVER_LATE_AFTER = 3 * DAY;

/** How much of the quoting window is left, as one part in so many, when staff are called in. */
export const WINDOW_LEFT = { no_quotes: 2, seller_silent: 4 };

/** What is set aside comes back after this long if it still holds. An unsold car stays aside. */
export const SET_ASIDE_FOR = 3 * DAY;

/** The count of Needs attention stops at one more than this, so that a backlog cannot slow it. */
export const MOST_COUNTED = 999;

/** How far a deal has come: `completed`, `fellThrough`, `late` or `awaitingHandover`. */
export function dealStageAt({ acceptedAt, completedAt, fellThroughAt }, now) {
  if (fellThroughAt) return 'fellThrough';
  if (completedAt) return 'completed';
  return now - new Date(acceptedAt) >= HANDOVER_LATE_AFTER ? 'late' : 'awaitingHandover';
}
