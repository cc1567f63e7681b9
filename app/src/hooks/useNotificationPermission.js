// Whether this device may show notifications, and the way to put that right when it may not.
import { useCallback, useEffect, useState } from 'react';
import { watchForeground } from '../services/push/foreground';
import { askPermission, readPermission, TRAY } from '../services/push/notifier';

/** `remedy` is null when nothing is wrong, or else a Banner's `message`, `detail` and `action`. */
export function useNotificationPermission() {
  const [permission, setPermission] = useState(null);
  const check = useCallback(() => readPermission().then(setPermission), []);

  useEffect(() => {
    check();
    return watchForeground(check);
  }, [check]);

  const ask = useCallback(() => askPermission().then(check), [check]);
  const remedies = {
    undetermined: { message: 'Notifications are off', action: { title: 'Turn on', onPress: ask } },
    denied: TRAY.openSettings
      ? {
          message: 'Notifications are off',
          action: { title: 'Open settings', onPress: TRAY.openSettings },
        }
      : { message: 'Notifications are off', detail: 'Allow them in your browser’s site settings.' },
  };
  return { permission, ask, remedy: remedies[permission] ?? null };
}
