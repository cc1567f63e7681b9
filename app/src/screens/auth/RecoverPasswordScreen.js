// Asks for a password reset link.
import Screen from '../../components/layout/Screen';

export default function RecoverPasswordScreen() {
  return <Screen />;
}
