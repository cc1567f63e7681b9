// The card that heads a listing: the car, its status, and where its sale stands.
import { formatMoment } from '@dealer-car-buying/rules/formats';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import IconRow from '../display/IconRow';
import Card from '../layout/Card';
import ListingHeading from './ListingHeading';
import Reach from './Reach';
import TimeLeft from './TimeLeft';

export default function ListingSummary({ listing, brief = false, children }) {
  const { status, closesAt, publishedAt, reach } = listing;

  return (
    <Card>
      <ListingHeading listing={listing} />
      {status === 'open' && (
        <IconRow icon={Clock}>
          <TimeLeft listing={listing} /> · {formatMoment(closesAt)}
        </IconRow>
      )}
      {publishedAt && !brief ? (
        <IconRow icon={Send}>Published {formatMoment(publishedAt)}</IconRow>
      ) : null}
      {reach && !brief ? <Reach reach={reach} /> : null}
      {children}
    </Card>
  );
}
