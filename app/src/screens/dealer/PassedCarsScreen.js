// Open cars that this member has passed on, and can bring back to New.
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo } from 'react';
import CarListScreen from '../../components/dealer/CarListScreen';
import NewCard from '../../components/dealer/NewCard';
import EmptyState from '../../components/feedback/EmptyState';
import { ALL_PASSED } from '../../constants/dealerTabs';
import { useListingView } from '../../hooks/dealer/useListingView';
import { usePassing } from '../../hooks/dealer/usePassing';

const EMPTY = (
  <EmptyState
    icon={EyeOff}
    title="No passed cars"
    hint="A car that you pass on waits here until its quoting closes. Your colleagues still see it in New."
  />
);

export default function PassedCarsScreen() {
  const view = useListingView(ALL_PASSED);
  const { bringBack } = usePassing();
  const cardProps = useMemo(() => ({ onToggle: bringBack }), [bringBack]);

  return <CarListScreen view={view} card={NewCard} cardProps={cardProps} empty={EMPTY} />;
}
