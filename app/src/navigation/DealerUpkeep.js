// Runs the dealer's background work in a component of its own, so that it redraws no screen.
import { useListingUpkeep } from '../hooks/dealer/useListingUpkeep';

export default function DealerUpkeep() {
  useListingUpkeep();
  return null;
}
