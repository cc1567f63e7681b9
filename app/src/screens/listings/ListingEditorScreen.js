// Edits, verifies and publishes a listing, then follows its offers to the end.
import { carTitle, formatCount } from '@dealer-car-buying/rules/formats';
import ConfirmDialog from '../../components/feedback/ConfirmDialog';
import OfflineBanner from '../../components/feedback/OfflineBanner';
import Screen from '../../components/layout/Screen';
import { useListingForm } from '../../hooks/listings/useListingForm';
import { useUploads } from '../../hooks/listings/useListingPhotos';
import { useStaffListing } from '../../hooks/listings/useStaffListing';
import { useOffline } from '../../hooks/useConnection';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import ListingPane from './ListingPane';

export default function ListingEditorScreen({ route, navigation }) {
  const id = route.params?.id;
  const { listing } = useStaffListing(id);
  const { changed, drop } = useListingForm(id, listing);
  const offline = useOffline();
  const { uploads, dropUploads } = useUploads(id);
  const guard = useLeaveGuard(changed.length > 0 || uploads.length > 0);
  const aboutPhotos = uploads.length > 0 && {
    title: `Leave without ${formatCount(uploads.length, 'photo')}?`,
    message: `Not added yet: ${uploads.map(({ name }) => name).join(', ')}. ${changed.length ? guard.message : ''}`,
  };

  function discard() {
    drop();
    dropUploads();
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
      <ConfirmDialog {...guard} {...aboutPhotos} onConfirm={discard} />
    </Screen>
  );
}
