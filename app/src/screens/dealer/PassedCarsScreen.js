// Open cars that this member has passed on, and can bring back to New.
import EyeOff from 'lucide-react-native/icons/eye-off';
import CarListScreen from '../../components/dealer/CarListScreen';
import NewCard from '../../components/dealer/NewCard';
import EmptyState from '../../components/feedback/EmptyState';
import { PASSED } from '../../constants/dealerViews';
import { useCarList } from '../../hooks/dealer/useCarList';

const EMPTY = (
  <EmptyState
    icon={EyeOff}
    title="No passed cars"
    hint="A car that you pass on waits here until its quoting closes. Your colleagues still see it in New."
  />
);

export default function PassedCarsScreen() {
  return <CarListScreen cars={useCarList(PASSED)} card={NewCard} empty={EMPTY} />;
}
