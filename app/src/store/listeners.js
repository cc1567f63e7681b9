// Lets each area run an effect when an action is dispatched, such as refreshing on a server event.
import { createListenerMiddleware } from '@reduxjs/toolkit';

export const { middleware: listenerMiddleware, startListening } = createListenerMiddleware();
