// The whole of the Listing editor, to fill a screen or stand beside a thread.
import { useNavigation } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/controls/Button';
import FailureBanner from '../../components/feedback/FailureBanner';
import NotLoaded from '../../components/feedback/NotLoaded';
import Card from '../../components/layout/Card';
import AttentionNeeds from '../../components/listings/AttentionNeeds';
import EditorColumns from '../../components/listings/editor/EditorColumns';
import EditorFooter from '../../components/listings/editor/EditorFooter';
import {
  DraftSections,
  FrozenFacts,
  SellerSection,
} from '../../components/listings/editor/EditorSections';
import PublishChecklist from '../../components/listings/editor/PublishChecklist';
import EndingActions from '../../components/listings/EndingActions';
import InternalNotes from '../../components/listings/history/InternalNotes';
import OtherListings from '../../components/listings/history/OtherListings';
import Timeline from '../../components/listings/history/Timeline';
import ListingDialog from '../../components/listings/ListingDialog';
import ListingNotices from '../../components/listings/ListingNotices';
import ChoiceCard from '../../components/listings/offers/ChoiceCard';
import DealSection from '../../components/listings/offers/DealSection';
import OffersSection from '../../components/listings/offers/OffersSection';
import PhotosSection from '../../components/listings/photos/PhotosSection';
import StaffListingSummary from '../../components/listings/StaffListingSummary';
import { COLORS, SPACING } from '../../constants/theme';
import { useListingEditor, useReadiness } from '../../hooks/listings/useListingEditor';
import { useListingPhotos } from '../../hooks/listings/useListingPhotos';
import { useLayout } from '../../hooks/useLayout';
import { needsOf } from '../../utils/attentionWording';

const TWO_COLUMNS_FROM = 940;
const ROOMY_FROM = 600;

/** One listing's sections, in one column or two, over the bar with Save, Verify and Publish. */
function ListingWorkspace({ id, narrow, onCreated }) {
  const navigation = useNavigation();
  const { contentWidth } = useLayout();
  const [paneWidth, setPaneWidth] = useState(0);
  const [question, setQuestion] = useState(null);
  const editor = useListingEditor(id, onCreated);
  const { listing, form, error, refetch } = editor;
  const photos = useListingPhotos(id, listing, editor.requireId);
  const readiness = useReadiness(listing, form);
  const scroller = useRef(null);
  const { isDraft } = readiness;

  // Publishing swaps the form for the offers, which are at the top.
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [isDraft]);

  if (id && !listing) return <NotLoaded error={error} onRetry={refetch} style={styles.loading} />;

  const width = narrow ? paneWidth : contentWidth;
  const compact = width < ROOMY_FROM;
  const hasTwoColumns = width >= TWO_COLUMNS_FROM;
  const openListing = (otherId) => navigation.push('ListingEditor', { id: otherId });
  const openThread = () => navigation.navigate('Thread', { phone: listing.seller.phone });

  const summary = listing && (
    <StaffListingSummary listing={listing}>
      <EndingActions listing={listing} onAsk={setQuestion}>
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
      </EndingActions>
    </StaffListingSummary>
  );
  const photoSection = (
    <PhotosSection status={listing?.status} photos={photos} columns={width < 480 ? 2 : 3} />
  );
  const seller = <SellerSection listing={listing} form={form} />;

  // On a desk, a draft keeps its photos and checklist beside the form. Beside a thread it opens on
  // its photos, with the footer saying what it still needs.
  const summaryLeads = !hasTwoColumns && !(narrow && isDraft);
  const photosPlace = !isDraft ? 'end' : hasTwoColumns ? 'side' : narrow ? 'top' : 'form';
  const side = (
    <>
      {isDraft && <PublishChecklist {...readiness} columns={width < 480 ? 2 : 3} />}
      {photosPlace === 'side' && photoSection}
      {!summaryLeads && summary}
      {listing && <InternalNotes listing={listing} />}
      {listing && <OtherListings listing={listing} onOpenListing={openListing} />}
      {listing && <Timeline listing={listing} />}
    </>
  );

  return (
    <View
      style={styles.pane}
      onLayout={({ nativeEvent }) => setPaneWidth(nativeEvent.layout.width)}
    >
      <EditorColumns split={hasTwoColumns} side={side} scrollRef={scroller}>
        <FailureBanner error={error} detail="This may be out of date." onRetry={refetch} />
        {listing?.choice && listing.status === 'open' && (
          <ChoiceCard listing={listing} onAsk={setQuestion} />
        )}
        {summaryLeads && summary}
        {listing && !isDraft && needsOf(listing).length > 0 && (
          <Card style={styles.needs}>
            <AttentionNeeds
              listing={listing}
              onRemedy={(remedy) => (remedy.question ? setQuestion(remedy.question) : openThread())}
            />
          </Card>
        )}
        {listing && <ListingNotices listing={listing} />}
        {isDraft ? (
          <DraftSections
            listing={listing}
            form={form}
            isVerified={readiness.isVerified}
            head={photosPlace === 'top' && photoSection}
          >
            {seller}
            {photosPlace === 'form' && photoSection}
          </DraftSections>
        ) : (
          <>
            {listing.deal && <DealSection deal={listing.deal} requests={listing.requests} />}
            {listing.publishedAt && (
              <OffersSection
                listing={listing}
                onAsk={setQuestion}
                onRecord={() => navigation.navigate('RecordAcceptance', { id })}
              />
            )}
            <FrozenFacts listing={listing} />
            {seller}
            {photoSection}
          </>
        )}
      </EditorColumns>
      <EditorFooter
        editor={editor}
        readiness={readiness}
        uploads={photos.uploads}
        compact={compact}
        isAsking={Boolean(question)}
      />
      {question && (
        <ListingDialog
          isOnScreen
          id={id}
          question={question}
          onDone={(answered) => answered && answered.id !== id && openListing(answered.id)}
          onClose={() => setQuestion(null)}
        />
      )}
    </View>
  );
}

/** With no `id` it starts a listing. `narrow` is for a pane beside the seller's thread. */
export default function ListingPane({ id, narrow = false, onCreated }) {
  const [createdId, setCreatedId] = useState();

  function adopt(newId) {
    setCreatedId(newId);
    onCreated?.(newId);
  }

  // A new listing keeps its workspace when it gets an id, since photos may be on their way.
  const key = !id || id === createdId ? 'new' : id;
  return <ListingWorkspace key={key} id={id ?? createdId} narrow={narrow} onCreated={adopt} />;
}

const styles = StyleSheet.create({
  pane: { flex: 1, backgroundColor: COLORS.page },
  loading: { padding: SPACING.md },
  needs: { gap: SPACING.md, borderWidth: 1, borderColor: COLORS.warning },
});
