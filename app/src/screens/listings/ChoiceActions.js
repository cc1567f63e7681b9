// The two answers to a seller's waiting choice, each one press and one confirmation.
import { useState } from 'react';
import Button from '../../components/controls/Button';
import ButtonRow from '../../components/listings/ButtonRow';
import ListingDialog from '../../components/listings/ListingDialog';

export default function ChoiceActions({ listingId }) {
  // The question keeps its listing, should the seller go on to choose for another car.
  const [asking, setAsking] = useState(null);
  const asks = (name) => () => setAsking({ id: listingId, question: { name } });

  return (
    <>
      <ButtonRow>
        <Button compact title="Record acceptance" onPress={asks('accept')} />
        <Button
          compact
          variant="secondary"
          title="Dismiss"
          label="Dismiss choice"
          onPress={asks('dismissChoice')}
        />
      </ButtonRow>
      {asking && <ListingDialog {...asking} onClose={() => setAsking(null)} />}
    </>
  );
}
