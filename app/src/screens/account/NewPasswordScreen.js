// Changes the password.
import Screen from '../../components/layout/Screen';

export default function NewPasswordScreen() {
  return <Screen />;
}
