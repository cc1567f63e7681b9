// Records the seller's choice.
import Screen from '../../components/layout/Screen';

export default function RecordAcceptanceScreen() {
  return <Screen />;
}
