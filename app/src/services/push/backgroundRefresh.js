// Catches up on notifications and the badge whenever the phone wakes the app in the background.
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { request } from '../../api/client';
import { ENDPOINTS } from '../../config/endpoints';
import { bearer } from '../../config/server';
import { readToken } from '../tokenStore';
import { listen } from './listening';
import { setIconBadge } from './notifier';

const TASK_NAME = 'refresh-notifications';
const SHORTEST_INTERVAL_MINUTES = 15;
const LISTEN_MS = 5000;

// Android may run this with no screen mounted, so it cannot lean on the store. Timers run meanwhile.
async function catchUp() {
  const token = await readToken();
  if (!token) return;
  const me = await request({ url: ENDPOINTS.me, headers: bearer(token) });
  await setIconBadge(me.badge);

  const { stop } = listen({ token, memberId: me.id }, {});
  await new Promise((resolve) => setTimeout(resolve, LISTEN_MS));
  await stop();
}

defineTask(TASK_NAME, () =>
  catchUp().then(
    () => BackgroundTaskResult.Success,
    () => BackgroundTaskResult.Failed,
  ),
);

export const setBackgroundRefresh = (wanted) =>
  wanted
    ? registerTaskAsync(TASK_NAME, { minimumInterval: SHORTEST_INTERVAL_MINUTES })
    : unregisterTaskAsync(TASK_NAME);
