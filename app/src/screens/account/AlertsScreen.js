// Where a new dealer's offer leads: only the part of Settings that is about a closed app.
import ClosedAppWays from '../../components/account/ClosedAppWays';
import Button from '../../components/controls/Button';
import Screen from '../../components/layout/Screen';
import { useSession } from '../../hooks/useSession';

export default function AlertsScreen({ navigation }) {
  const { me } = useSession();

  return (
    <Screen>
      <ClosedAppWays me={me} />
      <Button variant="secondary" title="Done" onPress={() => navigation.goBack()} />
    </Screen>
  );
}
