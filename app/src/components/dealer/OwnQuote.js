// The dealership's quote on a listing, its status, and who quoted what before.
import { formatDollars, formatMoment } from '@dealer-car-buying/rules/formats';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../constants/theme';
import { joinFacts } from '../../utils/joinFacts';
import Button from '../controls/Button';
import Card from '../layout/Card';
import Figure from './Figure';
import RequestBanner from './RequestBanner';
import StatusPill from './StatusPill';
import { compareWithAsking } from './wording';

function Revision({ amount, kind, withdrawn, memberName, at }) {
  return (
    <View style={styles.revision}>
      <View style={styles.grow}>
        <Text
          style={TEXT.label}
        >{`${kind === 'raised' ? 'Raised' : 'Quoted'} by ${memberName}`}</Text>
        <Text style={TEXT.caption}>{joinFacts(formatMoment(at), withdrawn && 'Withdrawn')}</Text>
      </View>
      <Text style={[TEXT.value, withdrawn && styles.struck]}>{formatDollars(amount)}</Text>
    </View>
  );
}

export default function OwnQuote({ listing, offline, onAskToWithdraw, children }) {
  const { amount, status, withdrawalRequest, revisions = [] } = listing.myQuote;
  const requests = listing.requests ?? [withdrawalRequest, listing.deal?.problem].filter(Boolean);
  const canAsk = status === 'active' && (!withdrawalRequest || Boolean(withdrawalRequest.outcome));

  return (
    <Card>
      <View style={styles.head}>
        <View style={styles.grow}>
          <Figure
            label={listing.deal ? 'Your winning quote' : 'Your quote'}
            amount={amount}
            textStyle={[TEXT.headline, status === 'withdrawn' && styles.struck]}
          />
          <Text style={TEXT.secondary}>{compareWithAsking(amount, listing)}</Text>
        </View>
        <StatusPill listing={listing} />
      </View>
      {requests.map((request) => <RequestBanner key={request.id} request={request} />).reverse()}
      {children}
      {revisions.map((revision, position) => <Revision key={position} {...revision} />).reverse()}
      {canAsk && (
        <Button
          compact
          variant="quiet"
          title="Mistyped? Ask to withdraw"
          disabled={offline}
          onPress={onAskToWithdraw}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', gap: SPACING.sm },
  grow: { flex: 1 },
  struck: { color: COLORS.textSecondary, textDecorationLine: 'line-through' },
  revision: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
});
