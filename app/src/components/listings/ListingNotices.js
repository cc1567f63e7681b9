// Warnings about a listing's seller and its deal.
import { hasEnded } from '@dealer-car-buying/rules/lifecycle';
import Flag from 'lucide-react-native/icons/flag';
import Banner from '../feedback/Banner';

export default function ListingNotices({ listing }) {
  const { status, flagged, deal, sellerOptedOut, sellerWantsToWithdraw } = listing;

  return (
    <>
      {flagged && (
        <Banner
          rounded
          tone="error"
          icon={Flag}
          message={`This deal is unfinished and ${deal.dealershipName} is ${deal.dealershipStatus}`}
          detail="Check with the seller. If the sale is off, record that it fell through and relist."
        />
      )}
      {sellerWantsToWithdraw && !hasEnded(status) && (
        <Banner
          rounded
          message="The seller asked to withdraw"
          detail="Read their thread, then withdraw the listing if they mean it."
        />
      )}
      {sellerOptedOut && (
        <Banner
          rounded
          message="The seller has opted out of texts"
          detail="No offers or news will reach them until they text START."
        />
      )}
    </>
  );
}
