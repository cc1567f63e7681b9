// A small panel in the middle of the screen.
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import Overlay from './Overlay';

export default function Dialog({ maxWidth = 400, ...overlay }) {
  return (
    <Overlay {...overlay} scrimStyle={styles.scrim} panelStyle={[styles.panel, { maxWidth }]} />
  );
}

const styles = StyleSheet.create({
  scrim: { justifyContent: 'center', padding: SPACING.md },
  panel: { borderRadius: RADIUS.tile },
});
