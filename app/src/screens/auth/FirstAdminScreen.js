// Creates the first admin.
import Screen from '../../components/layout/Screen';

export default function FirstAdminScreen() {
  return <Screen />;
}
