// The member's own settings, their dealership, and how to reach the operator.
import { DISPLAY_NAME_FIELD } from '@dealer-car-buying/rules/accounts';
import { ROLE_LABELS, roleOf } from '@dealer-car-buying/rules/roles';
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
import { StyleSheet, Text, View } from 'react-native';
import ClosedAppWays from '../../components/account/ClosedAppWays';
import DeletionRow from '../../components/account/DeletionRow';
import NotificationSettings from '../../components/account/NotificationSettings';
import SettingsRow from '../../components/account/SettingsRow';
import Button from '../../components/controls/Button';
import Avatar from '../../components/display/Avatar';
import Pill from '../../components/display/Pill';
import FormSheet from '../../components/forms/FormSheet';
import TextField from '../../components/forms/TextField';
import Card from '../../components/layout/Card';
import Screen from '../../components/layout/Screen';
import { APP_VERSION } from '../../config/server';
import { COLORS, RADIUS, SPACING, TEXT } from '../../constants/theme';
import { useAccount } from '../../hooks/account/useAccount';
import { useForm } from '../../hooks/useForm';
import { useLayout } from '../../hooks/useLayout';
import { useSession } from '../../hooks/useSession';
import { openWebPage } from '../../services/webPages';
import { checkWith } from '../../utils/forms';

/**
 * The head of Settings: a red band with a rounded foot, and the member's card overlapping it. On a
 * phone the band runs on from the red header, so it reaches past the screen's padding.
 */
function IdentityCard({ me, wide }) {
  return (
    <View>
      <View style={[styles.band, wide ? styles.onDesk : styles.underHeader]} />
      <Card style={[styles.card, wide && styles.inset]}>
        <Avatar name={me.displayName} size={64} />
        <View style={styles.words}>
          <Text style={TEXT.heading}>{me.displayName}</Text>
          <Text style={TEXT.secondary}>{me.email}</Text>
          <Pill label={ROLE_LABELS[roleOf(me)]} tone="red" style={styles.role} />
        </View>
      </Card>
    </View>
  );
}

const checkName = checkWith({ displayName: { ...DISPLAY_NAME_FIELD, required: true } });

/** Changes the name that colleagues and staff see. */
function NameSheet({ displayName, onSave, onClose }) {
  const form = useForm({ displayName });
  const save = async () => (await form.submit(onSave, checkName)) && onClose();

  return (
    <FormSheet title="Change name" form={form} submitTitle="Save" onSubmit={save} onClose={onClose}>
      <TextField
        label="Name"
        autoComplete="name"
        onSubmitEditing={save}
        {...form.field('displayName')}
      />
    </FormSheet>
  );
}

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
  band: { height: 80, backgroundColor: COLORS.brand },
  onDesk: { height: 104, borderRadius: RADIUS.sheet },
  underHeader: {
    marginTop: -SPACING.md,
    marginHorizontal: -SPACING.md,
    borderBottomLeftRadius: SPACING.xl,
    borderBottomRightRadius: SPACING.xl,
  },
  card: {
    marginTop: -64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 20,
    borderRadius: RADIUS.sheet,
  },
  inset: { marginHorizontal: SPACING.lg },
  words: { flex: 1, gap: 2 },
  role: { alignSelf: 'flex-start', marginTop: SPACING.xs },
});
