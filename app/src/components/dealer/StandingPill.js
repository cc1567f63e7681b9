// Where the dealership's quote or deal stands.
import { quoteStanding, STANDING_LABELS } from '@dealer-car-buying/rules/quotes';
import { useCountdown } from '../../hooks/dealer/useCountdown';
import Pill from '../display/Pill';

const QUOTE_TONES = { open: 'green', lost: 'red', expired: 'grey', withdrawn: 'amber' };

function dealPill({ completedAt, fellThroughAt }) {
  if (fellThroughAt) return { label: 'Fell through', tone: 'red' };
  return completedAt ? { label: 'Completed', tone: 'green' } : { label: 'To do', tone: 'blue' };
}

export default function StandingPill({ listing, style }) {
  const standing = useCountdown(listing.closesAt, (now) => quoteStanding(listing, now));

  if (listing.deal) return <Pill {...dealPill(listing.deal)} style={style} />;
  return <Pill label={STANDING_LABELS[standing]} tone={QUOTE_TONES[standing]} style={style} />;
}
