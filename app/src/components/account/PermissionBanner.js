// Says that this device may not show notifications, with the way to allow them, until dismissed.
import BellOff from 'lucide-react-native/icons/bell-off';
import { useNotificationPermission } from '../../hooks/account/useNotificationPermission';
import { useRemembered } from '../../hooks/account/useRemembered';
import Banner from '../feedback/Banner';

export default function PermissionBanner() {
  const remedy = useNotificationPermission();
  const [dismissed, dismiss] = useRemembered('permissionBannerDismissed');

  if (!remedy || dismissed !== false) return null;
  return <Banner tone="info" icon={BellOff} onDismiss={dismiss} {...remedy} />;
}
