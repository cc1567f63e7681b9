// Floats over a scrolled list to say that cars have arrived above.
import { formatCount } from '@dealer-car-buying/rules/formats';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../../constants/theme';
import Button from '../controls/Button';

export default function ArrivalsPill({ count, onPress }) {
  return (
    <View aria-live="polite" style={styles.float}>
      {count > 0 && (
        <Button
          compact
          icon={ArrowUp}
          title={formatCount(count, 'new car')}
          onPress={onPress}
          style={styles.pill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  float: { position: 'absolute', top: SPACING.sm, alignSelf: 'center' },
  pill: { ...SHADOWS.raised, paddingHorizontal: SPACING.md, borderRadius: RADIUS.round },
});
