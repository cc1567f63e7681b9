// Keeps the signed-in member's push channel open: live updates, notifications, taps and the badge.
import { useCallback, useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { createAnnouncer } from '../services/push/announcer';
import { setBackgroundRefresh } from '../services/push/backgroundRefresh';
import { watchForeground } from '../services/push/foreground';
import { localPushChannel } from '../services/push/localPushChannel';
import { askPermissionUnprompted, clearTray, watchTaps } from '../services/push/notifier';
import { createServerPushChannel } from '../services/push/serverPushChannel';
import { serverEventReceived } from '../store/events';
import { selectBadge } from '../store/sessionSlice';
import { useOffline } from './useOffline';
import { useSession } from './useSession';

// The app works by refresh alone, so a device that refuses one of these is not worth an error.
const ignore = () => {};

/** `openScreen(name, params)` must wait by itself for a session that is still being restored. */
export function usePush(openScreen) {
  const dispatch = useDispatch();
  const { restored, token, me } = useSession();
  const offline = useOffline();
  const badge = useSelector(selectBadge);
  const memberId = me?.id;

  const openListing = useCallback(
    ({ kind, listingId: id }) => {
      if (id) openScreen(kind === 'choice_waiting' ? 'ListingEditor' : 'ListingDetail', { id });
    },
    [openScreen],
  );
  const channel = useMemo(
    () => (token ? createServerPushChannel({ token, memberId }) : localPushChannel),
    [token, memberId],
  );
  const announcer = useMemo(
    () => token && createAnnouncer({ acknowledge: channel.acknowledge, onOpen: openListing }),
    [token, channel, openListing],
  );

  useEffect(() => watchTaps(openListing), [openListing]);

  useEffect(() => {
    if (!announcer) return undefined;
    const stops = [
      localPushChannel.onReceive(announcer.receive),
      watchForeground(announcer.flush),
      announcer.stop,
    ];
    return () => stops.forEach((stop) => stop());
  }, [announcer]);

  useEffect(() => {
    if (!announcer || offline) return undefined;
    return channel.onReceive((event) => {
      dispatch(serverEventReceived(event));
      announcer.receive(event);
    });
  }, [dispatch, channel, announcer, offline]);

  useEffect(() => {
    if (!restored) return undefined;
    const showBadge = () => channel.setBadge(badge).catch(ignore);
    showBadge();
    return watchForeground(showBadge);
  }, [restored, channel, badge]);

  useEffect(() => {
    if (!restored) return;
    setBackgroundRefresh(Boolean(token)).catch(ignore);
    (token ? askPermissionUnprompted() : clearTray()).catch(ignore);
  }, [restored, token]);
}
