// One car.
import Screen from '../../components/layout/Screen';

export default function ListingDetailScreen() {
  return <Screen />;
}
