// Edits, verifies and publishes a listing, then follows its offers to the end.
import { carTitle } from '@dealer-car-buying/rules/formats';
import ConfirmDialog from '../../components/feedback/ConfirmDialog';
import OfflineBanner from '../../components/feedback/OfflineBanner';
import Screen from '../../components/layout/Screen';
import { useListingForm } from '../../hooks/listings/useListingForm';
import { useStaffListing } from '../../hooks/listings/useStaffListing';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useOffline } from '../../hooks/useOffline';
import ListingPane from './ListingPane';

export default function ListingEditorScreen({ route, navigation }) {
  const id = route.params?.id;
  const { listing } = useStaffListing(id);
  const { changed, drop } = useListingForm(id, listing);
  const offline = useOffline();
  const guard = useLeaveGuard(changed.length > 0);

  function discard() {
    drop();
    guard.onConfirm();
  }

  return (
    <Screen
      scroll={false}
      width="full"
      banner={offline && <OfflineBanner detail="What you type is kept. Save it later." />}
      subtitle={id ? listing && carTitle(listing) : 'New listing'}
    >
      <ListingPane id={id} onCreated={(newId) => navigation.setParams({ id: newId })} />
      <ConfirmDialog {...guard} onConfirm={discard} />
    </Screen>
  );
}
