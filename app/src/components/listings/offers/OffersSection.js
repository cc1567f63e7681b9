// Every offer on a published listing. While it is open, a mistyped one can be withdrawn.
import { allows } from '@dealer-car-buying/rules/lifecycle';
import Handshake from 'lucide-react-native/icons/handshake';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../../constants/theme';
import Button from '../../controls/Button';
import FormSection from '../../forms/FormSection';
import OfferLine, { rankOffers, Revisions } from './OfferLine';

export default function OffersSection({ listing, onAsk, onRecord }) {
  const { status, quotes, choice } = listing;
  const isActive = (quote) => quote.status === 'active';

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
            {isActive(quote) && allows(status, 'withdrawQuote') && (
              <Button
                compact
                variant="link"
                title="Withdraw"
                label={`Withdraw offer ${quote.offerNumber}`}
                guardKey={index}
                onPress={() => onAsk({ name: 'withdrawQuote', dealershipId: quote.dealershipId })}
                style={styles.withdraw}
              />
            )}
          </View>
        </View>
      ))}
      {!choice && allows(status, 'accept') && quotes.some(isActive) && (
        <Button icon={Handshake} title="Record acceptance" onPress={() => onRecord()} />
      )}
      {choice && allows(status, 'accept') && quotes.filter(isActive).length > 1 && (
        <Button compact variant="link" title="Record another offer" onPress={() => onRecord()} />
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
