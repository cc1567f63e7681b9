// The account's settings.
import Button from '../../components/controls/Button';
import Screen from '../../components/layout/Screen';
import { useSession } from '../../hooks/useSession';

export default function SettingsScreen() {
  const { signOut } = useSession();

  return (
    <Screen>
      <Button variant="danger" title="Sign out" onPress={signOut} />
    </Screen>
  );
}
