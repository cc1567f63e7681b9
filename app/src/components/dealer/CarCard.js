// The card that every dealer's list is made of: the car above, and that list's own figures below.
import { carTitle, formatKilometres } from '@dealer-car-buying/rules/formats';
import Gauge from 'lucide-react-native/icons/gauge';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS, SHADOWS, SPACING, TEXT } from '../../constants/theme';
import { joinFacts } from '../../utils/joinFacts';
import IconRow from '../display/IconRow';
import Photo from '../display/Photo';
import { describeBuild, describePlace } from './wording';

/** A `tile` has its photo on top. Buttons go in `actions`, as they cannot be inside the card's own. */
export default function CarCard({ listing, tile, quiet = false, onOpen, actions, children }) {
  const { unread, photos, odometerKm, variant, bodyType, transmission } = listing;

  return (
    <View style={styles.card}>
      <Pressable
        role="button"
        onPress={() => onOpen(listing)}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        <View style={tile ? styles.grow : styles.beside}>
          <Photo url={photos[0]?.cardUrl} style={tile ? styles.cover : styles.thumbnail} />
          <View style={[styles.facts, tile ? styles.factsBelow : styles.factsBeside]}>
            <Text numberOfLines={2} style={[styles.title, quiet && styles.quiet]}>
              {carTitle(listing)}
            </Text>
            <Text numberOfLines={1} style={TEXT.secondary}>
              {tile ? describeBuild(listing) : joinFacts(variant ?? bodyType, transmission)}
            </Text>
            <View style={styles.icons}>
              <IconRow icon={Gauge} style={styles.icon}>
                {formatKilometres(odometerKm)}
              </IconRow>
              <IconRow icon={MapPin} style={styles.icon}>
                {describePlace(listing)}
              </IconRow>
            </View>
          </View>
          {unread && <Text style={[styles.unread, tile && styles.unreadOnCover]}>Unread</Text>}
        </View>
        <View style={styles.foot}>{children}</View>
      </Pressable>
      {actions}
    </View>
  );
}

const INSET = 12;

const styles = StyleSheet.create({
  card: { ...SHADOWS.card, flexGrow: 1, borderRadius: RADIUS.card, backgroundColor: COLORS.card },
  target: { flexGrow: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  pressed: { backgroundColor: COLORS.page, opacity: 0.7 },
  grow: { flexGrow: 1 },
  beside: { flexDirection: 'row', gap: INSET, padding: INSET },
  thumbnail: {
    width: '38%',
    maxWidth: 160,
    minHeight: 92,
    maxHeight: 120,
    borderRadius: RADIUS.control,
  },
  cover: { aspectRatio: 16 / 9 },
  facts: { gap: 2 },
  factsBeside: { flex: 1 },
  factsBelow: { padding: INSET },
  title: { ...TEXT.title, lineHeight: 22 },
  quiet: { fontWeight: '400' },
  icons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: INSET, rowGap: 2 },
  icon: { gap: 6, flexShrink: 1 },
  unread: {
    ...TEXT.pill,
    position: 'absolute',
    top: INSET + SPACING.xs,
    left: INSET + SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    overflow: 'hidden',
    color: COLORS.textOnBrand,
    borderRadius: 6,
    backgroundColor: COLORS.brand,
  },
  unreadOnCover: { top: INSET, left: INSET },
  foot: {
    gap: SPACING.xs,
    marginHorizontal: INSET,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
});
