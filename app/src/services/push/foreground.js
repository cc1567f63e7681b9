// Whether the app is on the screen. On the web that means a tab that is not hidden.
import { AppState } from 'react-native';

export const isInFront = () => AppState.currentState !== 'background';

/** Calls `onReturn` each time the app comes to the front, and returns a function that stops it. */
export function watchForeground(onReturn) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') onReturn();
  });
  return () => subscription.remove();
}
