// Every dealership.
import Screen from '../../components/layout/Screen';

export default function DealershipsScreen() {
  return <Screen />;
}
