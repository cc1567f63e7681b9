// The deals that a dealership has won and not completed. Staff must step in once it is inactive.
import { formatDollars } from '@dealer-car-buying/rules/formats';
import Handshake from 'lucide-react-native/icons/handshake';
import SettingsRow from '../account/SettingsRow';
import Banner from '../feedback/Banner';
import Card from '../layout/Card';

export default function UnfinishedDeals({ dealership: { status, unfinishedDeals }, onOpen }) {
  if (unfinishedDeals.length === 0) return null;

  return (
    <Card title="Unfinished deals">
      {status !== 'active' && (
        <Banner
          rounded
          message="These sellers may still be waiting"
          detail="Check with each one. If a deal fell through, record that on its listing."
        />
      )}
      {unfinishedDeals.map(({ listingId, title, amount }) => (
        <SettingsRow
          key={listingId}
          opens
          icon={Handshake}
          title={title}
          detail={formatDollars(amount)}
          onPress={() => onOpen(listingId)}
        />
      ))}
    </Card>
  );
}
