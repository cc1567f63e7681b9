// Takes the offer number that the seller replied with, and confirms it before their phone is released.
import { allows } from '@dealer-car-buying/rules/lifecycle';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import Banner from '../../components/feedback/Banner';
import NotLoaded from '../../components/feedback/NotLoaded';
import UnknownOutcomes from '../../components/feedback/UnknownOutcomes';
import FormSection from '../../components/forms/FormSection';
import TextField from '../../components/forms/TextField';
import Screen from '../../components/layout/Screen';
import ListingDialog from '../../components/listings/ListingDialog';
import ListingNotices from '../../components/listings/ListingNotices';
import ListingSummary from '../../components/listings/ListingSummary';
import ChoiceCard from '../../components/listings/offers/ChoiceCard';
import DealCard from '../../components/listings/offers/DealCard';
import OfferPicker from '../../components/listings/offers/OfferPicker';
import { useAcceptance } from '../../hooks/listings/useAcceptance';
import { useStaffListing } from '../../hooks/listings/useStaffListing';

function findObstacle({ status, quotes, deal }) {
  if (deal) return 'An acceptance is already recorded';
  if (!allows(status, 'accept')) return 'Only an open listing can have an offer accepted';
  return quotes.some((quote) => quote.status === 'active') ? null : 'No offer is standing';
}

function Acceptance({ id, navigation }) {
  const { listing, error, refetch } = useStaffListing(id);
  const [question, setQuestion] = useState(null);
  const { offerNumber, numberField, review } = useAcceptance(listing, (number) =>
    setQuestion({ name: 'accept', offerNumber: number }),
  );

  if (!listing) {
    return (
      <Screen>
        <NotLoaded error={error} onRetry={refetch} />
      </Screen>
    );
  }

  const obstacle = findObstacle(listing);
  const footer = obstacle ? (
    <Button
      variant="secondary"
      title="Open the listing"
      onPress={() => navigation.popTo('ListingEditor', { id })}
    />
  ) : (
    <Button title="Record acceptance" onPress={review} />
  );

  return (
    <Screen footer={footer} banner={obstacle && <Banner tone="info" message={obstacle} />}>
      {!question && <UnknownOutcomes subject={`listing:${id}`} />}
      <ListingSummary listing={listing} brief />
      <ListingNotices listing={listing} />
      {listing.deal && <DealCard deal={listing.deal} requests={listing.requests} />}
      {!obstacle && listing.choice && (
        <ChoiceCard listing={listing} canRecord={false} onAsk={setQuestion} />
      )}
      {!obstacle && (
        <FormSection title="Offer to accept">
          <TextField
            label="Offer number"
            kind="number"
            hint="Type the number that the seller replied with, or pick the offer."
            onSubmitEditing={review}
            {...numberField}
          />
          <OfferPicker listing={listing} offerNumber={offerNumber} onPick={numberField.onChange} />
        </FormSection>
      )}
      {question && (
        <ListingDialog
          isOnScreen
          id={id}
          question={question}
          onDone={() => question.name === 'accept' && navigation.goBack()}
          onClose={() => setQuestion(null)}
        />
      )}
    </Screen>
  );
}

export default function RecordAcceptanceScreen({ route: { params }, navigation }) {
  return <Acceptance key={params.id} id={params.id} navigation={navigation} />;
}
