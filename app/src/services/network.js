// Tells whether the phone has a network. Whether our server answers is judged from its replies.
import NetInfo from '@react-native-community/netinfo';

NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `onChange(connected)` now and on each change, and returns a function that stops it. */
export const watchNetwork = (onChange) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
