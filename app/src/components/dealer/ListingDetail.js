// The whole of Listing detail, for a listing that has loaded: one column on a phone, two on a desk.
import { carTitle } from '@dealer-car-buying/rules/formats';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT, SPACING } from '../../constants/theme';
import { useQuotingOpen } from '../../hooks/dealer/useCountdown';
import { useLayout } from '../../hooks/useLayout';
import FailureBanner from '../feedback/FailureBanner';
import OfflineBanner from '../feedback/OfflineBanner';
import UnknownOutcomes from '../feedback/UnknownOutcomes';
import AfterFirstDraw from '../layout/AfterFirstDraw';
import Screen from '../layout/Screen';
import { ConditionFacts, VehicleFacts } from './CarFacts';
import DealDetails from './DealDetails';
import DetailActions from './DetailActions';
import ListingSheet from './ListingSheet';
import ListingSummary from './ListingSummary';
import Notes from './Notes';
import OutcomeBanner from './OutcomeBanner';
import OwnQuote from './OwnQuote';
import PhotoCarousel from './PhotoCarousel';
import StarButton from './StarButton';
import TwoColumns from './TwoColumns';
import { subjectOf } from './wording';

export default function ListingDetail({ listing, offline, error, onRetry, ...handlers }) {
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
      <Notes listing={listing} offline={offline} onAdd={() => setSheet('addNote')} />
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
      {!sheet && <UnknownOutcomes subject={subjectOf(listing)} rounded={false} />}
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

const styles = StyleSheet.create({
  edgeToEdge: { padding: 0, gap: 0 },
  actions: { minHeight: LAYOUT.fieldHeight },
  cards: { padding: SPACING.md, gap: SPACING.md },
});
