// The other listings of the same car: those with its VIN, and the ones linked by relisting.
import { formatDate, formatDollars } from '@dealer-car-buying/rules/formats';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { COLORS, LAYOUT, SPACING, STATES, TEXT } from '../../../constants/theme';
import { joinFacts } from '../../../utils/joinFacts';
import FormSection from '../../forms/FormSection';
import ListingStatus from '../ListingStatus';

export default function OtherListings({ listing, onOpenListing }) {
  const { earlierListings, relistedFromId, relistedAsId } = listing;
  const links = { [relistedFromId]: 'Relisted from', [relistedAsId]: 'Relisted as' };
  const unlisted = [relistedFromId, relistedAsId].filter(
    (id) => id && !earlierListings.some((other) => other.id === id),
  );
  const others = [...earlierListings, ...unlisted.map((id) => ({ id }))];
  if (!others.length) return null;

  return (
    <FormSection title="Other listings of this car" style={styles.section}>
      {others.map(({ id, status, createdAt, askingPrice }) => (
        <Pressable
          key={id}
          role="link"
          onPress={() => onOpenListing(id)}
          style={({ pressed }) => [styles.row, pressed && STATES.pressed]}
        >
          <View style={styles.words}>
            <Text style={TEXT.label}>{links[id] ?? 'Same VIN'}</Text>
            <Text style={TEXT.secondary}>
              {joinFacts(
                createdAt && formatDate(createdAt),
                askingPrice && formatDollars(askingPrice),
              ) || 'A linked listing'}
            </Text>
          </View>
          {status && <ListingStatus listing={{ status }} />}
          <ChevronRight aria-hidden size={18} color={COLORS.textSecondary} />
        </Pressable>
      ))}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  row: {
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  words: { flex: 1 },
});
