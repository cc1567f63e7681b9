// The real PushChannel: the server's own event stream, resumed from where this member left it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import { request } from '../../api/client';
import { ENDPOINTS } from '../../config/endpoints';
import { bearer } from '../../config/server';
import { readEventStream } from './eventStream';
import { setIconBadge } from './notifier';
import { shareStream } from './shareStream';

const FIRST_RETRY_MS = 400;
const LONGEST_RETRY_MS = 30_000;

/** The jitter spreads out the devices that a server's restart dropped together. */
const retryDelay = (failures) =>
  Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);

export function createServerPushChannel({ token, memberId }) {
  const pushTokenKey = `pushToken:${memberId}`;
  const lastEventKey = `lastEventId:${memberId}`;
  const send = (method, url, data) => request({ method, url, data, headers: bearer(token) });

  async function register() {
    const pushToken = (await AsyncStorage.getItem(pushTokenKey)) ?? nanoid(32);
    await AsyncStorage.setItem(pushTokenKey, pushToken);
    await send('PUT', ENDPOINTS.pushToken, { token: pushToken });
    return pushToken;
  }

  // Registering before each connection is also how the client learns that access has ended.
  async function connect(handler, signal) {
    const pushToken = await register();
    const lastEventId = await AsyncStorage.getItem(lastEventKey);
    if (signal.aborted) return;
    const onEvent = (event) => {
      if (event.id) AsyncStorage.setItem(lastEventKey, event.id).catch(() => {});
      handler(event);
    };
    await readEventStream({ token, pushToken, lastEventId, signal, onEvent });
  }

  function keepConnected(handler) {
    const listening = new AbortController();
    let failures = 0;
    let timer;

    async function attempt() {
      const onEvent = (event) => {
        failures = 0;
        handler(event);
      };
      await connect(onEvent, listening.signal).catch(() => {});
      if (!listening.signal.aborted) timer = setTimeout(attempt, retryDelay(failures++));
    }

    attempt();
    return () => {
      clearTimeout(timer);
      listening.abort();
    };
  }

  return {
    register,
    onReceive: (handler) => shareStream(`events:${memberId}`, keepConnected, handler),
    setBadge: setIconBadge,
    /** Tells the server that the member has seen everything up to this event, so it mails none. */
    acknowledge: (lastEventId) => send('POST', ENDPOINTS.notificationsSeen, { lastEventId }),
  };
}
