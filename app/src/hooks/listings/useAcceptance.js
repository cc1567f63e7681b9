// Recording an acceptance: the offer number as typed, then the offer as it was shown for confirming.
import { parseWholeNumber } from '@dealer-car-buying/rules/typed';
import { useState } from 'react';
import { useForm } from '../useForm';
import { useListingAction, useStaffListing } from './useStaffListing';

const readOfferNumber = (typed) => parseWholeNumber(typed.replace(/^\s*(?:offer)?\s*#?/i, ''));

const offerIn = (listing, number) =>
  listing?.quotes.find(({ offerNumber }) => offerNumber === number);

function findOfferProblem(number, quote) {
  if (number === null) return 'Enter the number of the offer that the seller chose';
  if (!quote) return `No standing offer has the number ${number}`;
  return quote.status === 'active' ? undefined : `Offer ${number} is no longer standing`;
}

export function useAcceptance(id, givenNumber, onAccepted) {
  const { listing, error, refetch } = useStaffListing(id);
  const act = useListingAction(id);
  const sending = useForm({});
  const [typed, setTyped] = useState(null);
  const [problem, setProblem] = useState();
  // A copy, so that a raise cannot change the amount under the finger that confirms it.
  const [confirming, setConfirming] = useState(null);

  const text = typed ?? String(givenNumber || (listing?.choice?.offerNumber ?? ''));
  const offerNumber = readOfferNumber(text);

  function review() {
    const quote = offerIn(listing, offerNumber);
    const found = findOfferProblem(offerNumber, quote);
    setProblem(found);
    sending.reset({});
    if (!found) setConfirming(quote);
  }

  async function send() {
    try {
      await act('accept', { offerNumber: confirming.offerNumber, amount: confirming.amount });
    } catch (refusal) {
      const { data } = refusal.code === 'edit_conflict' ? await refetch() : {};
      setConfirming((shown) => shown && (offerIn(data, shown.offerNumber) ?? shown));
      throw refusal;
    }
    setConfirming(null);
    onAccepted(confirming);
  }

  return {
    listing,
    error,
    refetch,
    act,
    offerNumber,
    review,
    numberField: {
      value: text,
      error: problem,
      onChange(value) {
        setTyped(String(value));
        setProblem(undefined);
      },
    },
    confirmation: confirming && {
      quote: confirming,
      busy: sending.busy,
      error: sending.failure,
      onConfirm: () => sending.submit(send),
      onCancel: () => setConfirming(null),
    },
  };
}
