// How far a published listing went: who can see it, and how many opened it, passed and quoted.
import { formatCount, formatNumber } from '@dealer-car-buying/rules/formats';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS, SPACING, TEXT } from '../../constants/theme';

const FIGURES = { canSee: 'can see it', opened: 'opened', passed: 'passed', quoted: 'quoted' };

export default function Reach({ reach }) {
  const unreached = reach.routed - reach.canSee;

  return (
    <>
      <View role="list" aria-label="Dealerships reached" style={styles.figures}>
        {Object.entries(FIGURES).map(([name, label]) => (
          <View
            key={name}
            accessible
            role="listitem"
            aria-label={`${reach[name]} ${label}`}
            style={styles.figure}
          >
            <Text style={TEXT.title}>{formatNumber(reach[name])}</Text>
            <Text style={styles.label}>{label}</Text>
          </View>
        ))}
      </View>
      {unreached > 0 && (
        <Text style={TEXT.caption}>
          {`It also matches ${formatCount(unreached, 'dealership')} where nobody has signed in, or that no longer trade${unreached === 1 ? 's' : ''}.`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: COLORS.muted,
  },
  figure: { flex: 1, alignItems: 'center' },
  label: { ...TEXT.caption, color: COLORS.textOnMuted },
});
