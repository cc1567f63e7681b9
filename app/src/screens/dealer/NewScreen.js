// Open cars that the dealership has not quoted on.
import Screen from '../../components/layout/Screen';

export default function NewScreen() {
  return <Screen />;
}
