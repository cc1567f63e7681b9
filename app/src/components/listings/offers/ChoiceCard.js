// The choice that the seller texted, in their own words, waiting for staff to record or dismiss it.
import { formatMoment } from '@dealer-car-buying/rules/formats';
import { StyleSheet, Text } from 'react-native';
import { BANNER_TONES, COLORS, RADIUS, TEXT } from '../../../constants/theme';
import Button from '../../controls/Button';
import Card from '../../layout/Card';
import { ButtonRow } from '../../layout/Row';
import { SellerWarnings } from '../ListingNotices';
import OfferLine from './OfferLine';

/** `canRecord` is false on the screen whose own button does the recording. */
export default function ChoiceCard({ listing: { choice, quotes }, canRecord = true, onAsk }) {
  const quote = quotes.find(({ offerNumber }) => offerNumber === choice.offerNumber);

  return (
    <Card
      title={`The seller chose offer ${choice.offerNumber}`}
      subtitle={`Texted ${formatMoment(choice.at)}`}
      style={styles.card}
    >
      {choice.text ? <Text style={styles.words}>“{choice.text}”</Text> : null}
      <SellerWarnings choice={choice} />
      {quote && <OfferLine quote={quote} />}
      <ButtonRow>
        {canRecord && (
          <Button title="Record acceptance" onPress={() => onAsk({ name: 'accept' })} />
        )}
        <Button
          compact={!canRecord}
          variant="secondary"
          title="Dismiss"
          label="Dismiss choice"
          onPress={() => onAsk({ name: 'dismissChoice' })}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, borderWidth: 1, borderColor: COLORS.success },
  words: {
    ...TEXT.body,
    padding: 12,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: BANNER_TONES.success.backgroundColor,
  },
});
