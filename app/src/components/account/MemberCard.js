// A card of members, with inviting, resending, reset links and removal where `actions` allows them.
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { View } from 'react-native';
import { useForm } from '../../hooks/useForm';
import Button from '../controls/Button';
import FailureBanner from '../feedback/FailureBanner';
import UnknownOutcomes from '../feedback/UnknownOutcomes';
import Card from '../layout/Card';
import InviteSheet from './InviteSheet';
import LinkSheet from './LinkSheet';
import MemberRow from './MemberRow';
import RemovalDialog from './RemovalDialog';

/** `invitation` holds an InviteSheet's `title`, `about` and `offersAdmin`. */
export default function MemberCard({ title, members, myId, actions, invitation, children }) {
  const [inviting, setInviting] = useState(false);
  const [leaverId, setLeaverId] = useState(null);
  const leaver = members.find(({ id }) => id === leaverId);
  const [link, setLink] = useState(null);
  const linkRequest = useForm({});

  async function showLink(kind, member, issue) {
    let issued;
    if (!(await linkRequest.submit(async () => (issued = await issue(member))))) return;
    setLink({ kind, email: member.email, ...issued });
  }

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
    return [linkAction, { title: 'Remove', onPress: () => setLeaverId(member.id) }].filter(Boolean);
  }

  return (
    <Card title={title}>
      <View role="list">
        {members.map((member, position) => (
          <MemberRow
            key={member.id}
            member={member}
            position={position}
            isMe={member.id === myId}
            actions={actionsFor(member)}
          />
        ))}
      </View>
      <FailureBanner error={linkRequest.failure} />
      {actions && !inviting && !leaver && (
        <UnknownOutcomes subject={actions.subject} except={linkRequest.failure} />
      )}
      {children}
      {actions?.invite && (
        <Button icon={UserPlus} title={invitation.title} onPress={() => setInviting(true)} />
      )}

      {inviting && (
        <InviteSheet {...invitation} onInvite={actions.invite} onClose={() => setInviting(false)} />
      )}
      {link && <LinkSheet {...link} onClose={() => setLink(null)} />}
      {leaver && (
        <RemovalDialog
          member={leaver}
          onRemove={actions.remove}
          onClose={() => setLeaverId(null)}
        />
      )}
    </Card>
  );
}
