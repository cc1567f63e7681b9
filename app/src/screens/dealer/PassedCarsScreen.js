// Cars that the member passed on.
import Screen from '../../components/layout/Screen';

export default function PassedCarsScreen() {
  return <Screen />;
}
