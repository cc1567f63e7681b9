// Sets a password from an invitation or reset code.
import Screen from '../../components/layout/Screen';

export default function ActivateScreen() {
  return <Screen />;
}
