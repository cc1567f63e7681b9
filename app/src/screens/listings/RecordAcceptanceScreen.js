// Takes the offer number that the seller replied with, and confirms it before their phone is released.
import { allows } from '@dealer-car-buying/rules/lifecycle';
import { parseWholeNumber } from '@dealer-car-buying/rules/typed';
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
import ChoiceCard from '../../components/listings/offers/ChoiceCard';
import DealSection from '../../components/listings/offers/DealSection';
import OfferPicker from '../../components/listings/offers/OfferPicker';
import StaffListingSummary from '../../components/listings/StaffListingSummary';
import { useStaffListing } from '../../hooks/listings/useStaffListing';
import { subjectOfListing } from '../../utils/failures';

const readOfferNumber = (typed) => parseWholeNumber(typed.replace(/^(?:\s*offer)?\s*#?/i, ''));

function findOfferProblem({ quotes }, number) {
  if (number === null) return 'Enter the number of the offer that the seller chose';
  const quote = quotes.find(({ offerNumber }) => offerNumber === number);
  if (!quote) return `No standing offer has the number ${number}`;
  return quote.status === 'active' ? undefined : `Offer ${number} is no longer standing`;
}

/**
 * The number of the offer to accept, as staff type or pick it. Until staff type, the number
 * follows the seller's choice. `onChosen` gets a standing offer's.
 */
function useAcceptance(listing, onChosen) {
  const [typed, setTyped] = useState(null);
  const [problem, setProblem] = useState();
  const text = typed ?? String(listing?.choice?.offerNumber ?? '');
  const offerNumber = readOfferNumber(text);

  function review() {
    const found = findOfferProblem(listing, offerNumber);
    setProblem(found);
    if (!found) onChosen(offerNumber);
  }

  function onChange(value) {
    setTyped(String(value));
    setProblem(undefined);
  }

  return { offerNumber, review, numberField: { value: text, error: problem, onChange } };
}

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
      {!question && <UnknownOutcomes subject={subjectOfListing(id)} />}
      <StaffListingSummary listing={listing} brief />
      <ListingNotices listing={listing} />
      {listing.deal && <DealSection deal={listing.deal} requests={listing.requests} />}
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
