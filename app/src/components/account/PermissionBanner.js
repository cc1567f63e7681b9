// Says, until dismissed, why a dealer might miss a car: this device may not show notifications, or
// nothing reaches them while the app is closed.
import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useNotificationPermission } from '../../hooks/account/useNotificationPermission';
import { useRemembered } from '../../hooks/account/useRemembered';
import { useStayConnected } from '../../hooks/account/useStayConnected';
import { useTexts } from '../../hooks/account/useTexts';
import Banner from '../feedback/Banner';

// Asked once, so that every phone does not ask again when an outage ends.
const ASKED_ONCE = { refetchOnReconnect: false, refetchOnMountOrArgChange: false };

/**
 * Offers a dealer, once, the ways to be reached while the app is closed. Gives null if it has been
 * answered, or if a way is on or none can be. Else `accept` and `dismiss`.
 */
export function useAlertOffer() {
  const navigation = useNavigation();
  const [isAnswered, dismiss] = useRemembered('alertOfferAnswered');
  const { texts } = useTexts({ skip: isAnswered !== false, ...ASKED_ONCE });
  const connection = useStayConnected();

  const hasAWay = connection || texts?.available;
  if (isAnswered !== false || !texts || !hasAWay || texts.phone || connection?.isOn) return null;
  return {
    dismiss,
    accept() {
      dismiss();
      navigation.navigate('Alerts');
    },
  };
}

/** `offer` is what `useAlertOffer` gives. */
export default function PermissionBanner({ offer }) {
  const { remedy } = useNotificationPermission();
  const [dismissed, dismiss] = useRemembered('permissionBannerDismissed');

  if (remedy && dismissed === false) {
    return <Banner tone="info" icon={BellOff} onDismiss={dismiss} {...remedy} />;
  }
  if (!offer) return null;
  return (
    <Banner
      tone="info"
      icon={BellRing}
      message="Get alerts while the app is closed"
      action={{ title: 'Set up', onPress: offer.accept }}
      onDismiss={offer.dismiss}
    />
  );
}
