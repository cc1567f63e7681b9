// Passes on a car or brings it back, and says so.
import { carTitle } from '@dealer-car-buying/rules/formats';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../../services/toast';
import { setPassed } from '../../store/listings/listingThunks';

export function usePassing() {
  const dispatch = useDispatch();

  return useMemo(() => {
    const send = ({ id }, passed) =>
      dispatch(setPassed(id, passed)).catch(({ message }) => showToast(message, { tone: 'error' }));

    function bringBack(listing) {
      showToast(`${carTitle(listing)} is back in New`);
      send(listing, false);
    }
    function pass(listing) {
      const sent = send(listing, true);
      // An Undo waits for its pass, so that the two cannot reach the server in the wrong order.
      const action = { title: 'Undo', onPress: () => sent.then(() => bringBack(listing)) };
      showToast(`Passed on ${carTitle(listing)}`, { action });
    }
    return { pass, bringBack };
  }, [dispatch]);
}
