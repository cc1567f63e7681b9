// Write-off, finance and stolen: as flags on a card, or all three with their sources.
import { conditionFlags, conditionOf } from '@dealer-car-buying/rules/condition';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, Text, View } from 'react-native';
import { BANNER_TONES, COLORS, RADIUS, SPACING, TEXT, TONES } from '../../constants/theme';

const LEVELS = {
  warning: { icon: TriangleAlert, ...TONES.red },
  clear: { icon: ShieldCheck, ...BANNER_TONES.success },
  unknown: { icon: CircleHelp, color: COLORS.textOnMuted, backgroundColor: COLORS.muted },
};

/** Only a warning is filled, so that it stands out in a long list. */
export function ConditionFlags({ listing, onlyWarnings = false }) {
  const flags = conditionFlags(listing);
  if (onlyWarnings && flags[0].level !== 'warning') return null;

  return (
    <View style={styles.flags}>
      {flags.map(({ text, level }) => {
        const { color, backgroundColor } = LEVELS[level];
        const filled = level === 'warning' && [styles.filled, { backgroundColor }];
        return (
          <Text key={text} style={[TEXT.caption, { color }, filled]}>
            {text}
          </Text>
        );
      })}
    </View>
  );
}

export function ConditionTiles({ listing }) {
  return (
    <View style={styles.tiles}>
      {conditionOf(listing).map(({ key, label, text, level }) => {
        const { icon: Icon, color, backgroundColor } = LEVELS[level];
        return (
          <View key={key} accessible style={[styles.tile, { backgroundColor }]}>
            <View style={styles.head}>
              <Icon aria-hidden size={14} color={color} />
              <Text style={[TEXT.pill, { color }]}>{label}</Text>
            </View>
            <Text style={[TEXT.caption, { color }]}>{text.replace(' · ', '\n')}</Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  flags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs, rowGap: 2 },
  filled: { fontWeight: '600', paddingHorizontal: 5, overflow: 'hidden', borderRadius: 4 },
  tiles: { flexDirection: 'row', gap: 6 },
  tile: { flex: 1, gap: 2, padding: SPACING.sm, borderRadius: RADIUS.control },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
});
