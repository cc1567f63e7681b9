// Floats over a list to say that cars have arrived out of sight.
import { formatCount } from '@dealer-car-buying/rules/formats';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import Button from '../controls/Button';

export default function ArrivalsPill({ count, onPress }) {
  return (
    <View aria-live="polite" style={styles.float}>
      {count > 0 && (
        <Button
          compact
          icon={Sparkles}
          title={formatCount(count, 'new car')}
          meaning=""
          onPress={onPress}
          style={styles.pill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  float: { position: 'absolute', bottom: SPACING.md, alignSelf: 'center' },
  pill: {
    ...SHADOWS.raised,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.chosen,
  },
});
