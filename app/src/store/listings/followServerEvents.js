// Keeps a dealer's listings in step with the server's stream.
import { serverEventReceived } from '../events';
import { startListening } from '../listeners';
import { selectMe } from '../sessionSlice';
import { listingActions } from './listingsSlice';
import { loadListing } from './listingThunks';
import { takeBadge, takeTicket } from './replyOrder';

// Catching up after a gap brings many events in a row, which one reload of everything answers.
const BURST_MS = 50;
const MOST_FOLLOWED_SINGLY = 3;

const burst = [];

function answer({ kind, listingId }) {
  if (kind === 'new_listing') return listingActions.outdated(['new']);
  // Loading one listing outdates only the lists that it has moved in.
  return listingId ? loadListing(listingId) : listingActions.outdated();
}

startListening({
  actionCreator: serverEventReceived,
  async effect({ payload: event }, { dispatch, getState, delay }) {
    const isDealer = () => Boolean(selectMe(getState())?.dealership);
    if (!isDealer()) return;
    if (event.badge !== undefined) dispatch(takeBadge(event.badge, takeTicket()));
    if (burst.push(event) > 1) return;

    await delay(BURST_MS);
    const events = burst.splice(0);
    if (!isDealer()) return;
    if (events.length > MOST_FOLLOWED_SINGLY) dispatch(listingActions.outdated());
    else events.map(answer).forEach((action) => dispatch(action));
  },
});
