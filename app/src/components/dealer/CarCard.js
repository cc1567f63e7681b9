// The card that every dealer's list is made of: the car, then that list's own figures.
import { carTitle, formatKilometres } from '@dealer-car-buying/rules/formats';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { PixelRatio, Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { COLORS, RADIUS, SHADOWS, SPACING, TEXT } from '../../constants/theme';
import { subjectOfListing } from '../../utils/failures';
import { joinFacts } from '../../utils/joinFacts';
import Photo from '../display/Photo';
import UnknownOutcomes from '../feedback/UnknownOutcomes';
import { describeBuild, describeDistance } from './wording';

// On a narrower phone, a distance would leave only three or four letters of the suburb.
const SUBURB_AND_DISTANCE_FROM = 375;

/** The dealership's latest note on a car, in one line of a card or a table. */
export function LatestNote({ note }) {
  return (
    <View style={styles.noteRow}>
      <StickyNote aria-hidden size={12} color={COLORS.accent} />
      <Text numberOfLines={1} style={styles.note}>
        {note}
      </Text>
    </View>
  );
}

/** The suburb gives way first, so that the state and the distance are never cut off. */
function Whereabouts({ listing }) {
  const { odometerKm, state } = listing;
  const distance = describeDistance(listing);
  const isNarrow = useWindowDimensions().width < SUBURB_AND_DISTANCE_FROM;
  const suburb = !(distance && isNarrow) && listing.suburb;

  return (
    <View style={[styles.line, PixelRatio.getFontScale() > 1 && styles.wrapped]}>
      <Text style={styles.fact}>{formatKilometres(odometerKm)}</Text>
      <Text numberOfLines={1} style={[styles.fact, styles.yields]}>
        {suburb ? `\u00A0· ${suburb}` : '\u00A0·'}
      </Text>
      <Text style={styles.fact}>{`\u00A0${joinFacts(state, distance)}`}</Text>
    </View>
  );
}

/**
 * A `tile` has its photo on top. `below` is a line across the whole card. Buttons cannot be inside
 * the card's own, so they go in `corner`, which lies over the figures' right end, or in `foot`.
 */
export default function CarCard({
  listing,
  tile,
  quiet = false,
  onOpen,
  below,
  corner,
  foot,
  children,
}) {
  const { unread, photos, note } = listing;

  return (
    <View style={styles.card}>
      <View style={styles.grow}>
        <Pressable
          role="button"
          onPress={() => onOpen(listing)}
          style={({ pressed }) => [styles.grow, pressed && styles.pressed]}
        >
          <View style={tile ? styles.grow : styles.beside}>
            <Photo url={photos[0]?.cardUrl} style={tile ? styles.cover : styles.thumbnail} />
            <View style={tile ? styles.factsBelow : styles.factsBeside}>
              <View style={styles.line}>
                {unread && <View role="img" aria-label="Unread" style={styles.dot} />}
                <Text numberOfLines={2} style={[styles.title, quiet && styles.quiet]}>
                  {carTitle(listing)}
                </Text>
              </View>
              {tile && (
                <Text numberOfLines={1} style={styles.fact}>
                  {describeBuild(listing)}
                </Text>
              )}
              <Whereabouts listing={listing} />
              {note ? <LatestNote note={note} /> : null}
              <View style={styles.figures}>{children}</View>
            </View>
          </View>
          {below ? <View style={styles.below}>{below}</View> : null}
        </Pressable>
        {corner ? <View style={styles.corner}>{corner}</View> : null}
      </View>
      {foot}
      <UnknownOutcomes subject={subjectOfListing(listing.id)} rounded={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...SHADOWS.card,
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.card,
  },
  grow: { flexGrow: 1 },
  beside: { flexDirection: 'row', gap: SPACING.sm, padding: 6, paddingRight: SPACING.sm },
  pressed: { backgroundColor: COLORS.page, opacity: 0.7 },
  thumbnail: { width: '32%', maxWidth: 132, height: 82, borderRadius: RADIUS.control },
  cover: { aspectRatio: 16 / 10 },
  factsBeside: { flex: 1, gap: 2 },
  factsBelow: { flexGrow: 1, gap: 3, padding: 12, paddingBottom: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center' },
  dot: {
    width: 8,
    height: 8,
    marginRight: 6,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.chosen,
  },
  title: { ...TEXT.button, flexShrink: 1, fontWeight: '700', lineHeight: 20 },
  quiet: { fontWeight: '400' },
  fact: { ...TEXT.caption, flexShrink: 0, color: COLORS.textOnMuted },
  yields: { flexShrink: 1 },
  wrapped: { flexWrap: 'wrap' },
  below: {
    marginHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: COLORS.muted,
  },
  figures: { flexGrow: 1, justifyContent: 'flex-end', gap: 2 },
  corner: { position: 'absolute', right: 0, bottom: 2, flexDirection: 'row' },
  noteRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  note: { ...TEXT.caption, flex: 1, color: COLORS.accent },
});
