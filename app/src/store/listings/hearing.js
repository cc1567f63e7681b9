// Passes what the server says to the snapshot and the badge, in turn. A read takes its turn when
// it is sent, and a change or an event when it arrives.
import { baseApi } from '../baseApi';
import { badgeChanged } from '../sessionSlice';
import { selectCar, selectUnsentRead } from './selectors';
import { snapshotActions } from './snapshotSlice';

let lastTurn = 0;
let badgeTurn = 0;

export const nextTurn = () => ++lastTurn;

export const listTag = (tab) => ({ type: 'DealerList', id: tab });
export const listingTag = (id) => ({ type: 'DealerListing', id });

/** Takes the server's badge, unless it is older than ours or lacks a read still to be sent. */
export const hearBadge = (badge, turn) => (dispatch, getState) => {
  if (badge === undefined || turn < badgeTurn || selectUnsentRead(getState())) return;
  badgeTurn = turn;
  dispatch(badgeChanged(badge));
};

/** What a car adds to the totals above My Quotes and Deal Done, which only the server can sum. */
const sharesOfTotals = ({ myQuote, deal } = {}) => ({
  quoted: myQuote?.status === 'active' && myQuote.amount,
  done: deal && !deal.fellThroughAt ? (deal.pricePaid ?? deal.amount) : false,
});

export const hearListing =
  ({ badge, now, ...car }, turn) =>
  (dispatch, getState) => {
    const before = sharesOfTotals(selectCar(getState(), car.id));
    dispatch(snapshotActions.carHeard({ car, turn }));
    dispatch(hearBadge(badge, turn));
    const after = sharesOfTotals(selectCar(getState(), car.id));
    const changed = Object.keys(after).filter((tab) => after[tab] !== before[tab]);
    if (changed.length) dispatch(baseApi.util.invalidateTags(changed.map(listTag)));
  };
