// Which layout fits the window: a phone's, or a wide one with a sidebar or its narrow rail.
import { useWindowDimensions } from 'react-native';
import { LAYOUT } from '../constants/theme';

export function useLayout() {
  const { width } = useWindowDimensions();
  const wide = width >= LAYOUT.wideFrom;
  const rail = wide && width <= LAYOUT.railUpTo;
  const sidebarWidth = rail ? LAYOUT.railWidth : LAYOUT.sidebarWidth;

  return { wide, rail, contentWidth: wide ? width - sidebarWidth : width };
}
