// Sets buttons, fields or tiles side by side in equal shares, wrapping when a share gets too narrow.
import { Children } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

export default function Row({ minWidth = 120, style, children }) {
  const flexBasis = minWidth * PixelRatio.getFontScale();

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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  share: { flexGrow: 1, flexShrink: 1 },
});
