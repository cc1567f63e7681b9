// One listing's sections, in one column or two, over the bar that saves, verifies and publishes it.
import { useNavigation } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/controls/Button';
import FailureBanner from '../../components/feedback/FailureBanner';
import NotLoaded from '../../components/feedback/NotLoaded';
import ButtonRow from '../../components/listings/ButtonRow';
import EndingActions from '../../components/listings/EndingActions';
import ListingNotices from '../../components/listings/ListingNotices';
import ListingSummary from '../../components/listings/ListingSummary';
import DraftSections from '../../components/listings/editor/DraftSections';
import EditorColumns from '../../components/listings/editor/EditorColumns';
import EditorFooter from '../../components/listings/editor/EditorFooter';
import FrozenFacts from '../../components/listings/editor/FrozenFacts';
import PublishChecklist from '../../components/listings/editor/PublishChecklist';
import SellerSection from '../../components/listings/editor/SellerSection';
import OtherListings from '../../components/listings/history/OtherListings';
import Timeline from '../../components/listings/history/Timeline';
import ChoiceCard from '../../components/listings/offers/ChoiceCard';
import DealCard from '../../components/listings/offers/DealCard';
import OffersSection from '../../components/listings/offers/OffersSection';
import PhotosSection from '../../components/listings/photos/PhotosSection';
import { COLORS, SPACING } from '../../constants/theme';
import { useListingEditor } from '../../hooks/listings/useListingEditor';
import { useListingPhotos } from '../../hooks/listings/useListingPhotos';
import { useReadiness } from '../../hooks/listings/useReadiness';
import { useListingAction } from '../../hooks/listings/useStaffListing';
import { useLayout } from '../../hooks/useLayout';

const TWO_COLUMNS_FROM = 1020;

export default function ListingWorkspace({ id, narrow, onCreated }) {
  const navigation = useNavigation();
  const { wide, contentWidth } = useLayout();
  const editor = useListingEditor(id, onCreated);
  const { listing, form, error, refetch } = editor;
  const photos = useListingPhotos(listing, editor.requireId);
  const readiness = useReadiness(listing, form);
  const act = useListingAction(id);
  const scroller = useRef(null);
  const { isDraft } = readiness;

  // Publishing swaps the form for the offers, which are at the top.
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [isDraft]);

  if (id && !listing) return <NotLoaded error={error} onRetry={refetch} style={styles.loading} />;

  const compact = narrow || !wide;
  const hasTwoColumns = !narrow && contentWidth >= TWO_COLUMNS_FROM;
  // Beside a thread, a draft opens on its form.
  const summaryLeads = !hasTwoColumns && !(narrow && isDraft);
  const openListing = (otherId) => navigation.push('ListingEditor', { id: otherId });
  const openThread = () => navigation.navigate('Thread', { phone: listing.seller.phone });
  const record = (offerNumber) =>
    navigation.navigate('RecordAcceptance', { id, ...(offerNumber && { offerNumber }) });

  const summary = listing && (
    <ListingSummary listing={listing}>
      <ButtonRow>
        {!narrow && listing.seller?.phone && (
          <Button
            compact
            variant="secondary"
            icon={MessageSquare}
            title="Thread"
            label="Seller’s thread"
            onPress={openThread}
          />
        )}
        <EndingActions listing={listing} act={act} onOpenListing={openListing} />
      </ButtonRow>
    </ListingSummary>
  );
  const sellerAndPhotos = (
    <>
      <SellerSection listing={listing} form={form} />
      <PhotosSection status={listing?.status} photos={photos} columns={compact ? 2 : 4} />
    </>
  );

  const side = (
    <>
      {!summaryLeads && summary}
      {isDraft && <PublishChecklist {...readiness} />}
      {listing && <OtherListings listing={listing} onOpenListing={openListing} />}
      {listing && <Timeline timeline={listing.timeline} />}
    </>
  );

  return (
    <View style={styles.pane}>
      <EditorColumns split={hasTwoColumns} side={side} scrollRef={scroller}>
        <FailureBanner error={error} detail="This may be out of date." onRetry={refetch} />
        {listing?.choice && listing.status === 'open' && (
          <ChoiceCard listing={listing} act={act} onRecord={record} />
        )}
        {summaryLeads && summary}
        {listing && <ListingNotices listing={listing} />}
        {isDraft ? (
          <DraftSections listing={listing} form={form} isVerified={readiness.isVerified}>
            {sellerAndPhotos}
          </DraftSections>
        ) : (
          <>
            {listing.deal && <DealCard deal={listing.deal} />}
            {listing.publishedAt && <OffersSection listing={listing} act={act} onRecord={record} />}
            <FrozenFacts listing={listing} />
            {sellerAndPhotos}
          </>
        )}
      </EditorColumns>
      <EditorFooter
        editor={editor}
        readiness={readiness}
        uploads={photos.uploads}
        compact={compact}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, backgroundColor: COLORS.page },
  loading: { padding: SPACING.md },
});
