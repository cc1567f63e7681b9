// The ways out of a listing: withdraw it, record that its deal fell through, or relist the car.
import { allows, canRelist } from '@dealer-car-buying/rules/lifecycle';
import Ban from 'lucide-react-native/icons/ban';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import Button from '../controls/Button';
import ConfirmAction from '../feedback/ConfirmAction';

const ENDINGS = [
  {
    action: 'withdraw',
    applies: ({ status }) => allows(status, 'withdraw'),
    button: { title: 'Withdraw listing', icon: Ban },
    dialog: {
      title: 'Withdraw this listing?',
      message: 'It ends for good, along with any quotes on it. The car can be relisted later.',
      reason: 'optional',
      confirmTitle: 'Withdraw',
      doneMessage: 'Listing withdrawn',
    },
  },
  {
    action: 'fall-through',
    applies: ({ deal }) => deal && !deal.fellThroughAt,
    button: { title: 'Deal fell through', icon: Undo2 },
    dialog: {
      title: 'Did this deal fall through?',
      message:
        'Both sides are told, and the dealership no longer sees the seller’s name or phone. The car can then be relisted.',
      reason: 'required',
      confirmTitle: 'Record it',
      doneMessage: 'Recorded as fallen through',
    },
  },
  {
    action: 'relist',
    applies: ({ status, deal, relistedAsId }) => canRelist(status, deal) && !relistedAsId,
    button: { title: 'Relist', icon: RotateCw, variant: 'primary' },
    dialog: {
      title: 'Relist this car?',
      message: 'A new draft starts with the same details and photos. Old quotes do not carry over.',
      danger: false,
      confirmTitle: 'Start draft',
      doneMessage: 'New draft started',
    },
  },
];

export default function EndingActions({ listing, act, onOpenListing }) {
  const [asking, setAsking] = useState(null);
  const ending = ENDINGS.find(({ applies }) => applies(listing));

  async function send(body) {
    const { id } = await act(asking.action, body);
    if (id !== listing.id) onOpenListing(id);
  }

  return (
    <>
      {ending && (
        <Button compact variant="secondary" {...ending.button} onPress={() => setAsking(ending)} />
      )}
      {asking && <ConfirmAction {...asking.dialog} action={send} onClose={() => setAsking(null)} />}
    </>
  );
}
