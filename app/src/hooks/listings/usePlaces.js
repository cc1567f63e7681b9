// The places that fit a typed suburb, and the one that the server would choose by itself.
import { placesApi } from '../../store/placesApi';
import { useDebounced } from '../useDebounced';

/** `{ items, match }`, or undefined until the answer for this very suburb has come. */
export function usePlaces(suburb, state) {
  const q = useDebounced(suburb);
  const { currentData } = placesApi.usePlacesQuery({ q, state: state ?? undefined }, { skip: !q });
  return q && q === suburb ? currentData : undefined;
}
