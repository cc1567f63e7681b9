// A row of Needs attention: the car, which opens its listing, and what it needs.
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { SPACING, STATES, TEXT } from '../../../constants/theme';
import { subjectOfListing } from '../../../utils/failures';
import { joinFacts } from '../../../utils/joinFacts';
import UnknownOutcomes from '../../feedback/UnknownOutcomes';
import Card from '../../layout/Card';
import AttentionNeeds from '../AttentionNeeds';
import ListingHeading from '../ListingHeading';
import { offersOf, sellerPhoneOf } from './listingLines';

export default function AttentionCard({ listing, isRoomy, onOpen, onRemedy }) {
  const facts = joinFacts(listing.seller?.name, sellerPhoneOf(listing), offersOf(listing));

  return (
    <Card style={isRoomy && styles.row}>
      <Pressable
        role="button"
        onPress={onOpen}
        style={({ pressed }) => [
          styles.car,
          isRoomy && styles.carBeside,
          pressed && STATES.pressed,
        ]}
      >
        <ListingHeading listing={{ ...listing, attention: null }} />
        {facts ? <Text style={TEXT.secondary}>{facts}</Text> : null}
      </Pressable>
      <View style={[styles.needs, isRoomy && styles.needsBeside]}>
        <UnknownOutcomes subject={subjectOfListing(listing.id)} />
        <AttentionNeeds listing={listing} onRemedy={onRemedy} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.lg },
  car: { gap: SPACING.sm },
  carBeside: { flex: 2 },
  needs: { gap: SPACING.md },
  needsBeside: { flex: 3 },
});
