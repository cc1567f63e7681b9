// The choice that the seller texted, in their own words, waiting for staff to record or dismiss it.
import { formatMoment } from '@dealer-car-buying/rules/formats';
import { useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { BANNER_TONES, COLORS, RADIUS, TEXT } from '../../../constants/theme';
import Button from '../../controls/Button';
import ConfirmAction from '../../feedback/ConfirmAction';
import Card from '../../layout/Card';
import ButtonRow from '../ButtonRow';
import LaterTextWarning from './LaterTextWarning';
import OfferLine from './OfferLine';

/** `onRecord` is left out on the screen that does the recording. */
export default function ChoiceCard({ listing: { choice, quotes }, act, onRecord }) {
  const [isDismissing, setIsDismissing] = useState(false);
  const quote = quotes.find(({ offerNumber }) => offerNumber === choice.offerNumber);

  return (
    <Card
      title={`The seller chose offer ${choice.offerNumber}`}
      subtitle={`Texted ${formatMoment(choice.at)}`}
      style={styles.card}
    >
      {choice.text ? <Text style={styles.words}>“{choice.text}”</Text> : null}
      <LaterTextWarning choice={choice} />
      {quote && <OfferLine quote={quote} />}
      <ButtonRow>
        {onRecord && (
          <Button title="Record acceptance" onPress={() => onRecord(choice.offerNumber)} />
        )}
        <Button
          compact={!onRecord}
          variant="secondary"
          title="Dismiss"
          label="Dismiss choice"
          onPress={() => setIsDismissing(true)}
        />
      </ButtonRow>
      {isDismissing && (
        <ConfirmAction
          title="Dismiss this choice?"
          message="No deal is made. If quoting has already closed, the listing expires."
          confirmTitle="Dismiss it"
          doneMessage="Choice dismissed"
          action={() => act('dismiss-choice')}
          onClose={() => setIsDismissing(false)}
        />
      )}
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
