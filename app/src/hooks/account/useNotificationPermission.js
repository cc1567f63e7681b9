// Whether this device may show notifications, and the way to put that right when it may not.
import { useCallback, useEffect, useState } from 'react';
import { watchForeground } from '../../services/push/foreground';
import {
  askPermission,
  listMuted,
  readPermission,
  TRAY,
  watchPermission,
} from '../../services/push/notifier';

const message = 'Notifications are off';

const REMEDIES = {
  undetermined: { message, action: { title: 'Turn on', onPress: askPermission } },
  denied: TRAY.openSettings
    ? { message, action: { title: 'Open settings', onPress: TRAY.openSettings } }
    : { message: 'Allow notifications in your browser’s site settings' },
};

const mutedRemedy = (muted) =>
  muted.length > 0 && {
    message: `Muted on this phone: ${muted.join(', ')}`,
    action: { title: 'Open settings', onPress: TRAY.openSettings },
  };

/** `remedy` and `muting` are each a Banner's `message` and `action`, if there is anything to say. */
export function useNotificationPermission() {
  const [[permission, muted], setFound] = useState([null, []]);
  const check = useCallback(() => Promise.all([readPermission(), listMuted()]).then(setFound), []);

  useEffect(() => {
    check();
    const stops = [watchForeground(check), watchPermission(check)];
    return () => stops.forEach((stop) => stop());
  }, [check]);

  return { remedy: REMEDIES[permission], muting: mutedRemedy(muted) };
}
