// The stretch of the header that has no control in it, and so may lie under a toast.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { SPACING } from '../constants/theme';
import { createSubscribers } from '../services/push/subscribers';

const WHOLE_WIDTH = { left: SPACING.sm, right: SPACING.sm };
const watchers = createSubscribers();
let room = WHOLE_WIDTH;

function setRoom(next) {
  room = next;
  watchers.tell();
}

/** `left` and `right` are how far the controls of the header in front reach from each edge. */
export function useOfferToastRoom(left, right) {
  useFocusEffect(
    useCallback(() => {
      const own = { left, right };
      setRoom(own);
      return () => room === own && setRoom(WHOLE_WIDTH);
    }, [left, right]),
  );
}

export const useToastRoom = () => useSyncExternalStore(watchers.add, () => room);
