// The phone's notification tray, its permission and the icon's badge.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { isInFront } from './foreground';
import { createSubscribers } from './subscribers';

const CHANNEL_ID = 'listings';
const ASKED_KEY = 'askedForNotifications';
const LAST_TAP_KEY = 'lastNotificationTap';

const permissionWatchers = createSubscribers();

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** What a phone's tray shows is in the member's hand, even with the app in the background. */
export const TRAY = { countsAsSeen: true, openSettings };

const createAndroidChannel = async () =>
  Platform.OS === 'android' &&
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Cars and deals',
    importance: Notifications.AndroidImportance.HIGH,
  });

/** Resolves to granted, denied or undetermined. */
export const readPermission = async () => (await Notifications.getPermissionsAsync()).status;

/** Android shows its prompt only once a channel exists. */
export async function askPermission() {
  await createAndroidChannel();
  await Notifications.requestPermissionsAsync();
  permissionWatchers.tell();
}

export const watchPermission = permissionWatchers.add;

/** Asks at sign-in, while the system will still show its prompt. Android reports that as denied. */
export async function askPermissionUnprompted() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted' || !canAskAgain || (await AsyncStorage.getItem(ASKED_KEY))) return;
  await AsyncStorage.setItem(ASKED_KEY, 'yes');
  await askPermission();
}

/** Showing the same event again replaces it. */
export async function showInTray({ id, title, body, kind, listingId }) {
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id && `event-${id}`,
    content: { title, body, sound: true, data: { kind, listingId } },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  });
}

export const clearTray = () => Notifications.dismissAllNotificationsAsync();

/** On Android a zero also empties the tray, which could hide a win from someone who is away. */
export async function setIconBadge(count) {
  if (count === 0 && Platform.OS === 'android' && !isInFront()) return;
  await Notifications.setBadgeCountAsync(count);
}

/** Calls `onTap({ kind, listingId })` once per tap, the one that launched the app included. */
export function watchTaps(onTap) {
  let latestTap;

  // Android hands the launching tap over again when the app is reopened from its recent apps.
  async function take({ notification: { date, request } }) {
    const tap = `${request.identifier}@${date}`;
    if (tap === latestTap) return;
    latestTap = tap;
    Notifications.clearLastNotificationResponse();
    if (tap === (await AsyncStorage.getItem(LAST_TAP_KEY))) return;
    onTap(request.content.data);
    await AsyncStorage.setItem(LAST_TAP_KEY, tap);
  }

  const launchingTap = Notifications.getLastNotificationResponse();
  if (launchingTap) take(launchingTap);
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  return () => subscription.remove();
}
