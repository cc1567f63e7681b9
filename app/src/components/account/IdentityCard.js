// The head of Settings: a red band with a rounded foot, and the member's card overlapping it.
import { ROLE_LABELS, roleOf } from '@dealer-car-buying/rules/roles';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS, SPACING, TEXT } from '../../constants/theme';
import Avatar from '../display/Avatar';
import Pill from '../display/Pill';
import Card from '../layout/Card';

/** On a phone the band runs on from the red header, so it reaches past the screen's padding. */
export default function IdentityCard({ me, wide }) {
  return (
    <View>
      <View style={[styles.band, wide ? styles.onDesk : styles.underHeader]} />
      <Card style={[styles.card, wide && styles.inset]}>
        <Avatar name={me.displayName} size={64} />
        <View style={styles.words}>
          <Text style={TEXT.heading}>{me.displayName}</Text>
          <Text style={TEXT.secondary}>{me.email}</Text>
          <Pill label={ROLE_LABELS[roleOf(me)]} tone="red" style={styles.role} />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { height: 80, backgroundColor: COLORS.brand },
  onDesk: { height: 104, borderRadius: RADIUS.sheet },
  underHeader: {
    marginTop: -SPACING.md,
    marginHorizontal: -SPACING.md,
    borderBottomLeftRadius: SPACING.xl,
    borderBottomRightRadius: SPACING.xl,
  },
  card: {
    marginTop: -64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 20,
    borderRadius: RADIUS.sheet,
  },
  inset: { marginHorizontal: SPACING.lg },
  words: { flex: 1, gap: 2 },
  role: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
