// A card of members, with inviting, resending, reset links and removal where `actions` allows them.
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { useForm } from '../../hooks/useForm';
import Button from '../controls/Button';
import ConfirmAction from '../feedback/ConfirmAction';
import FailureBanner from '../feedback/FailureBanner';
import Card from '../layout/Card';
import InviteSheet from './InviteSheet';
import LinkSheet from './LinkSheet';
import MemberRow from './MemberRow';

const REMOVAL_EFFECTS = {
  pending: 'Their invitation stops working. You can invite them again later.',
  active:
    'They are signed out everywhere at once. What they did stays on record under their name, and you can invite them again later.',
};

/** `invitation` holds an InviteSheet's `title`, `about` and `offersAdmin`. */
export default function MemberCard({ title, members, myId, actions, invitation, children }) {
  const [inviting, setInviting] = useState(false);
  const [leaver, setLeaver] = useState(null);
  const [link, setLink] = useState(null);
  const linkRequest = useForm({});

  const showLink = (kind, member, issue) =>
    linkRequest.submit(async () =>
      setLink({ kind, email: member.email, ...(await issue(member)) }),
    );

  function actionsFor(member) {
    if (!actions || member.id === myId || member.status === 'removed') return [];
    const linkAction =
      member.status === 'pending'
        ? actions.resend && {
            title: 'Resend',
            onPress: () => showLink('invitation', member, actions.resend),
          }
        : actions.issueResetLink && {
            title: 'Reset link',
            onPress: () => showLink('reset', member, actions.issueResetLink),
          };
    return [linkAction, { title: 'Remove', onPress: () => setLeaver(member) }].filter(Boolean);
  }

  return (
    <Card title={title}>
      <View role="list">
        {members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            isMe={member.id === myId}
            actions={actionsFor(member)}
          />
        ))}
      </View>
      <FailureBanner error={linkRequest.failure} />
      {children}
      {actions?.invite && (
        <Button icon={UserPlus} title={invitation.title} onPress={() => setInviting(true)} />
      )}

      {inviting && (
        <InviteSheet {...invitation} onInvite={actions.invite} onClose={() => setInviting(false)} />
      )}
      {link && <LinkSheet {...link} onClose={() => setLink(null)} />}
      {leaver && (
        <ConfirmAction
          title={`Remove ${leaver.displayName}?`}
          message={REMOVAL_EFFECTS[leaver.status]}
          confirmTitle="Remove"
          doneMessage={`${leaver.displayName} was removed`}
          action={() => actions.remove(leaver)}
          onClose={() => setLeaver(null)}
        />
      )}
    </Card>
  );
}
