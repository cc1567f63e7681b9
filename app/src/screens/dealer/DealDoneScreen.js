// The deals that the dealership won.
import Screen from '../../components/layout/Screen';

export default function DealDoneScreen() {
  return <Screen />;
}
