// How long an open listing still takes quotes, by the server's clock. It goes inside a Text.
import { formatTimeLeft } from '@dealer-car-buying/rules/formats';
import { isQuotingOpen } from '@dealer-car-buying/rules/quotes';
import { REFUSALS } from '@dealer-car-buying/rules/refusals';
import { useServerNow } from '../../hooks/useServerNow';

export default function TimeLeft({ listing }) {
  const now = useServerNow();
  return isQuotingOpen(listing, now)
    ? formatTimeLeft(listing.closesAt, now)
    : REFUSALS.quoting_closed.message;
}
