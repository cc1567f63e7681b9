// A panel at the foot of a phone's screen. On a wide screen it is a roomy dialog.
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT, RADIUS } from '../../constants/theme';
import Dialog from './Dialog';
import Overlay from './Overlay';

export default function Sheet(overlay) {
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();

  if (width >= LAYOUT.wideFrom) return <Dialog {...overlay} maxWidth={560} />;
  return (
    <Overlay
      {...overlay}
      scrimStyle={styles.scrim}
      panelStyle={[styles.panel, { paddingBottom: bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { justifyContent: 'flex-end' },
  panel: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
});
