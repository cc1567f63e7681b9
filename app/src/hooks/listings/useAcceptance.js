// The number of the offer to accept, as staff type or pick it.
import { parseWholeNumber } from '@dealer-car-buying/rules/typed';
import { useState } from 'react';

const readOfferNumber = (typed) => parseWholeNumber(typed.replace(/^(?:\s*offer)?\s*#?/i, ''));

function findOfferProblem({ quotes }, number) {
  if (number === null) return 'Enter the number of the offer that the seller chose';
  const quote = quotes.find(({ offerNumber }) => offerNumber === number);
  if (!quote) return `No standing offer has the number ${number}`;
  return quote.status === 'active' ? undefined : `Offer ${number} is no longer standing`;
}

/** Until staff type, the number follows the seller's choice. `onChosen` gets a standing offer's. */
export function useAcceptance(listing, onChosen) {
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
