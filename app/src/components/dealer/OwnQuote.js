// The dealership's quote on a listing, where it stands, and who quoted what before.
import { formatDollars, formatMoment } from '@dealer-car-buying/rules/formats';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../constants/theme';
import Card from '../layout/Card';
import Figure from './Figure';
import StandingPill from './StandingPill';
import { compareWithAsking } from './wording';

function Revision({ revision: { amount, memberName, at }, previous }) {
  // A lower amount can only be a fresh quote after one was withdrawn.
  const isRaise = previous && previous.amount < amount;

  return (
    <View style={styles.revision}>
      <View style={styles.grow}>
        <Text style={TEXT.label}>{`${isRaise ? 'Raised' : 'Quoted'} by ${memberName}`}</Text>
        <Text style={TEXT.caption}>{formatMoment(at)}</Text>
      </View>
      <Text style={TEXT.value}>{formatDollars(amount)}</Text>
    </View>
  );
}

export default function OwnQuote({ listing, children }) {
  const { amount, revisions = [] } = listing.myQuote;
  const history = revisions.map((revision, position) => (
    <Revision key={position} revision={revision} previous={revisions[position - 1]} />
  ));

  return (
    <Card>
      <View style={styles.head}>
        <View style={styles.grow}>
          <Figure
            label={listing.deal ? 'Your winning quote' : 'Your quote'}
            amount={amount}
            textStyle={TEXT.headline}
          />
          <Text style={TEXT.secondary}>{compareWithAsking(amount, listing)}</Text>
        </View>
        <StandingPill listing={listing} />
      </View>
      {children}
      {history.reverse()}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', gap: SPACING.sm },
  grow: { flex: 1 },
  revision: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
});
