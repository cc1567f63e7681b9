// Cars that the dealership has won, with those still to be handed over first.
import Handshake from 'lucide-react-native/icons/handshake';
import { useMemo } from 'react';
import CarListScreen from '../../components/dealer/CarListScreen';
import DealCard from '../../components/dealer/DealCard';
import ConfirmDialog from '../../components/feedback/ConfirmDialog';
import EmptyState from '../../components/feedback/EmptyState';
import { ALL_DONE } from '../../constants/dealerTabs';
import { useDealCompletion } from '../../hooks/dealer/useDealCompletion';
import { useListingView } from '../../hooks/dealer/useListingView';

const EMPTY = (
  <EmptyState
    icon={Handshake}
    title="No won deals yet"
    hint="When a seller accepts your quote, their name and phone number appear here."
  />
);

export default function DealDoneScreen() {
  const view = useListingView(ALL_DONE);
  const { ask, dialog } = useDealCompletion();
  const cardProps = useMemo(() => ({ onComplete: ask }), [ask]);

  return (
    <CarListScreen view={view} card={DealCard} cardProps={cardProps} empty={EMPTY}>
      <ConfirmDialog {...dialog} />
    </CarListScreen>
  );
}
