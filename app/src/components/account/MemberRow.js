// One member: name, email, role and status, then what may be done to them.
import { formatDollars } from '@dealer-car-buying/rules/formats';
import { ROLE_LABELS, roleOf } from '@dealer-car-buying/rules/roles';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../constants/theme';
import Button from '../controls/Button';
import Avatar from '../display/Avatar';
import Pill from '../display/Pill';

const AVATAR_SIZE = 40;

const STATUS_PILLS = {
  active: { label: 'Active', tone: 'green' },
  removed: { label: 'Removed', tone: 'grey' },
};

const INVITATION_PILLS = {
  waiting: { label: 'Pending', tone: 'amber' },
  bounced: { label: 'Email bounced', tone: 'red' },
  expired: { label: 'Invitation expired', tone: 'red' },
  cancelled: { label: 'Invitation cancelled', tone: 'red' },
  joined_elsewhere: { label: 'Joined elsewhere', tone: 'grey' },
};

/** Each of `actions` is `{ title, onPress }`. They sit beside the member, or wrap beneath. */
export default function MemberRow({ member, position, isMe, actions }) {
  const { displayName, email, status, invitation, quoteLimit } = member;

  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.person}>
        <Avatar name={displayName} size={AVATAR_SIZE} />
        <View style={styles.words}>
          <Text style={TEXT.value}>{isMe ? `${displayName} (you)` : displayName}</Text>
          <Text style={TEXT.secondary}>{email}</Text>
          {quoteLimit && status !== 'removed' ? (
            <Text style={TEXT.secondary}>Up to {formatDollars(quoteLimit)} a car</Text>
          ) : null}
          <View style={styles.pills}>
            <Pill label={ROLE_LABELS[roleOf(member)]} tone="blue" />
            <Pill {...(STATUS_PILLS[status] ?? INVITATION_PILLS[invitation])} />
          </View>
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ title, ...button }) => (
            <Button
              key={title}
              compact
              variant="link"
              title={title}
              label={`${title}: ${displayName}`}
              guardKey={`${position} ${status}`}
              {...button}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
  person: { flexGrow: 1, flexShrink: 1, flexBasis: 340, flexDirection: 'row', gap: 12 },
  words: { flex: 1, gap: 2 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, marginLeft: AVATAR_SIZE },
});
