// Actions that any slice may answer.
import { createAction } from '@reduxjs/toolkit';

/** The session is over: whatever belonged to its account is forgotten. */
export const sessionEnded = createAction('session/ended');

/** An event from the server's stream: { kind, topic?, listingId?, phone?, badge }. */
export const serverEventReceived = createAction('server/eventReceived', (payload) => ({
  payload,
  meta: { receivedAt: Date.now() },
}));

/** What is on screen may be behind the server, after a clash or a lost reply. */
export const screensOutdated = createAction('screens/outdated');

/** The device's unsent work has been read: the records of each slice, under the slice's name. */
export const unsentWorkRestored = createAction('unsentWork/restored');
