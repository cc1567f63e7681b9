// Actions that any slice may answer.
import { createAction } from '@reduxjs/toolkit';

/** The session is over: whatever belonged to its account is forgotten. */
export const sessionEnded = createAction('session/ended');

/** An event from the server's stream: { kind, topic?, listingId?, phone?, badge }. */
export const serverEventReceived = createAction('server/eventReceived');
