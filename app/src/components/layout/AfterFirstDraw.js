// Holds back what can wait, so that the rest of a screen is on view a moment sooner.
import { useDeferredValue } from 'react';

export default function AfterFirstDraw({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
