// The product's mark: a car on a rounded square.
import Car from 'lucide-react-native/icons/car';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/theme';

export default function Logo({ size, onBrand = false }) {
  const [ink, backgroundColor] = onBrand
    ? [COLORS.brand, COLORS.card]
    : [COLORS.textOnBrand, COLORS.brand];

  return (
    <View
      aria-hidden
      style={[styles.mark, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      <Car size={size * 0.64} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
});
