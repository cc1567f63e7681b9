// Reloads a query on the server's events, but only while its screen is in front. A covered screen
// costs no call, and catches up once on its return.
import { useFocusEffect } from '@react-navigation/native';
import { addListener } from '@reduxjs/toolkit';
import { useCallback, useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { serverEventReceived } from '../store/events';

async function catchUp(view) {
  while (view.outdatedAt && view.isInFront && !view.isLoading) {
    const { outdatedAt } = view;
    Object.assign(view, { outdatedAt: null, isLoading: true });
    const { startedTimeStamp } = await view.refetch();
    view.isLoading = false;
    // A reload joins any request that is under way, and that one may be older than the event.
    if (startedTimeStamp < outdatedAt) view.outdatedAt ??= Date.now();
  }
}

/** `isAbout(event)` says whether an event concerns the query. It must be false while it is skipped. */
export function useFreshWhileSeen(refetch, isAbout) {
  const dispatch = useDispatch();
  const view = useRef({});

  useEffect(() => void Object.assign(view.current, { refetch, isAbout }));

  // Kept out of state, which would redraw the whole screen each time that it is covered or shown.
  useFocusEffect(
    useCallback(() => {
      catchUp(Object.assign(view.current, { isInFront: true }));
      return () => void (view.current.isInFront = false);
    }, []),
  );

  useEffect(() => {
    const { current } = view;
    // The event's own time is used, so that one reload satisfies every user of the query.
    function effect({ payload: event, meta }) {
      if (current.isAbout(event)) catchUp(Object.assign(current, { outdatedAt: meta.receivedAt }));
    }
    return dispatch(addListener({ actionCreator: serverEventReceived, effect }));
  }, [dispatch]);
}
