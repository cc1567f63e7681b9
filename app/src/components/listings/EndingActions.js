// The ways out of a listing or its deal, and back onto the market.
import { allows, canRelist } from '@dealer-car-buying/rules/lifecycle';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Button from '../controls/Button';
import { ButtonRow } from '../layout/Row';

const ENDINGS = {
  correct: {
    applies: ({ status }) => allows(status, 'correct'),
    button: { title: 'Correct or reprice', icon: PencilLine },
  },
  withdraw: {
    applies: ({ status }) => allows(status, 'withdraw'),
    button: { title: 'Withdraw listing', icon: Ban },
  },
  complete: {
    applies: ({ deal }) => deal && !deal.fellThroughAt && !deal.completedAt,
    button: { title: 'Car handed over', icon: CircleCheck },
  },
  fallThrough: {
    applies: ({ deal }) => deal && !deal.fellThroughAt,
    button: { title: 'Deal fell through', icon: Undo2 },
  },
  relist: {
    applies: ({ status, deal, relistedAsId }) => canRelist(status, deal) && !relistedAsId,
    button: { title: 'Relist', icon: RotateCw, variant: 'primary' },
  },
};

/** `children` are buttons that go first in the same row. */
export default function EndingActions({ listing, onAsk, children }) {
  return (
    <ButtonRow>
      {children}
      {Object.entries(ENDINGS)
        .filter(([, { applies }]) => applies(listing))
        .map(([name, { button }]) => (
          <Button
            key={name}
            compact
            variant="secondary"
            {...button}
            onPress={() => onAsk({ name })}
          />
        ))}
    </ButtonRow>
  );
}
