// The notification toggle, this device's permission, and the test notification.
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { useNotificationPermission } from '../../hooks/account/useNotificationPermission';
import { useForm } from '../../hooks/useForm';
import Banner from '../feedback/Banner';
import FailureBanner from '../feedback/FailureBanner';
import Card from '../layout/Card';
import SettingsRow from './SettingsRow';
import Toggle from './Toggle';

export default function NotificationSettings({ enabled, about, onChange, onTest }) {
  const { remedy, muting } = useNotificationPermission();
  const request = useForm({});
  const [wanted, setWanted] = useState(enabled);

  function change(value) {
    if (request.busy) return;
    setWanted(value);
    request.submit(() => onChange(value));
  }

  return (
    <Card title="Notifications">
      <SettingsRow icon={Bell} title="Notify me" detail={about}>
        <Toggle label="Notify me" value={request.busy ? wanted : enabled} onChange={change} />
      </SettingsRow>
      <FailureBanner error={request.failure} onRetry={() => change(wanted)} />
      {enabled && remedy && (
        <Banner
          rounded
          tone="info"
          icon={BellOff}
          detail="This device has not allowed them."
          {...remedy}
        />
      )}
      {enabled && !remedy && muting && <Banner rounded tone="info" icon={BellOff} {...muting} />}
      <SettingsRow icon={BellRing} title="Send a test notification" onPress={onTest} />
    </Card>
  );
}
