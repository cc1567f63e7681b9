// Passes the server's replies and events to the snapshot and the badge. Replies can overtake each
// other, so each gets a sequence number and the highest is kept. A GET is numbered when it is sent,
// and a change or an event when it arrives.
import { baseApi } from '../baseApi';
import { badgeChanged } from '../sessionSlice';
import { selectCar, selectUnsentRead } from './selectors';
import { snapshotActions } from './snapshotSlice';

let lastSequence = 0;
let badgeSequence = 0;

export const nextSequence = () => ++lastSequence;

export const listTag = (tab) => ({ type: 'DealerList', id: tab });
export const listingTag = (id) => ({ type: 'DealerListing', id });

/** Ignores a badge that is older than the one shown, or that lacks a read still to be sent. */
export const receiveBadge = (badge, sequence) => (dispatch, getState) => {
  if (badge === undefined || sequence < badgeSequence || selectUnsentRead(getState())) return;
  badgeSequence = sequence;
  dispatch(badgeChanged(badge));
};

/** What a car adds to the totals above My Quotes and Deal Done, which only the server can sum. */
const amountsInTotals = ({ myQuote, deal } = {}) => ({
  quoted: myQuote?.status === 'active' && myQuote.amount,
  done: deal && !deal.fellThroughAt ? (deal.pricePaid ?? deal.amount) : false,
});

export const receiveListing =
  ({ badge, now, ...car }, sequence) =>
  (dispatch, getState) => {
    const before = amountsInTotals(selectCar(getState(), car.id));
    dispatch(snapshotActions.carReceived({ car, sequence }));
    dispatch(receiveBadge(badge, sequence));
    const after = amountsInTotals(selectCar(getState(), car.id));
    const changed = Object.keys(after).filter((tab) => after[tab] !== before[tab]);
    if (changed.length) dispatch(baseApi.util.invalidateTags(changed.map(listTag)));
  };
