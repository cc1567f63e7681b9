// Every listing, for staff.
import Screen from '../../components/layout/Screen';

export default function StaffListingsScreen() {
  return <Screen />;
}
