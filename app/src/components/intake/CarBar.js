// The car that a thread is about, with the next step: make its draft, or open its listing.
import { joinFacts } from '../../utils/joinFacts';
import { currentListing, factRows } from '../../utils/threads';
import Button from '../controls/Button';
import { STATUS_PILLS } from '../listings/ListingStatus';
import PaneBar from './PaneBar';

export default function CarBar({ thread, busy, onMakeDraft, onOpenListing }) {
  const listing = currentListing(thread);
  const read = Object.fromEntries(factRows(thread.facts).map(({ key, text }) => [key, text]));

  if (listing) {
    const plate = listing.registration !== listing.title && listing.registration;
    return (
      <PaneBar title={listing.title} detail={joinFacts(STATUS_PILLS[listing.status].label, plate)}>
        <Button
          compact
          variant="secondary"
          title="Open listing"
          onPress={() => onOpenListing(listing.id)}
        />
      </PaneBar>
    );
  }
  return (
    <PaneBar
      title={joinFacts(read.registration ?? 'No rego yet', read.state)}
      detail={joinFacts(read.odometerKm, read.askingPrice, read.suburb)}
    >
      <Button
        compact
        variant={read.registration ? 'primary' : 'secondary'}
        title="Make draft"
        busy={busy}
        onPress={onMakeDraft}
      />
    </PaneBar>
  );
}
