// The dealership's members.
import Screen from '../../components/layout/Screen';

export default function TeamScreen() {
  return <Screen />;
}
