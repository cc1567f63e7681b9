// The places that fit a typed suburb, and the one that the server would choose by itself.
import { useDebounced } from '../useDebounced';
import { ENDPOINTS } from '../../config/endpoints';
import { baseApi } from '../../store/baseApi';

/** Suburbs and towns are looked up on the server, which keeps their table out of the app. */
const placesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    places: build.query({ query: (params) => ({ url: ENDPOINTS.places, params }) }),
  }),
});

/** `{ items, match }`, or undefined until the answer for this very suburb has come. */
export function usePlaces(suburb, state) {
  const q = useDebounced(suburb);
  const { currentData } = placesApi.usePlacesQuery({ q, state: state ?? undefined }, { skip: !q });
  return q && q === suburb ? currentData : undefined;
}
