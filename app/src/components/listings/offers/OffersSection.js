// Every offer on a published listing. While it is open, a mistyped one can be withdrawn.
import { allows } from '@dealer-car-buying/rules/lifecycle';
import Handshake from 'lucide-react-native/icons/handshake';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../../constants/theme';
import Button from '../../controls/Button';
import ConfirmAction from '../../feedback/ConfirmAction';
import FormSection from '../../forms/FormSection';
import OfferLine, { rankOffers } from './OfferLine';
import Revisions from './Revisions';

export default function OffersSection({ listing, act, onRecord }) {
  const { status, quotes, choice } = listing;
  const [withdrawing, setWithdrawing] = useState(null);
  const isStanding = (quote) => quote.status === 'active';

  return (
    <FormSection title="Offers" style={styles.section}>
      {!quotes.length && (
        <Text style={TEXT.secondary}>
          {status === 'open'
            ? 'No quotes yet. They appear here as they arrive.'
            : 'No dealership quoted.'}
        </Text>
      )}
      {rankOffers(quotes).map((quote, index) => (
        <View key={quote.id} style={[styles.offer, index > 0 && styles.divided]}>
          <OfferLine quote={quote} isChosen={choice?.offerNumber === quote.offerNumber} />
          <View style={styles.foot}>
            <Revisions revisions={quote.revisions} />
            {isStanding(quote) && allows(status, 'withdrawQuote') && (
              <Button
                compact
                variant="link"
                title="Withdraw"
                label={`Withdraw offer ${quote.offerNumber}`}
                onPress={() => setWithdrawing(quote)}
                style={styles.withdraw}
              />
            )}
          </View>
        </View>
      ))}
      {!choice && allows(status, 'accept') && quotes.some(isStanding) && (
        <Button icon={Handshake} title="Record acceptance" onPress={() => onRecord()} />
      )}
      {withdrawing && (
        <ConfirmAction
          title="Withdraw this quote?"
          message="It leaves the seller’s menu. The dealership is told and may quote afresh."
          reason="required"
          confirmTitle="Withdraw"
          doneMessage="Quote withdrawn"
          action={(body) => act('withdraw', { quoteId: withdrawing.id, ...body })}
          onClose={() => setWithdrawing(null)}
        >
          <OfferLine quote={withdrawing} />
        </ConfirmAction>
      )}
    </FormSection>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12 },
  offer: { gap: SPACING.xs },
  divided: { paddingTop: 12, borderTopWidth: 1, borderTopColor: COLORS.border },
  foot: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  withdraw: { marginVertical: -12, marginRight: -12, alignSelf: 'flex-end' },
});
