// Gives the call that erases what is held on a seller's phone number.
import { useEraseSellerMutation } from '../../store/dealershipsApi';

export function useEraseSeller() {
  const [erase] = useEraseSellerMutation();
  return (values) => erase(values).unwrap();
}
