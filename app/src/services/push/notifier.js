// The phone's notification tray, its permission and the icon's badge.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { channelOf, prepareChannels } from './channels';
import { isInFront } from './foreground';
import { createSubscribers } from './subscribers';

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

/** iOS still says granted when the member has turned off every place where one could appear. */
const hasNowhereToShow = (ios) =>
  ios &&
  !(ios.allowsAlert || ios.allowsDisplayInNotificationCenter || ios.allowsDisplayOnLockScreen);

/** Resolves to granted, denied or undetermined. */
export async function readPermission() {
  const { status, ios } = await Notifications.getPermissionsAsync();
  return status === 'granted' && hasNowhereToShow(ios) ? 'denied' : status;
}

/** The names of the kinds of notification that the member has muted. */
export const listMuted = async () => (await prepareChannels()).map(({ name }) => name);

/** Resolves to a test of whether the tray would show a notification. */
export async function findWhatTrayShows() {
  const [permission, muted] = await Promise.all([readPermission(), prepareChannels()]);
  return (notification) =>
    permission === 'granted' && !muted.some(({ id }) => id === channelOf(notification));
}

/** Android shows its prompt only once a channel exists. */
export async function askPermission() {
  await prepareChannels();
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
  await Notifications.scheduleNotificationAsync({
    identifier: id && `event-${id}`,
    content: { title, body, sound: true, data: { kind, listingId } },
    trigger: Platform.OS === 'android' ? { channelId: channelOf({ kind }) } : null,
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
