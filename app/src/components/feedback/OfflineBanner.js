// Tells the reader that a list comes from the last update, not from the server.
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Banner from './Banner';

export default function OfflineBanner({ detail }) {
  return <Banner icon={WifiOff} message="Offline, showing last update" detail={detail} />;
}
