// One of a thread's cars, with the next step: make its draft, or open its listing.
import { formatFact } from '@dealer-car-buying/rules/carFacts';
import { joinFacts } from '../../utils/joinFacts';
import { canDraft, plateOf, stagePillOf } from '../../utils/threads';
import Button from '../controls/Button';
import Pill from '../display/Pill';
import ListingStatus, { STATUS_PILLS } from '../listings/ListingStatus';
import PaneBar from './PaneBar';

const figuresOf = ({ facts }) =>
  ['odometerKm', 'askingPrice'].map((name) => name in facts && formatFact(name, facts[name]));

export default function CarBar({ car, position, busy, onShow, onMakeDraft, onOpenListing }) {
  const { label: stage } = STATUS_PILLS[car.listingStatus] ?? stagePillOf(car);
  const guardKey = `${position} ${car.id} ${car.listingId}`;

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
          guardKey={guardKey}
          onPress={onOpenListing}
        />
      )}
      {canDraft(car) && (
        <Button
          compact
          variant={car.stage === 'ready' ? 'primary' : 'secondary'}
          title="Make draft"
          guardKey={guardKey}
          busy={busy}
          onPress={onMakeDraft}
        />
      )}
    </PaneBar>
  );
}

/** A car's listing status, or else how far the questions about it have got. */
export function CarStage({ car }) {
  if (car.listingStatus) return <ListingStatus listing={{ status: car.listingStatus }} />;
  return <Pill {...stagePillOf(car)} />;
}
