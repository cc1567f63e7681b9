// One listing for staff, the actions that they take on it, and what its editor looks up.
import { toastFailure } from '../../services/toast';
import { fetchListingRecord, staffListingApi } from '../../store/staffListingApi';
import { listingRecord } from '../../utils/listingRecord';
import { useForm } from '../useForm';
import { useFreshWhileSeen } from '../useFreshWhileSeen';
import { usePaperwork } from '../usePaperwork';
import { useDebounced } from '../useSearch';

/** An event that names no listing or thread stands for many. */
function concerns({ topic, listingId, phone }, id, sellerPhone) {
  if (topic === 'thread') return !phone || phone === sellerPhone;
  return !listingId || listingId === id;
}

export function useStaffListing(id) {
  const query = staffListingApi.useStaffListingQuery(id, { skip: !id });
  const { currentData: listing, error, refetch, fulfilledTimeStamp: loadedAt } = query;
  useFreshWhileSeen(refetch, (event) => Boolean(id) && concerns(event, id, listing?.seller?.phone));
  return { listing, error, refetch, loadedAt };
}

/**
 * `act(path, what, body)` resolves to the listing that comes back, or rejects with the refusal.
 * `what` names the action if its reply is lost.
 */
export function useListingAction(id) {
  const [send] = staffListingApi.useActOnListingMutation();
  return (path, what, data) => send({ id, path, what, data }).unwrap();
}

/** Who would get such a car, as `{ count, canSee }`; undefined until that is known. */
export function useMatches({ state, bodyType, make }) {
  const skip = !(state && bodyType && make);
  const { currentData } = staffListingApi.useRoutingPreviewQuery(
    { state, bodyType, make },
    { skip },
  );
  return skip ? undefined : currentData;
}

/**
 * The places that fit a typed suburb, and the one that the server would choose by itself.
 * Gives `{ items, match }`, or undefined until the answer for this suburb has come.
 */
export function usePlaces(suburb, state) {
  const q = useDebounced(suburb);
  const { currentData } = staffListingApi.usePlacesQuery(
    { q, state: state ?? undefined },
    { skip: !q },
  );
  return q && q === suburb ? currentData : undefined;
}

/** Prints a listing's whole history, with the seller's texts, as it stands on the server now. */
export function useListingRecord(id) {
  const { print } = usePaperwork();
  const { submit, busy } = useForm({});

  const printRecord = () =>
    submit(() =>
      fetchListingRecord(id).then(
        ({ listing, texts }) => print(listingRecord(listing, texts)),
        toastFailure,
      ),
    );

  return { printRecord, busy };
}
