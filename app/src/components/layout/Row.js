// Sets buttons, fields or tiles side by side in equal shares, wrapping when a share gets too narrow.
import { Children } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

export default function Row({ minWidth = 120, style, children }) {
  const flexBasis = minWidth ? minWidth * PixelRatio.getFontScale() : 'auto';

  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.share, { flexBasis }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** Buttons at their own widths, which fill the row and wrap only when they must. */
export function ButtonRow({ children }) {
  return (
    <Row minWidth={null} style={styles.close}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  close: { gap: SPACING.sm },
  share: { flexGrow: 1, flexShrink: 1 },
});
