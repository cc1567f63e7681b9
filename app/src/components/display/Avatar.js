// A person's initials in a circle.
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS } from '../../constants/theme';

const initialsOf = (name) =>
  (name.match(/(?:^|\s)\p{L}/gu) ?? [])
    .slice(0, 2)
    .map((initial) => initial.trim().toUpperCase())
    .join('');

export default function Avatar({ name, size = 36, onBrand = false }) {
  const backgroundColor = onBrand ? COLORS.card : COLORS.brandTint;

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.4 }]}>
        {initialsOf(name ?? '')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  initials: { fontWeight: '700', color: COLORS.brandPressed },
});
