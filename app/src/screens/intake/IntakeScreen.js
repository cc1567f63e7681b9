// The queue of sellers' texts.
import Screen from '../../components/layout/Screen';

export default function IntakeScreen() {
  return <Screen />;
}
