// What a dealer can do to one car. The result keeps its identity, so that memoised cards stay still.
import { carTitle } from '@dealer-car-buying/rules/formats';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { showToast, toastFailure } from '../../services/toast';
import { sendChange } from '../../store/listings/listingsApi';

/** `send(name, argument)` rejects with the refusal. The others say what happened themselves. */
export function useCarChanges() {
  const dispatch = useDispatch();

  return useMemo(() => {
    const send = (name, argument) => dispatch(sendChange(name, argument));

    function restore(listing) {
      showToast(`${carTitle(listing)} is back in New`);
      send('pass', { listing: { ...listing, passed: true }, passed: false }).catch(toastFailure);
    }
    function pass(listing) {
      const sent = send('pass', { listing, passed: true }).catch(toastFailure);
      // An Undo waits for its pass, so that the two cannot reach the server in the wrong order.
      const action = { title: 'Undo', onPress: () => sent.then(() => restore(listing)) };
      showToast(`Passed on ${carTitle(listing)}`, { action });
    }

    return {
      send,
      togglePass: (listing) => (listing.passed ? restore(listing) : pass(listing)),
      toggleStar: (listing) =>
        send('star', { listing, starred: !listing.starred }).catch(toastFailure),
    };
  }, [dispatch]);
}
