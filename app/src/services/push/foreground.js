// Whether the app is on the screen. On the web that means a tab that is not hidden.
import { AppState } from 'react-native';

export const isInFront = () => AppState.currentState !== 'background';

const watchFor = (wanted) => (onChange) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === wanted) onChange();
  });
  return () => subscription.remove();
};

/** Calls its handler each time the app comes to the front, and returns a function that stops it. */
export const watchForeground = watchFor('active');

/** The same for each time it leaves. No timer can be counted on to fire after that. */
export const watchBackground = watchFor('background');
