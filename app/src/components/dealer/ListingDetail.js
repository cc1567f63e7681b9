// The whole of Listing detail, for a listing that has loaded: one column on a phone, two on a desk.
import { carTitle } from '@dealer-car-buying/rules/formats';
import { StyleSheet, View } from 'react-native';
import { LAYOUT, SPACING } from '../../constants/theme';
import { useQuotingOpen } from '../../hooks/dealer/useCountdown';
import { useDealCompletion } from '../../hooks/dealer/useDealCompletion';
import { useLayout } from '../../hooks/useLayout';
import ConfirmDialog from '../feedback/ConfirmDialog';
import FailureBanner from '../feedback/FailureBanner';
import OfflineBanner from '../feedback/OfflineBanner';
import AfterFirstDraw from '../layout/AfterFirstDraw';
import Screen from '../layout/Screen';
import { ConditionFacts, VehicleFacts } from './CarFacts';
import DetailActions from './DetailActions';
import ListingSummary from './ListingSummary';
import OutcomeBanner from './OutcomeBanner';
import OwnQuote from './OwnQuote';
import PhotoCarousel from './PhotoCarousel';
import SellerActions from './SellerActions';
import TwoColumns from './TwoColumns';

export default function ListingDetail({ listing, offline, error, onRetry, ...handlers }) {
  const twoColumns = useLayout().contentWidth >= LAYOUT.twoColumnsFrom;
  const isOpen = useQuotingOpen(listing);
  const completion = useDealCompletion();

  const actions = !listing.deal && (
    <View style={styles.actions}>
      <AfterFirstDraw>
        <DetailActions listing={listing} isOpen={isOpen} offline={offline} {...handlers} />
      </AfterFirstDraw>
    </View>
  );
  const photos = <PhotoCarousel listing={listing} roomy={twoColumns} />;
  const standing = listing.myQuote && (
    <OwnQuote listing={listing}>
      {listing.deal && (
        <SellerActions listing={listing} offline={offline} onComplete={completion.ask} />
      )}
    </OwnQuote>
  );
  const standingLeads = !twoColumns || Boolean(listing.deal);
  const pricing = (
    <>
      {!offline && <FailureBanner error={error} onRetry={onRetry} />}
      {standingLeads && standing}
      <ListingSummary listing={listing} isOpen={isOpen}>
        {twoColumns && actions}
      </ListingSummary>
      {!standingLeads && standing}
    </>
  );
  const condition = (
    <AfterFirstDraw>
      <ConditionFacts listing={listing} />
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
      {listing.deal && <ConfirmDialog {...completion.dialog} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { padding: 0, gap: 0 },
  actions: { minHeight: LAYOUT.fieldHeight },
  cards: { padding: SPACING.md, gap: SPACING.md },
});
