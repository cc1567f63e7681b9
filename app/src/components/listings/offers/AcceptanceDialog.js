// The last look before the seller's phone is released: which dealership, and for how much.
import { carTitle, formatDollars } from '@dealer-car-buying/rules/formats';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS, TEXT } from '../../../constants/theme';
import Banner from '../../feedback/Banner';
import ConfirmDialog from '../../feedback/ConfirmDialog';
import FailureBanner from '../../feedback/FailureBanner';
import LaterTextWarning from './LaterTextWarning';
import OfferLine from './OfferLine';

export default function AcceptanceDialog({ listing, quote, error, ...dialog }) {
  const { choice, seller } = listing;
  const isByText = choice?.offerNumber === quote.offerNumber;

  return (
    <ConfirmDialog
      visible
      title={`Accept ${formatDollars(quote.amount)} from ${quote.dealershipName}?`}
      confirmTitle="Confirm"
      {...dialog}
    >
      {/* First, since on a small phone the dialog's foot scrolls out of sight. */}
      <FailureBanner error={error} />
      {!isByText && (
        <Banner
          rounded
          message="No text from the seller chose this offer"
          detail={`${choice ? `They texted offer ${choice.offerNumber}. ` : ''}Go on only if they told you another way. The timeline will say so.`}
        />
      )}
      <LaterTextWarning choice={choice} />
      <View style={styles.offer}>
        <OfferLine quote={quote} />
      </View>
      <Text style={TEXT.body}>
        This dealership wins the {carTitle(listing)} and gets {seller?.name ?? 'the seller'}’s name
        and phone. Every other offer ends.
      </Text>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  offer: { padding: 12, borderRadius: RADIUS.control, backgroundColor: COLORS.muted },
});
