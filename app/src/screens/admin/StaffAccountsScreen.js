// The operator's staff.
import Screen from '../../components/layout/Screen';

export default function StaffAccountsScreen() {
  return <Screen />;
}
