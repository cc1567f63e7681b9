// Says why a listing can no longer be quoted on, or that the dealership has won it.
import { formatMoment } from '@dealer-car-buying/rules/formats';
import { REFUSALS } from '@dealer-car-buying/rules/refusals';
import Lock from 'lucide-react-native/icons/lock';
import Banner from '../feedback/Banner';

const REASONS = {
  accepted: 'The seller accepted another offer.',
  withdrawn: 'This car was withdrawn from sale.',
  expired: 'Time ran out with no offer accepted.',
};

function dealNews({ acceptedAt, completedAt, fellThroughAt }) {
  if (fellThroughAt) {
    return { message: 'This deal fell through', detail: formatMoment(fellThroughAt) };
  }
  const news = completedAt
    ? { message: 'Deal completed', detail: formatMoment(completedAt) }
    : { message: 'You won this car', detail: `Accepted ${formatMoment(acceptedAt)}` };
  return { ...news, tone: 'success' };
}

export default function OutcomeBanner({ listing: { deal, status, awaitingOutcome } }) {
  if (deal) return <Banner {...dealNews(deal)} />;

  return (
    <Banner
      icon={Lock}
      message={REFUSALS.quoting_closed.message}
      detail={awaitingOutcome ? 'The outcome is being confirmed.' : REASONS[status]}
    />
  );
}
