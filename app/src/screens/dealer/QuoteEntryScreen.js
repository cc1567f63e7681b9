// Quotes or raises on a car.
import Screen from '../../components/layout/Screen';

export default function QuoteEntryScreen() {
  return <Screen />;
}
