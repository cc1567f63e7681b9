// The member's own settings, their dealership, and how to reach the operator.
import Building from 'lucide-react-native/icons/building';
import Headset from 'lucide-react-native/icons/headset';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import UserPen from 'lucide-react-native/icons/user-pen';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import ClosedAppWays from '../../components/account/ClosedAppWays';
import DeletionRow from '../../components/account/DeletionRow';
import IdentityCard from '../../components/account/IdentityCard';
import NameSheet from '../../components/account/NameSheet';
import NotificationSettings from '../../components/account/NotificationSettings';
import SettingsRow from '../../components/account/SettingsRow';
import Button from '../../components/controls/Button';
import Card from '../../components/layout/Card';
import Screen from '../../components/layout/Screen';
import { APP_VERSION } from '../../config/server';
import { COLORS, TEXT } from '../../constants/theme';
import { useAccount } from '../../hooks/account/useAccount';
import { useLayout } from '../../hooks/useLayout';
import { useSession } from '../../hooks/useSession';
import { openWebPage } from '../../services/webPages';

export default function SettingsScreen({ navigation }) {
  const { me, can, signOut } = useSession();
  const { editMe, fireTestNotification } = useAccount();
  const { wide } = useLayout();
  const [renaming, setRenaming] = useState(false);
  const { dealership, operator } = me;
  const linkTo = (screen) => ({ opens: true, onPress: () => navigation.navigate(screen) });

  return (
    <Screen>
      <IdentityCard me={me} wide={wide} />

      {dealership && (
        <Card title="Dealership">
          <SettingsRow icon={Building} title="Name" detail={dealership.name} />
          <SettingsRow
            icon={IdCard}
            title="Dealer licence number"
            detail={dealership.licenceNumber}
          />
          {can('editProfile') && (
            <SettingsRow
              icon={SlidersHorizontal}
              title="Buying profile"
              detail="The states and cars that you buy"
              {...linkTo('BuyingProfile')}
            />
          )}
          {can('manageTeam') && (
            <SettingsRow
              icon={Users}
              title="Team"
              detail="Who can quote for you"
              {...linkTo('Team')}
            />
          )}
        </Card>
      )}

      <NotificationSettings
        enabled={me.notificationsEnabled}
        about={
          dealership ? 'About new cars and results' : 'About sellers’ choices and dealers’ requests'
        }
        onChange={(notificationsEnabled) => editMe({ notificationsEnabled })}
        onTest={fireTestNotification}
      />

      <ClosedAppWays me={me} />

      <Card title="Account">
        <SettingsRow opens icon={UserPen} title="Change name" onPress={() => setRenaming(true)} />
        <SettingsRow icon={KeyRound} title="Change password" {...linkTo('NewPassword')} />
        {dealership && (
          <SettingsRow
            icon={Headset}
            title={`Contact ${operator.name}`}
            detail={operator.contact ?? 'Ask the person who set up your account'}
          />
        )}
        {operator.privacyUrl ? (
          <SettingsRow
            opens
            icon={ShieldCheck}
            title="Privacy policy"
            onPress={() => openWebPage(operator.privacyUrl)}
          />
        ) : null}
        <DeletionRow me={me} />
      </Card>

      <Button variant="danger" icon={LogOut} title="Sign out" onPress={signOut} />
      <Text style={styles.version}>Version {APP_VERSION}</Text>
      {renaming && (
        <NameSheet
          displayName={me.displayName}
          onSave={editMe}
          onClose={() => setRenaming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { ...TEXT.caption, color: COLORS.textOnMuted, textAlign: 'center' },
});
