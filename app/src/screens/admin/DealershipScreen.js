// One dealership.
import Screen from '../../components/layout/Screen';

export default function DealershipScreen() {
  return <Screen />;
}
