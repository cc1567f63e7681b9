// The real PushChannel: the server's own event stream, resumed from where this member left it.
import { retryDelay } from '@dealer-car-buying/rules/reconnecting';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import { request } from '../../api/client';
import { ENDPOINTS } from '../../config/endpoints';
import { bearer } from '../../config/server';
import { readEventStream } from './eventStream';
import { setIconBadge } from './notifier';
import { shareStream } from './shareStream';

const FINAL_REFUSALS = ['signed_out', 'dealership_inactive', 'update_required'];

/** `onRefused` is called when the server will not serve this sign-in, or this app, any more. */
export function createServerPushChannel({ token, memberId, onRefused }) {
  const pushTokenKey = `pushToken:${memberId}`;
  const lastEventKey = `lastEventId:${memberId}`;
  const send = (method, url, data) => request({ method, url, data, headers: bearer(token) });
  let handling = Promise.resolve();

  async function register() {
    const pushToken = (await AsyncStorage.getItem(pushTokenKey)) ?? nanoid(32);
    await AsyncStorage.setItem(pushTokenKey, pushToken);
    await send('PUT', ENDPOINTS.pushToken, { token: pushToken });
    return pushToken;
  }

  // Registering before each connection is also how the client learns that access has ended.
  async function connect(handler, signal) {
    const pushToken = await register();
    await handling;
    const lastEventId = await AsyncStorage.getItem(lastEventKey);
    if (signal.aborted) return;
    // The id is saved only once its event is shown, so that a process killed between loses nothing.
    const onEvent = (event) => {
      handling = Promise.all([handling, handler(event)])
        .then(() => event.id && AsyncStorage.setItem(lastEventKey, event.id))
        .catch(() => {});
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
        return handler(event);
      };
      await connect(onEvent, listening.signal).catch(({ code }) => {
        if (FINAL_REFUSALS.includes(code)) onRefused?.();
      });
      if (listening.signal.aborted) return;
      timer = setTimeout(attempt, retryDelay(failures++, Math.random()));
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
    /** Tells the server that these events were shown, so that it mails and texts none of them. */
    acknowledge: (eventIds) => send('POST', ENDPOINTS.notificationsSeen, { eventIds }),
  };
}
