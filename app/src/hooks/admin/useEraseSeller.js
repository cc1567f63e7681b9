// What is held on a seller's phone number, and the call that erases it.
import { useEraseSellerMutation, useHoldingsQuery } from '../../store/oversightApi';

export function useEraseSeller(phone) {
  const { data: holdings, error, refetch } = useHoldingsQuery(phone);
  const [erase] = useEraseSellerMutation();
  return {
    holdings,
    error,
    refetch,
    erase: () => erase({ phone, version: holdings.version }).unwrap(),
  };
}
