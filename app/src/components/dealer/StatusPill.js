// What has become of the dealership's quote or deal.
import { QUOTE_STATUS_LABELS, shownQuoteStatus } from '@dealer-car-buying/rules/quotes';
import { useCountdown } from '../../hooks/useCountdown';
import Pill from '../display/Pill';

const QUOTE_TONES = { open: 'green', lost: 'grey', expired: 'grey', withdrawn: 'amber' };

function dealStatusOf({ completedAt, fellThroughAt, problem }) {
  if (fellThroughAt) return { label: 'Fell through', tone: 'red' };
  if (problem && !problem.outcome) return { label: 'Problem reported', tone: 'amber' };
  return completedAt ? { label: 'Completed', tone: 'green' } : { label: 'To do', tone: 'blue' };
}

export default function StatusPill({ listing }) {
  const status = useCountdown(listing.closesAt, (now) => shownQuoteStatus(listing, now));

  if (listing.deal) return <Pill {...dealStatusOf(listing.deal)} />;
  return <Pill label={QUOTE_STATUS_LABELS[status]} tone={QUOTE_TONES[status]} />;
}
