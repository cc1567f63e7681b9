// Takes a first quote or a raise, then returns to the listing.
import { carTitle, formatDollars, formatKilometres } from '@dealer-car-buying/rules/formats';
import { AMOUNT, isWithin } from '@dealer-car-buying/rules/limits';
import { QUICK_RAISES, standingAmount } from '@dealer-car-buying/rules/quotes';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, Text, View } from 'react-native';
import Button from '../../components/controls/Button';
import AmountField from '../../components/dealer/AmountField';
import { ConditionTiles } from '../../components/dealer/Condition';
import Figure from '../../components/dealer/Figure';
import ListingNotLoaded from '../../components/dealer/ListingNotLoaded';
import OutcomeBanner from '../../components/dealer/OutcomeBanner';
import PhotoCarousel from '../../components/dealer/PhotoCarousel';
import TwoColumns from '../../components/dealer/TwoColumns';
import { compareWithAsking, describeRivals } from '../../components/dealer/wording';
import Photo from '../../components/display/Photo';
import Banner from '../../components/feedback/Banner';
import ConfirmDialog from '../../components/feedback/ConfirmDialog';
import FailureBanner from '../../components/feedback/FailureBanner';
import UnknownOutcomes from '../../components/feedback/UnknownOutcomes';
import Card from '../../components/layout/Card';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import { LAYOUT, RADIUS, SPACING, TEXT } from '../../constants/theme';
import { useListing } from '../../hooks/dealer/useListing';
import { useQuoteForm } from '../../hooks/dealer/useQuoteForm';
import { useQuotingOpen } from '../../hooks/useCountdown';
import { useLayout } from '../../hooks/useLayout';
import { FOOTER_CLEARS_KEYBOARD } from '../../services/keyboard';
import { subjectOfListing } from '../../utils/failures';
import { joinFacts } from '../../utils/joinFacts';

const OFFLINE = (
  <Banner icon={WifiOff} message="Offline" detail="You can submit once you are back online." />
);

/** The car, its figures and its condition, small enough to stay in view above the keypad. */
function QuoteContext({ listing }) {
  const current = standingAmount(listing.myQuote);

  return (
    <Card style={styles.card}>
      <View style={styles.car}>
        <Photo url={listing.photos[0]?.cardUrl} style={styles.photo} />
        <View style={styles.words}>
          <Text numberOfLines={1} style={TEXT.button}>
            {carTitle(listing)}
          </Text>
          <View style={styles.figures}>
            <Figure label="Asking price" amount={listing.askingPrice} />
            {current !== null && <Figure label="Current quote" amount={current} />}
          </View>
        </View>
      </View>
      <ConditionTiles listing={listing} />
    </Card>
  );
}

function describeOutlier(amount, listing) {
  const current = standingAmount(listing.myQuote);
  const yours = current ? `, and your current quote is ${formatDollars(current)}` : '';
  return `The asking price is ${formatDollars(listing.askingPrice)}${yours}. Once you quote ${formatDollars(amount)}, it cannot be lowered.`;
}

/** The whole of Quote entry, for a listing that has loaded. */
function QuoteForm({ listing, offline, onSaved }) {
  const { wide, contentWidth } = useLayout();
  const twoColumns = contentWidth >= LAYOUT.twoColumnsFrom;
  const isOpen = useQuotingOpen(listing);
  const { amount, field, failure, busy, submit, raiseBy, quoteLimit, confirmation } = useQuoteForm(
    listing,
    onSaved,
  );
  const isRaise = standingAmount(listing.myQuote) !== null;
  const inFooter = FOOTER_CLEARS_KEYBOARD && !wide;
  const canSubmit = isOpen && !offline;

  const actions = (
    <>
      <UnknownOutcomes subject={subjectOfListing(listing.id)} except={failure} />
      <FailureBanner error={failure} onRetry={submit} />
      <Button
        title={isRaise ? 'Submit raise' : 'Submit quote'}
        busy={busy}
        guardKey={String(standingAmount(listing.myQuote))}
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
        {...confirmation}
        title={`Quote ${formatDollars(amount)}?`}
        message={describeOutlier(amount, listing)}
        confirmTitle="Yes, quote it"
        cancelTitle="Change it"
      />
    </Screen>
  );
}

export default function QuoteEntryScreen({ route, navigation }) {
  const { id } = route.params;
  const { listing, offline, error, retry } = useListing(id);

  if (!listing) return <ListingNotLoaded error={error} onRetry={retry} />;
  return (
    <QuoteForm
      key={id}
      listing={listing}
      offline={offline}
      onSaved={() => navigation.popTo('ListingDetail', { id }, { merge: true })}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  raises: { gap: SPACING.sm },
  card: { padding: 10 },
  car: { flexDirection: 'row', gap: 12 },
  photo: { width: 88, minHeight: 62, maxHeight: 72, borderRadius: RADIUS.control },
  words: { flex: 1, gap: SPACING.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
});
