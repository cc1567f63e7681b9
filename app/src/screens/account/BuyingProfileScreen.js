// What the dealership buys.
import Screen from '../../components/layout/Screen';

export default function BuyingProfileScreen() {
  return <Screen />;
}
