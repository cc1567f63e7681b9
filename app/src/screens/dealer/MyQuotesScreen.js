// The dealership's quotes.
import Screen from '../../components/layout/Screen';

export default function MyQuotesScreen() {
  return <Screen />;
}
