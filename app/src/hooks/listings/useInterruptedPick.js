// Returns staff to the listing that they were photographing when Android killed the app.
import { useEffect } from 'react';
import { findInterruptedPick } from '../../services/photoPicker';

export function useInterruptedPick(openScreen) {
  useEffect(() => {
    findInterruptedPick().then(
      (pick) => pick && openScreen('ListingEditor', { id: pick.listingId }),
    );
  }, [openScreen]);
}
