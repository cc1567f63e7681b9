// Replies can overtake each other, so each carries a ticket and the later ticket wins.
// A read takes its ticket when it is sent, and a write when it is answered.
import { badgeChanged } from '../sessionSlice';
import { selectUnsentRead } from './selectors';

let lastTicket = 0;
let badgeTicket = 0;

export const takeTicket = () => ++lastTicket;

/** Takes the server's badge, unless it is older than ours or lacks a read still to be sent. */
export const takeBadge = (badge, ticket) => (dispatch, getState) => {
  if (ticket < badgeTicket || selectUnsentRead(getState())) return;
  badgeTicket = ticket;
  dispatch(badgeChanged(badge));
};
