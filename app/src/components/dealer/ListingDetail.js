// The whole of Listing detail, for a listing that has loaded: one column on a phone, two on a desk.
import { carTitle } from '@dealer-car-buying/rules/formats';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useQuotingOpen } from '../../hooks/dealer/useCountdown';
import { useDealCompletion } from '../../hooks/dealer/useDealCompletion';
import { useLayout } from '../../hooks/useLayout';
import ConfirmDialog from '../feedback/ConfirmDialog';
import FailureBanner from '../feedback/FailureBanner';
import OfflineBanner from '../feedback/OfflineBanner';
import Screen from '../layout/Screen';
import { ConditionFacts, VehicleFacts } from './CarFacts';
import DetailActions from './DetailActions';
import ListingSummary from './ListingSummary';
import OutcomeBanner from './OutcomeBanner';
import OwnQuote from './OwnQuote';
import PhotoCarousel from './PhotoCarousel';
import SellerActions from './SellerActions';

const TWO_COLUMNS_FROM = 820;

export default function ListingDetail({ listing, offline, error, onRetry, ...handlers }) {
  const twoColumns = useLayout().contentWidth >= TWO_COLUMNS_FROM;
  const isOpen = useQuotingOpen(listing);
  const completion = useDealCompletion();
  // What lies below the first screenful is drawn just after it.
  const isDrawn = useDeferredValue(true, false);

  const actions = !listing.deal && (
    <DetailActions listing={listing} isOpen={isOpen} offline={offline} {...handlers} />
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
  const condition = isDrawn && <ConditionFacts listing={listing} />;
  const vehicle = isDrawn && <VehicleFacts listing={listing} />;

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
      contentStyle={twoColumns ? styles.columns : styles.edgeToEdge}
    >
      {twoColumns ? (
        <>
          <View style={styles.left}>
            {photos}
            {condition}
          </View>
          <View style={styles.right}>
            {pricing}
            {vehicle}
          </View>
        </>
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
      <ConfirmDialog {...completion.dialog} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { padding: 0, gap: 0 },
  cards: { padding: SPACING.md, gap: SPACING.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start', padding: SPACING.lg, gap: SPACING.lg },
  left: { flex: 1, gap: SPACING.md },
  right: { width: 400, gap: SPACING.md },
});
