// One car in full, with the way to quote on it or to reach its seller.
import { carTitle } from '@dealer-car-buying/rules/formats';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConditionFacts, VehicleFacts } from '../../components/dealer/CarFacts';
import DealDetails from '../../components/dealer/DealDetails';
import DetailActions from '../../components/dealer/DetailActions';
import ListingNotLoaded from '../../components/dealer/ListingNotLoaded';
import ListingSheet from '../../components/dealer/ListingSheet';
import ListingSummary from '../../components/dealer/ListingSummary';
import OutcomeBanner from '../../components/dealer/OutcomeBanner';
import OwnQuote from '../../components/dealer/OwnQuote';
import PhotoCarousel from '../../components/dealer/PhotoCarousel';
import StarButton from '../../components/dealer/StarButton';
import TeamNotes from '../../components/dealer/TeamNotes';
import TwoColumns from '../../components/dealer/TwoColumns';
import FailureBanner from '../../components/feedback/FailureBanner';
import OfflineBanner from '../../components/feedback/OfflineBanner';
import UnknownOutcomes from '../../components/feedback/UnknownOutcomes';
import AfterFirstDraw from '../../components/layout/AfterFirstDraw';
import Screen from '../../components/layout/Screen';
import { LAYOUT, SPACING } from '../../constants/theme';
import { useCarChanges } from '../../hooks/dealer/useCarChanges';
import { useListing } from '../../hooks/dealer/useListing';
import { useNextCar } from '../../hooks/dealer/useNextCar';
import { useQuotingOpen } from '../../hooks/useCountdown';
import { useLayout } from '../../hooks/useLayout';
import { subjectOfListing } from '../../utils/failures';

/** A listing that has loaded: one column on a phone, two on a desk. */
function ListingDetail({ listing, offline, error, onRetry, ...handlers }) {
  const twoColumns = useLayout().contentWidth >= LAYOUT.twoColumnsFrom;
  const isOpen = useQuotingOpen(listing);
  // The name of the form that is open over the listing.
  const [sheet, setSheet] = useState(null);

  const star = isOpen && (
    <StarButton listing={listing} label={listing.starred ? 'Unstar' : 'Star'} offline={offline} />
  );
  const actions = !listing.deal && (
    <View style={styles.actions}>
      <AfterFirstDraw>
        <DetailActions listing={listing} isOpen={isOpen} offline={offline} {...handlers} />
      </AfterFirstDraw>
    </View>
  );
  const photos = <PhotoCarousel listing={listing} roomy={twoColumns} />;
  const ownQuote = listing.myQuote && (
    <OwnQuote listing={listing} offline={offline} onAskToWithdraw={() => setSheet('askToWithdraw')}>
      {listing.deal && <DealDetails listing={listing} offline={offline} onSheet={setSheet} />}
    </OwnQuote>
  );
  const ownQuoteLeads = !twoColumns || Boolean(listing.deal);
  const pricing = (
    <>
      {!offline && <FailureBanner error={error} onRetry={onRetry} />}
      {ownQuoteLeads && ownQuote}
      <ListingSummary listing={listing} isOpen={isOpen} aside={star}>
        {twoColumns && actions}
      </ListingSummary>
      {!ownQuoteLeads && ownQuote}
    </>
  );
  const condition = (
    <AfterFirstDraw>
      <ConditionFacts listing={listing} />
      <TeamNotes listing={listing} offline={offline} onAdd={() => setSheet('addNote')} />
    </AfterFirstDraw>
  );
  const vehicle = (
    <AfterFirstDraw>
      <VehicleFacts listing={listing} />
    </AfterFirstDraw>
  );

  const banner = (
    <>
      {offline && <OfflineBanner detail={isOpen && 'You can quote once you are back online.'} />}
      {!isOpen && <OutcomeBanner listing={listing} />}
      {!sheet && <UnknownOutcomes subject={subjectOfListing(listing.id)} rounded={false} />}
    </>
  );

  return (
    <Screen
      title={carTitle(listing)}
      width={twoColumns ? 'page' : 'form'}
      banner={banner}
      footer={!twoColumns && actions}
      contentStyle={!twoColumns && styles.edgeToEdge}
    >
      {twoColumns ? (
        <TwoColumns
          wider={
            <>
              {photos}
              {condition}
            </>
          }
        >
          {pricing}
          {vehicle}
        </TwoColumns>
      ) : (
        <>
          {photos}
          <View style={styles.cards}>
            {pricing}
            {condition}
            {vehicle}
          </View>
        </>
      )}
      {sheet && <ListingSheet name={sheet} listing={listing} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

function OneListing({ id, from, followsAnother, navigation }) {
  const { listing, offline, error, retry } = useListing(id);
  const nextId = useNextCar(id, from === 'shortlist');
  const { togglePass } = useCarChanges();
  const showNext = nextId && (() => navigation.setParams({ id: nextId }));

  function passAndShowNext() {
    togglePass(listing);
    if (listing.passed) return;
    if (showNext) showNext();
    else navigation.goBack();
  }

  if (!listing) return <ListingNotLoaded error={error} onRetry={retry} />;
  return (
    <ListingDetail
      listing={listing}
      offline={offline}
      error={error}
      onRetry={retry}
      onQuote={() => navigation.navigate('QuoteEntry', { id })}
      followsAnother={followsAnother}
      onTogglePass={passAndShowNext}
      onNext={showNext}
    />
  );
}

export default function ListingDetailScreen({ route: { params }, navigation }) {
  const [firstId] = useState(params.id);
  const shown = { ...params, followsAnother: params.id !== firstId };
  return <OneListing key={params.id} {...shown} navigation={navigation} />;
}

const styles = StyleSheet.create({
  edgeToEdge: { padding: 0, gap: 0 },
  actions: { minHeight: LAYOUT.fieldHeight },
  cards: { padding: SPACING.md, gap: SPACING.md },
});
