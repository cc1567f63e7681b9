// Android's notification channels. A member can mute each, so wins have one to themselves.
import { isNewCar, isWin } from '@dealer-car-buying/rules/notifications';
import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_NAMES = { listings: 'New cars', wins: 'Cars you won', updates: 'Other updates' };

export function channelOf(notification) {
  if (isWin(notification)) return 'wins';
  return isNewCar(notification) ? 'listings' : 'updates';
}

/**
 * Makes any channel that is missing, and gives the muted ones as `{ id, name }`. Android keeps the
 * importance that the member chose, and drops what is posted to a muted channel without an error.
 */
export async function prepareChannels() {
  if (Platform.OS !== 'android') return [];
  const channels = await Promise.all(
    Object.entries(CHANNEL_NAMES).map(([id, name]) =>
      setNotificationChannelAsync(id, { name, importance: AndroidImportance.HIGH }),
    ),
  );
  // Before Android 8 there are no channels.
  return channels.filter((channel) => channel?.importance === AndroidImportance.NONE);
}
