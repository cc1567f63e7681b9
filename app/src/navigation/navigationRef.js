// Opens a screen from outside the screens, as when a notification is tapped.
import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

let waiting = null;

/** Opens the screen that was asked for, once. The navigator calls this each time it is ready. */
export function openWaitingScreen() {
  if (!waiting || !navigationRef.isReady()) return;
  if (!navigationRef.getRootState().routeNames.includes(waiting.name)) return;
  const { name, params } = waiting;
  waiting = null;
  navigationRef.navigate(name, params);
}

/** Opens a screen now, or as soon as the session has been restored or started. */
export function openScreen(name, params) {
  waiting = { name, params };
  openWaitingScreen();
}
