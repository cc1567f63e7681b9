// Warnings about a listing's seller, on its screen and beside a choice.
import { hasEnded } from '@dealer-car-buying/rules/lifecycle';
import Banner from '../feedback/Banner';

export default function ListingNotices({ listing }) {
  const { status, sellerOptedOut, sellerWantsToWithdraw } = listing;

  return (
    <>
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

/** What the seller has said that may take a choice back. */
export function SellerWarnings({ choice, wantsToWithdraw = false }) {
  return (
    <>
      {wantsToWithdraw && <Banner rounded tone="error" message="The seller asked to withdraw" />}
      {choice?.laterText ? (
        <Banner
          rounded
          message="The seller texted again after choosing"
          detail={`“${choice.laterText}”`}
        />
      ) : null}
    </>
  );
}
