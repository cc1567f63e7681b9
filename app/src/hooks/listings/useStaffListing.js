// One listing for staff, and the actions that they take on it.
import { staffListingApi } from '../../store/staffListingApi';

export function useStaffListing(id) {
  const { currentData, error, refetch } = staffListingApi.useStaffListingQuery(id, { skip: !id });
  return { listing: currentData, error, refetch };
}

/** `act(action, body)` resolves to the listing that comes back, or rejects with the refusal. */
export function useListingAction(id) {
  const [send] = staffListingApi.useActOnListingMutation();
  return (action, body) => send({ id, action, ...body }).unwrap();
}

/** How many dealerships would get such a car; undefined until that is known. */
export function useMatchCount({ state, bodyType, make }) {
  const skip = !(state && bodyType && make);
  const { currentData } = staffListingApi.useRoutingPreviewQuery(
    { state, bodyType, make },
    { skip },
  );
  return skip ? undefined : currentData?.count;
}
