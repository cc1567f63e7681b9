// The dealership's quote on a listing, its status, and who quoted what before.
import { PROBLEM_REASONS, REQUEST_OUTCOMES } from '@dealer-car-buying/rules/dealerRequests';
import { formatDollars, formatMoment } from '@dealer-car-buying/rules/formats';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../constants/theme';
import { joinFacts } from '../../utils/joinFacts';
import Button from '../controls/Button';
import Banner from '../feedback/Banner';
import Card from '../layout/Card';
import Figure from './Figure';
import StatusPill from './StatusPill';
import { compareWithAsking } from './wording';

const WORDING = {
  problem: ({ reason }) => ({
    asked: `Problem reported: ${PROBLEM_REASONS[reason]}`,
    waiting: 'The operator is looking into it.',
  }),
  withdrawal: ({ amount }) => ({
    asked: `Asked to withdraw ${formatDollars(amount)}`,
    waiting: 'The quote stands until the operator withdraws it.',
  }),
};

/** A reported problem or a request to withdraw a quote, and how the operator ended it. */
function RequestBanner({ request }) {
  const { kind, note, memberName, at, outcome, answer } = request;
  const { asked, waiting } = WORDING[kind](request);
  const ending = outcome ? [REQUEST_OUTCOMES[outcome], answer].filter(Boolean).join(': ') : waiting;
  const lines = [asked, note && `“${note}”`, joinFacts(memberName, formatMoment(at))];

  return (
    <Banner
      rounded
      tone={outcome ? 'info' : 'warning'}
      message={ending}
      detail={lines.filter(Boolean).join('\n')}
    />
  );
}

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
