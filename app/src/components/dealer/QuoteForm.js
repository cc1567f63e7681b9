// The whole of Quote entry, for a listing that has loaded.
import { formatDollars, formatKilometres } from '@dealer-car-buying/rules/formats';
import { AMOUNT, isWithin } from '@dealer-car-buying/rules/limits';
import { QUICK_RAISES, standingAmount } from '@dealer-car-buying/rules/quotes';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, Text } from 'react-native';
import { LAYOUT, SPACING, TEXT } from '../../constants/theme';
import { useQuotingOpen } from '../../hooks/dealer/useCountdown';
import { useQuoteForm } from '../../hooks/dealer/useQuoteForm';
import { useLayout } from '../../hooks/useLayout';
import { FOOTER_CLEARS_KEYBOARD } from '../../services/keyboard';
import { joinFacts } from '../../utils/joinFacts';
import Button from '../controls/Button';
import Banner from '../feedback/Banner';
import ConfirmDialog from '../feedback/ConfirmDialog';
import FailureBanner from '../feedback/FailureBanner';
import UnknownOutcomes from '../feedback/UnknownOutcomes';
import Row from '../layout/Row';
import Screen from '../layout/Screen';
import AmountField from './AmountField';
import OutcomeBanner from './OutcomeBanner';
import PhotoCarousel from './PhotoCarousel';
import QuoteContext from './QuoteContext';
import TwoColumns from './TwoColumns';
import { compareWithAsking, describeRivals, subjectOf } from './wording';

const OFFLINE = (
  <Banner icon={WifiOff} message="Offline" detail="You can submit once you are back online." />
);

function describeDoubt(amount, listing) {
  const standing = standingAmount(listing.myQuote);
  const yours = standing ? `, and your current quote is ${formatDollars(standing)}` : '';
  return `The asking price is ${formatDollars(listing.askingPrice)}${yours}. Once you quote ${formatDollars(amount)}, it cannot be lowered.`;
}

export default function QuoteForm({ listing, offline, onSaved }) {
  const { wide, contentWidth } = useLayout();
  const twoColumns = contentWidth >= LAYOUT.twoColumnsFrom;
  const isOpen = useQuotingOpen(listing);
  const { amount, field, failure, busy, submit, raiseBy, quoteLimit, secondAsk } = useQuoteForm(
    listing,
    onSaved,
  );
  const isRaise = standingAmount(listing.myQuote) !== null;
  const inFooter = FOOTER_CLEARS_KEYBOARD && !wide;
  const canSubmit = isOpen && !offline;

  const actions = (
    <>
      <UnknownOutcomes subject={subjectOf(listing)} except={failure} />
      <FailureBanner error={failure} onRetry={submit} />
      <Button
        title={isRaise ? 'Submit raise' : 'Submit quote'}
        busy={busy}
        meaning={String(standingAmount(listing.myQuote))}
        disabled={!canSubmit}
        onPress={submit}
      />
    </>
  );

  const form = (
    <>
      <QuoteContext listing={listing} />
      <AmountField
        {...field}
        autoFocus
        label="Your quote"
        hint={isWithin(amount, AMOUNT) ? compareWithAsking(amount, listing) : 'Whole dollars, AUD'}
        onChange={(typed) => busy || field.onChange(typed)}
        blurOnSubmit={false}
        onSubmitEditing={() => canSubmit && submit()}
      />
      {isRaise && (
        <Row minWidth={80} style={styles.raises}>
          {QUICK_RAISES.map((step) => (
            <Button
              key={step}
              compact
              variant="secondary"
              title={`+${formatDollars(step)}`}
              disabled={!isOpen || busy}
              onPress={() => raiseBy(step)}
            />
          ))}
        </Row>
      )}
      {!inFooter && actions}
      <Text style={TEXT.caption}>
        Other dealers never see your amount. You can raise it until the seller decides, but never
        lower it.
        {quoteLimit ? ` Your limit is ${formatDollars(quoteLimit)} a car.` : ''}
      </Text>
    </>
  );

  return (
    <Screen
      title={isRaise ? 'Raise quote' : 'Quote'}
      subtitle={joinFacts(formatKilometres(listing.odometerKm), describeRivals(listing))}
      banner={isOpen ? offline && OFFLINE : <OutcomeBanner listing={listing} />}
      footer={inFooter && actions}
      width={twoColumns ? 'page' : 'form'}
      contentStyle={styles.content}
    >
      {twoColumns ? (
        <TwoColumns wider={<PhotoCarousel listing={listing} roomy />}>{form}</TwoColumns>
      ) : (
        form
      )}
      <ConfirmDialog
        {...secondAsk}
        title={`Quote ${formatDollars(amount)}?`}
        message={describeDoubt(amount, listing)}
        confirmTitle="Yes, quote it"
        cancelTitle="Change it"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  raises: { gap: SPACING.sm },
});
