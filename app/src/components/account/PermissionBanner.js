// Says, until dismissed, why a dealer might miss a car: this device may not show notifications, or
// nothing reaches them while the app is closed.
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useNotificationPermission } from '../../hooks/account/useNotificationPermission';
import { useRemembered } from '../../hooks/account/useRemembered';
import Banner from '../feedback/Banner';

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
