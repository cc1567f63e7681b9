// How much room a screen has: the layout that fits the window, and whether a keyboard is open.
import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { LAYOUT } from '../constants/theme';

/** A phone's layout, or a wide one with a sidebar or its narrow rail. */
export function useLayout() {
  const { width } = useWindowDimensions();
  const wide = width >= LAYOUT.wideFrom;
  const rail = wide && width <= LAYOUT.railUpTo;
  const sidebarWidth = rail ? LAYOUT.railWidth : LAYOUT.sidebarWidth;

  return { wide, rail, contentWidth: wide ? width - sidebarWidth : width };
}

/** Whether a phone's keyboard covers part of the screen. Never true in a browser. */
export function useKeyboardOpen() {
  const [open, setOpen] = useState(false);

  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  return open;
}
