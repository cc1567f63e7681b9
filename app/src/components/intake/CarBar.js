// One of a thread's cars, with the next step: make its draft, or open its listing.
import { formatFact } from '@dealer-car-buying/rules/carFacts';
import { joinFacts } from '../../utils/joinFacts';
import { canDraft, plateOf, stagePillOf } from '../../utils/threads';
import Button from '../controls/Button';
import { STATUS_PILLS } from '../listings/ListingStatus';
import PaneBar from './PaneBar';

const figuresOf = ({ facts }) =>
  ['odometerKm', 'askingPrice'].map((name) => name in facts && formatFact(name, facts[name]));

export default function CarBar({ car, position, busy, onShow, onMakeDraft, onOpenListing }) {
  const { label: stage } = STATUS_PILLS[car.listingStatus] ?? stagePillOf(car);
  const meaning = `${position} ${car.id} ${car.listingId}`;

  return (
    <PaneBar
      title={joinFacts(car.title, !plateOf(car) && car.facts.state)}
      detail={joinFacts(stage, plateOf(car), ...(car.listingId ? [] : figuresOf(car)))}
      onPress={onShow}
    >
      {car.listingId && (
        <Button
          compact
          variant="secondary"
          title="Open listing"
          meaning={meaning}
          onPress={onOpenListing}
        />
      )}
      {canDraft(car) && (
        <Button
          compact
          variant={car.stage === 'ready' ? 'primary' : 'secondary'}
          title="Make draft"
          meaning={meaning}
          busy={busy}
          onPress={onMakeDraft}
        />
      )}
    </PaneBar>
  );
}
