// Whether this device may show notifications, and the way to put that right when it may not.
import { useCallback, useEffect, useState } from 'react';
import { watchForeground } from '../../services/push/foreground';
import { askPermission, readPermission, TRAY, watchPermission } from '../../services/push/notifier';

const message = 'Notifications are off';

const REMEDIES = {
  undetermined: { message, action: { title: 'Turn on', onPress: askPermission } },
  denied: TRAY.openSettings
    ? { message, action: { title: 'Open settings', onPress: TRAY.openSettings } }
    : { message: 'Allow notifications in your browser’s site settings' },
};

/** Gives null when there is nothing to put right, or else a Banner's `message` and `action`. */
export function useNotificationPermission() {
  const [permission, setPermission] = useState(null);
  const check = useCallback(() => readPermission().then(setPermission), []);

  useEffect(() => {
    check();
    const stops = [watchForeground(check), watchPermission(check)];
    return () => stops.forEach((stop) => stop());
  }, [check]);

  return REMEDIES[permission] ?? null;
}
