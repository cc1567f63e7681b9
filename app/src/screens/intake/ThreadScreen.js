// One seller's texts.
import Screen from '../../components/layout/Screen';

export default function ThreadScreen() {
  return <Screen />;
}
